import type { Day } from '../time/day';
import {
  dayOf,
  minuteOf,
  stampAt,
  stampAtWallTime,
  type OffsetAt,
  type Stamp
} from '../time/stamp';

const NOON = 12 * 60;

/**
 * When a run that was given only a date started. One of today has just ended,
 * one of another day began at noon, and an edited one keeps its time of day.
 */
export function stampOfManualRun(
  day: Day,
  durationSec: number,
  before: Stamp | undefined,
  now: number,
  offsetAt: OffsetAt
): Stamp {
  if (before && dayOf(before) === day)
    return stampAt(before.startedAt, () => before.utcOffsetMin);
  const usual = stampAtWallTime(
    day,
    before ? minuteOf(before) : NOON,
    offsetAt
  );
  const isToday = day === dayOf(stampAt(now, offsetAt));
  if (!isToday || (before && usual.startedAt <= now)) return usual;
  const justEnded = stampAt(now - durationSec * 1000, offsetAt);
  return dayOf(justEnded) === day
    ? justEnded
    : stampAtWallTime(day, 0, offsetAt);
}
