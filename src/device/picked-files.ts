import {
  getDocumentAsync,
  type DocumentPickerAsset
} from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { PickedFile } from '@/services/files';

function dropFromCache(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // Not worth failing an import or a launch: the next launch tries again.
  }
}

function asPickedFile({ name, uri }: DocumentPickerAsset): PickedFile {
  const copy = new File(uri);
  return {
    name,
    // The picker's own figure is optional, since a provider may not give one.
    size: copy.size,
    async read(offset, length) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release: () => dropFromCache(copy)
  };
}

export async function pick({
  multiple
}: {
  multiple: boolean;
}): Promise<PickedFile[]> {
  const result = await getDocumentAsync({
    // Android's narrower filters hide CSV and GPX files.
    type: '*/*',
    multiple,
    copyToCacheDirectory: true
  });
  return result.canceled ? [] : result.assets.map(asPickedFile);
}

/** Removes the copies left behind when the app was killed during an import. */
export function dropPickedCopies(): void {
  dropFromCache(new Directory(Paths.cache, 'DocumentPicker'));
}
