import type { DayPoint } from '../time/daily-series';
import { dayFromIso } from '../time/day';
import type { Measurement } from './measurement.types';

/** The last weight of each day, from measurements in date order. No weight is a record. */
export function weightSeries(
  measurements: readonly Measurement[]
): DayPoint<Measurement>[] {
  const byDate = new Map<string, DayPoint<Measurement>>();
  for (const source of measurements) {
    const { date, weightKg: value } = source;
    if (value !== null)
      byDate.set(date, {
        day: dayFromIso(date),
        value,
        best: value,
        record: false,
        source
      });
  }
  return [...byDate.values()];
}
