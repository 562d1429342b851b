import type { Files } from '@/services/files';
import { createMemoryFiles, pickedFile } from '../stand-ins/memory-files';

/** A file chooser for the picker, and a download for the share sheet. */
export function createBrowserFiles(): Files {
  const folder = createMemoryFiles();
  return {
    ...folder,
    pick: ({ multiple }) =>
      new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), {
          type: 'file',
          multiple,
          hidden: true
        });
        input.onchange = input.oncancel = () => {
          resolve(
            [...(input.files ?? [])].map(file => pickedFile(file.name, file))
          );
          input.remove();
        };
        document.body.append(input);
        input.click();
      }),
    async shareExport(name) {
      const href = URL.createObjectURL(
        new Blob(folder.exports.get(name), { type: 'application/json' })
      );
      Object.assign(document.createElement('a'), {
        href,
        download: name
      }).click();
      URL.revokeObjectURL(href);
      return 'opened';
    }
  };
}
