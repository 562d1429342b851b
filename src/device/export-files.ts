import { File, FileMode, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { FileWriter } from '@/services/files';

const UNFINISHED = '.partial';
/** MMKV's folder is in Documents too, so exports are known by their names. */
const EXPORT_NAME = /^chalkmile-[\w-]+\.json(\.partial)?$/;

function listExports(): File[] {
  return Paths.document
    .list()
    .filter(entry => entry instanceof File)
    .filter(file => EXPORT_NAME.test(file.name));
}

export function createExport(name: string): FileWriter {
  if (!EXPORT_NAME.test(name)) {
    throw new Error(`"${name}" is not a name that removeExports would find.`);
  }
  // Made anew for each use, because a `File` follows its file when it moves.
  const unfinished = () => new File(Paths.document, name + UNFINISHED);
  unfinished().create({ overwrite: true });
  const handle = unfinished().open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  let closed = false;

  function close(): void {
    if (closed) return;
    closed = true;
    handle.close();
  }

  return {
    write: text => handle.writeBytes(encoder.encode(text)),
    finish() {
      close();
      unfinished().moveSync(new File(Paths.document, name), {
        overwrite: true
      });
      // No file manager can reach this folder, so earlier exports would only
      // fill the phone.
      for (const file of listExports()) if (file.name !== name) file.delete();
    },
    abandon() {
      close();
      const file = unfinished();
      if (file.exists) file.delete();
    }
  };
}

export async function shareExport(
  name: string
): Promise<'opened' | 'unavailable'> {
  if (!(await isAvailableAsync())) return 'unavailable';
  try {
    await shareAsync(new File(Paths.document, name).uri, {
      mimeType: 'application/json'
    });
    return 'opened';
  } catch {
    // A phone always claims that it can share, and rejects when it cannot.
    return 'unavailable';
  }
}

export function removeExports(): void {
  for (const file of listExports()) file.delete();
}
