import { JSONParser } from '@streamparser/json';
import type { Pacer } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import type { PickedFile } from '@/services/files';

const CHUNK_BYTES = 64 * 1024;

export const NOT_A_BACKUP =
  'This file is not a Chalkmile backup. For a CSV or GPX file, use “Add history from another app”.';

/** Streams the file, because a long log is larger than a string can be. */
export async function parseBackupFile(
  file: PickedFile,
  pace: Pacer
): Promise<unknown> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new JSONParser({ paths: ['$'] });
  let document: unknown;
  let opening = '';
  parser.onValue = ({ value }) => (document = value);

  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const bytes = await file.read(offset, CHUNK_BYTES);
    let text: string;
    try {
      text = decoder.decode(bytes, { stream: true });
    } catch {
      throw new Refusal(
        'This file is not UTF-8 text, so it cannot be read as a Chalkmile backup.'
      );
    }
    opening ||= text.trimStart().slice(0, 1);
    if (opening !== '' && opening !== '{') throw new Refusal(NOT_A_BACKUP);
    try {
      // The parser would take a U+FEFF inside the user's text for a file's mark.
      parser.write(text.replaceAll('\uFEFF', '\\uFEFF'));
    } catch {
      throw new Refusal('This file is damaged: it is not valid JSON.');
    }
    await pace(offset / file.size);
  }
  if (opening === '') throw new Refusal('This file is empty.');
  if (document === undefined)
    throw new Refusal(
      'This file is cut short: its end is missing. Copy it again, or make a new export.'
    );
  return document;
}
