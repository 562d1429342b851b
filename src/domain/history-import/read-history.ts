import { forEachPaced, stageOf, type Pacer } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import { readCsv } from './csv/read-csv';
import { parseTracks } from './gpx/parse-tracks';
import { readTrack } from './gpx/read-track';
import type { ImportContext, Reading } from './source.types';

const MAX_MEGABYTES = 50;
const PIECE_BYTES = 32 * 1024;

interface HistoryFile {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Recognises each file by its content. A refused one costs only itself. */
export async function readHistory(
  files: readonly HistoryFile[],
  context: ImportContext,
  pacer: Pacer
): Promise<Reading> {
  const reading: Reading = { sources: [], refusals: [] };

  function refuse(what: string, error: unknown): void {
    if (!(error instanceof Refusal)) throw error;
    reading.refusals.push({ what, why: error.message });
  }

  async function readFile(file: HistoryFile, pace: Pacer): Promise<void> {
    const { name } = file;
    const text = await readText(file, stageOf(pace, 0, 0.2));
    const opening = /\S/.exec(text)?.[0];
    if (!opening) throw new Refusal('The file is empty.');
    if (opening === '{') {
      throw new Refusal(
        'This is JSON, not CSV or GPX. A Chalkmile backup is imported from Settings.'
      );
    }
    if (opening !== '<') {
      const stage = stageOf(pace, 0.2, 1);
      reading.sources.push(await readCsv(name, text, context, stage));
      return;
    }
    const tracks = await parseTracks(text, stageOf(pace, 0.2, 0.9));
    await forEachPaced(tracks, 1, stageOf(pace, 0.9, 1), (track, i) => {
      try {
        reading.sources.push(readTrack(name, track, context));
      } catch (error) {
        refuse(tracks.length > 1 ? `${name}, track ${i + 1}` : name, error);
      }
    });
  }

  for (const [i, file] of files.entries()) {
    const stage = stageOf(pacer, i / files.length, (i + 1) / files.length);
    await readFile(file, stage).catch(error => refuse(file.name, error));
  }
  return reading;
}

async function readText(file: HistoryFile, pacer: Pacer): Promise<string> {
  if (file.size > MAX_MEGABYTES * 1024 * 1024) {
    throw new Refusal(`The file is over the limit of ${MAX_MEGABYTES} MB.`);
  }
  // UTF-8 is what all these apps write, and all that a phone's decoder reads.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
    const bytes = await file.read(offset, PIECE_BYTES);
    const stream = offset + PIECE_BYTES < file.size;
    try {
      pieces.push(decoder.decode(bytes, { stream }));
    } catch {
      throw new Refusal(
        'This is not UTF-8 text. Choose the CSV or GPX file as it was exported, unzipped, or save it again as UTF-8.'
      );
    }
    await pacer(offset / file.size);
  }
  return pieces.join('');
}
