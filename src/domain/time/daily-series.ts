import type { Day } from './day';
import { dayOf, type Stamp } from './stamp';

export interface DayPoint<Source> {
  day: Day;
  value: number;
  /** The best value up to and including this day. */
  best: number;
  /** Whether this day set that best. */
  record: boolean;
  source: Source;
}

/**
 * One point per day, from that day's best source. Takes sources in the order
 * of history, and skips those whose value is 0.
 */
export function dailySeries<Source extends Stamp>(
  sources: readonly Source[],
  valueOf: (source: Source) => number,
  beats: (value: number, holder: number) => boolean
): DayPoint<Source>[] {
  const points: DayPoint<Source>[] = [];
  let last: DayPoint<Source> | undefined;
  /** The best before the last point's day, or 0. */
  let before = 0;
  for (let i = 0; i < sources.length; i++) {
    const source = sources[i];
    const value = valueOf(source);
    if (value === 0) continue;
    const day = dayOf(source);
    if (last && day <= last.day) {
      // After a flight westwards, a later session can fall on an earlier day.
      if (day < last.day)
        return dailySeries(
          [...sources].sort((a, b) => dayOf(a) - dayOf(b)),
          valueOf,
          beats
        );
      if (!beats(value, last.value)) continue;
      points.pop();
    } else if (last) {
      before = last.best;
    }
    const record = before === 0 || beats(value, before);
    last = { day, value, best: record ? value : before, record, source };
    points.push(last);
  }
  return points;
}
