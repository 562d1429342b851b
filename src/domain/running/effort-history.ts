import { groupBy } from '@/lib/collections';
import { dailySeries, type DayPoint } from '../time/daily-series';
import { partsOfDay } from '../time/day';
import { dayOf } from '../time/stamp';
import {
  compareEfforts,
  fastestEffort,
  secondsAhead,
  type Effort
} from './efforts';

// Everything here takes the efforts at one distance, oldest first.

export function effortSeries(efforts: readonly Effort[]): DayPoint<Effort>[] {
  return dailySeries(
    efforts,
    ({ seconds }) => seconds,
    (seconds, holder) => secondsAhead({ seconds }, { seconds: holder }) > 0
  );
}

export function fastestEfforts(
  efforts: readonly Effort[],
  count: number
): Effort[] {
  return [...efforts].sort(compareEfforts).slice(0, count);
}

/** The latest year first. */
export function bestOfEachYear(
  efforts: readonly Effort[]
): { year: number; effort: Effort }[] {
  return [...groupBy(efforts, effort => partsOfDay(dayOf(effort)).year)]
    .map(([year, inYear]) => ({
      year,
      effort: fastestEffort(inYear) ?? inYear[0]
    }))
    .sort((a, b) => b.year - a.year);
}
