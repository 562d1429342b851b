import { SaxesParser } from 'saxes';
import type { Fix } from '@/domain/running/run.types';
import type { Pacer } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import { quoted } from '@/lib/plain-text';
import { pointReader, type PointText } from './point-reader';

const PIECE_CHARS = 16_000;
const ACCURACY_TAGS = new Set(['hacc', 'accuracy', 'accuracy_horizontal']);

export interface Track {
  name: string;
  description: string;
  /** The sport that the file marks it as, or empty. */
  sport: string;
  segments: Fix[][];
  /** The earliest point's time, and its offset if it gives a numeric one. */
  start: { t: number; utcOffsetMin: number | null } | null;
  unusablePoints: number;
}

/** The tracks of a GPX file. Prefixes vary, so tags go by their local names. */
export async function parseTracks(xml: string, pacer: Pacer): Promise<Track[]> {
  const parser = new SaxesParser();
  const readPoint = pointReader();
  const tracks: Track[] = [];
  const path: string[] = [];
  let track: Track | null = null;
  let point: PointText | null = null;
  let text = '';

  const keepText = (more: string): void => void (text += more);
  parser.on('text', keepText);
  parser.on('cdata', keepText);
  parser.on('error', () => {
    throw new Refusal(
      `The XML is damaged or cut short at line ${parser.line}. Export the run again.`
    );
  });

  parser.on('opentag', ({ name, attributes }) => {
    const tag = name.slice(name.indexOf(':') + 1).toLowerCase();
    if (path.length === 0 && tag !== 'gpx') {
      throw new Refusal(
        `This is ${quoted(name)} XML, not GPX. Export the run as GPX.`
      );
    }
    if (tag === 'trk' && path.length === 1) {
      track = {
        name: '',
        description: '',
        sport: '',
        segments: [[]],
        start: null,
        unusablePoints: 0
      };
      tracks.push(track);
    } else if (tag === 'trkseg') {
      track?.segments.push([]);
    } else if (tag === 'trkpt' && track) {
      point = {
        lat: attributes.lat,
        lon: attributes.lon,
        time: '',
        accuracy: ''
      };
    }
    path.push(tag);
    text = '';
  });

  function closeInPoint(tag: string, open: PointText, into: Track): void {
    if (tag === 'time' && path[path.length - 1] === 'trkpt') {
      open.time = text.trim();
    } else if (ACCURACY_TAGS.has(tag)) {
      open.accuracy = text;
    } else if (tag === 'trkpt') {
      point = null;
      const read = readPoint(open, parser.line);
      if (!read) {
        into.unusablePoints++;
        return;
      }
      const { fix, utcOffsetMin } = read;
      into.segments[into.segments.length - 1].push(fix);
      if (!into.start || fix.t < into.start.t)
        into.start = { t: fix.t, utcOffsetMin };
    }
  }

  parser.on('closetag', () => {
    const tag = path.pop() ?? '';
    if (!track) return;
    if (point) closeInPoint(tag, point, track);
    else if (path.length === 1) track = null;
    else if (path.length > 2) return;
    else if (tag === 'name') track.name = text.trim();
    else if (tag === 'desc') track.description = text.trim();
    else if (tag === 'type') track.sport = text.trim();
  });

  for (let at = xml.indexOf('<'); at < xml.length; at += PIECE_CHARS) {
    parser.write(xml.slice(at, at + PIECE_CHARS));
    await pacer(at / xml.length);
  }
  parser.close();

  const filled = tracks.filter(each => each.start || each.unusablePoints > 0);
  if (filled.length === 0) {
    throw new Refusal(
      'This GPX file has no recorded track. It may be a planned route.'
    );
  }
  return filled;
}
