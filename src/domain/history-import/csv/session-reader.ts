import { DAY_MS, MINUTE_MS } from '@/domain/time/day';
import {
  dayOf,
  stampAt,
  stampAtWallTime,
  type Stamp
} from '@/domain/time/stamp';
import type { ImportContext, Session } from '../source.types';
import { oneLine, plainWords } from '@/lib/plain-text';
import type { WallTime } from './date-cells';
import { readClockLength, readWordedLength } from './duration-cells';
import type { Layout } from './layout';
import { readNumberCell, type DecimalMark } from './number-cells';

const NOON_SEC = 12 * 3600;

const wallMs = ({ day, second }: WallTime): number =>
  day * DAY_MS + (second ?? NOON_SEC) * 1000;

function stampOf(time: WallTime, { now, offsetAt }: ImportContext): Stamp {
  const { day, second, zone } = time;
  if (zone === 'utc') return stampAt(wallMs(time), offsetAt);
  const minute = (second ?? NOON_SEC) / 60;
  const stamp = stampAtWallTime(
    day,
    minute,
    zone === null ? offsetAt : () => zone
  );
  if (second !== null || stamp.startedAt <= now) return stamp;
  // Today's date alone is not in the future, even before noon.
  const present = stampAt(now, offsetAt);
  return dayOf(present) === day ? present : stamp;
}

interface SessionReader {
  /** The session that a row belongs to, which its first row opens. */
  sessionOf(cells: string[]): Session;
  /** Oldest first. */
  all(): Session[];
}

/** Makes a reader for the part of a row that describes its workout. */
export function sessionReader(
  { app, at }: Layout,
  readDate: (cell: string) => WallTime,
  mark: DecimalMark | null,
  context: ImportContext
): SessionReader {
  const sessions = new Map<string, Session>();
  let last: { cells: string[]; session: Session } | undefined;

  function lengthOf(cells: string[], start: WallTime): number | null {
    if (cells[at.end]?.trim()) {
      const from = stampOf(start, context).startedAt;
      return (
        (stampOf(readDate(cells[at.end]), context).startedAt - from) / 1000
      );
    }
    const text = cells[at.length]?.trim() ?? '';
    return /^\d[\d\s.,]*(e\+?\d+)?$/i.test(text)
      ? readNumberCell(text, 'duration', mark)
      : (readClockLength(text) ?? readWordedLength(text));
  }

  function findOrOpen(cells: string[]): Session {
    const written = readDate(cells[at.start]);
    // Any time beside a FitNotes date was put there by a spreadsheet.
    const start =
      app === 'FitNotes' ? { ...written, second: null, zone: null } : written;
    const title = oneLine(cells[at.title] ?? '');
    const number = parseInt(cells[at.workoutNumber], 10);
    const key = [wallMs(start), number, ...plainWords(title)].join();
    const session = sessions.get(key) ?? {
      ...stampOf(start, context),
      wallMinute: Math.floor(wallMs(start) / MINUTE_MS),
      lengthSec: lengthOf(cells, start),
      title,
      notes: new Set(),
      sets: [],
      runs: []
    };
    sessions.set(key, session);
    return session;
  }

  return {
    sessionOf(cells) {
      if (
        !last ||
        cells[at.start] !== last.cells[at.start] ||
        cells[at.title] !== last.cells[at.title] ||
        cells[at.workoutNumber] !== last.cells[at.workoutNumber]
      ) {
        last = { cells, session: findOrOpen(cells) };
      }
      return last.session;
    },
    all: () => [...sessions.values()].sort((a, b) => a.startedAt - b.startedAt)
  };
}
