/** expo-file-system in memory, as strict as its Swift and Kotlin are. */
export const disk = { files: new Map(), openHandles: 0 };

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

function ensure(condition, message) {
  if (!condition) throw new Error(message);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get paths() {
    return [...disk.files.keys()].filter(uri =>
      `${uri}/`.startsWith(`${this.uri}/`)
    );
  }

  get exists() {
    return this.paths.length > 0;
  }

  delete() {
    ensure(this.exists, 'path does not exist');
    for (const uri of this.paths) disk.files.delete(uri);
  }
}

export class File extends Entry {
  get size() {
    return disk.files.get(this.uri).length;
  }

  create({ overwrite } = {}) {
    ensure(overwrite || !this.exists, 'it already exists');
    disk.files.set(this.uri, Buffer.alloc(0));
  }

  moveSync(destination, options) {
    ensure(this.exists, 'path does not exist');
    destination.create(options);
    disk.files.set(destination.uri, disk.files.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  open(mode) {
    ensure(this.exists, 'path does not exist');
    const { uri } = this;
    let state = mode;
    disk.openHandles++;
    return {
      offset: 0,
      readBytes(length) {
        ensure(state === FileMode.ReadOnly, 'not open for reading');
        return disk.files
          .get(uri)
          .subarray(this.offset, (this.offset += length));
      },
      writeBytes(bytes) {
        ensure(state === FileMode.WriteOnly, 'not open for writing');
        disk.files.set(uri, Buffer.concat([disk.files.get(uri), bytes]));
      },
      close() {
        ensure(state !== 'closed', 'file handle is closed');
        state = 'closed';
        disk.openHandles--;
      }
    };
  }
}

export class Directory extends Entry {
  list() {
    const names = this.paths.map(
      uri => uri.slice(this.uri.length).split('/')[1]
    );
    return [...new Set(names)].map(name =>
      disk.files.has(`${this.uri}/${name}`)
        ? new File(this, name)
        : new Directory(this, name)
    );
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache')
};

/** Leaves only these files, given as text by their path in the folder. */
export function resetDisk(folder, files = {}) {
  disk.openHandles = 0;
  disk.files = new Map(
    Object.entries(files).map(([path, text]) => [
      `${folder.uri}/${path}`,
      Buffer.from(text)
    ])
  );
}

export const contentsOf = folder =>
  Object.fromEntries(
    folder.paths.map(uri => [
      uri.slice(folder.uri.length + 1),
      String(disk.files.get(uri))
    ])
  );
