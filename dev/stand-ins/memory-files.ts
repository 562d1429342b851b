import type { Files, PickedFile } from '@/services/files';

export interface MemoryFiles extends Files {
  /** The finished export files by name, each in the pieces it was written in. */
  exports: Map<string, string[]>;
}

export function pickedFile(name: string, content: Blob): PickedFile {
  return {
    name,
    size: content.size,
    read: async (offset, length) =>
      new Uint8Array(
        await content.slice(offset, offset + length).arrayBuffer()
      ),
    release: () => {}
  };
}

/** A documents folder in memory, with a picker that is always cancelled. */
export function createMemoryFiles(): MemoryFiles {
  const exports = new Map<string, string[]>();
  return {
    exports,
    pick: async () => [],
    createExport(name) {
      const pieces: string[] = [];
      return {
        write: text => void pieces.push(text),
        finish: () => void exports.set(name, pieces),
        abandon: () => void pieces.splice(0)
      };
    },
    shareExport: async () => 'opened',
    removeExports: () => exports.clear()
  };
}
