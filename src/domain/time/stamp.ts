import { compareText } from '@/lib/text';
import { DAY_MS, MINUTE_MS, type Day } from './day';

/** When something started, and how far its wall clock was ahead of UTC. */
export interface Stamp {
  /** Milliseconds since the epoch. */
  startedAt: number;
  utcOffsetMin: number;
}

/** Enough of a workout or run to date it, order it and find it again. */
export interface RecordRef extends Stamp {
  id: string;
}

/** A time zone: the minutes that it is ahead of UTC at an instant. */
export type OffsetAt = (instant: number) => number;

export function refOf({ id, startedAt, utcOffsetMin }: RecordRef): RecordRef {
  return { id, startedAt, utcOffsetMin };
}

/** The order of history, oldest first. Ids settle equal times. */
export function compareRefs(a: RecordRef, b: RecordRef): number {
  return a.startedAt - b.startedAt || compareText(a.id, b.id);
}

/** The local day on which it started, wherever it is viewed from. */
export function dayOf(stamp: Stamp): Day {
  return Math.floor(
    (stamp.startedAt + stamp.utcOffsetMin * MINUTE_MS) / DAY_MS
  );
}

/** Minutes after local midnight at which it started. */
export function minuteOf(stamp: Stamp): number {
  return (
    Math.floor((stamp.startedAt - dayOf(stamp) * DAY_MS) / MINUTE_MS) +
    stamp.utcOffsetMin
  );
}

export function stampAt(instant: number, offsetAt: OffsetAt): Stamp {
  return { startedAt: instant, utcOffsetMin: offsetAt(instant) };
}

/**
 * The stamp that reads as the given day and minute. It does so even for a
 * time that the zone skips when its clocks go forward.
 */
export function stampAtWallTime(
  day: Day,
  minute: number,
  offsetAt: OffsetAt
): Stamp {
  const wall = day * DAY_MS + Math.round(minute * MINUTE_MS);
  const utcOffsetMin = offsetAt(wall - offsetAt(wall) * MINUTE_MS);
  return { startedAt: wall - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

/**
 * Applies a form's day and minute. Unchanged values leave the stamp exactly
 * as it was, and a new time on the same day stays in the record's own zone.
 */
export function moveStamp(
  stamp: Stamp,
  day: Day,
  minute: number,
  offsetAt: OffsetAt
): Stamp {
  const { startedAt, utcOffsetMin } = stamp;
  if (day !== dayOf(stamp)) return stampAtWallTime(day, minute, offsetAt);
  if (minute === minuteOf(stamp)) return { startedAt, utcOffsetMin };
  return stampAtWallTime(day, minute, () => utcOffsetMin);
}
