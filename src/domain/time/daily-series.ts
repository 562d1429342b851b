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
  for (let i = 0; i < sources.length; i++) {
    const source = sources[i];
    const value = valueOf(source);
    if (value === 0) continue;
    const point = {
      day: dayOf(source),
      value,
      best: value,
      record: true,
      source
    };
    // After a flight westwards, a later session can fall on an earlier day.
    let at = points.length;
    while (at > 0 && points[at - 1].day >= point.day) at--;
    if (at === points.length) points.push(point);
    else if (points[at].day !== point.day) points.splice(at, 0, point);
    else if (beats(value, points[at].value)) points[at] = point;
  }
  for (let i = 1; i < points.length; i++) {
    const point = points[i];
    const { best } = points[i - 1];
    point.record = beats(point.value, best);
    if (!point.record) point.best = best;
  }
  return points;
}
