import { parse } from 'jsonriver';
import type { Pacer } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import type { PickedFile } from '@/services/files';

const CHUNK_BYTES = 64 * 1024;
/** At some faults the parser only waits for more, to the end of the file. */
const MAX_STALLED_PIECES = 4;

export const NOT_A_BACKUP =
  'This file is not a Chalkmile backup. For a CSV or GPX file, use “Add history from another app”.';

/** Streams the file, because a long log is larger than a string can be. */
export async function parseBackupFile(
  file: PickedFile,
  pace: Pacer
): Promise<unknown> {
  // What a failure would mean at the point that reading has come to.
  let cause = '';
  let stalledPieces = 0;

  async function* pieces(): AsyncGenerator<string> {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let opening = '';
    for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
      await pace(offset / file.size);
      cause = 'This file could not be read. Try again.';
      const bytes = await file.read(offset, CHUNK_BYTES);
      cause =
        'This file is not UTF-8 text, so it cannot be read as a Chalkmile backup.';
      const text = decoder.decode(bytes, { stream: true });
      opening ||= text.trimStart().slice(0, 1);
      const foreign = opening !== '' && opening !== '{';
      cause = foreign
        ? NOT_A_BACKUP
        : 'This file is damaged: it is not valid JSON.';
      if (foreign || (/\S/.test(text) && ++stalledPieces > MAX_STALLED_PIECES))
        return;
      yield text;
    }
    cause = opening
      ? 'This file is cut short or damaged: its JSON does not end. Copy it again, or make a new export.'
      : 'This file is empty.';
  }

  try {
    let document: unknown;
    for await (const soFar of parse(pieces())) {
      document = soFar;
      stalledPieces = 0;
    }
    return document;
  } catch {
    throw new Refusal(cause);
  }
}
