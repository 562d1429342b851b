import { mondayOf, type Day } from './day';
import { dayOf, type Stamp } from './stamp';

export interface WeekTotal {
  monday: Day;
  total: number;
}

/** Every week that the days touch, with zero for one without records. */
export function weeklyTotals<T extends Stamp>(
  records: readonly T[],
  amountOf: (record: T) => number,
  from: Day,
  to: Day
): WeekTotal[] {
  const first = mondayOf(from);
  const weeks = Array.from(
    { length: (mondayOf(to) - first) / 7 + 1 },
    (_, week) => ({ monday: first + week * 7, total: 0 })
  );
  for (const record of records) {
    const week = weeks[Math.floor((dayOf(record) - first) / 7)];
    if (week) week.total += amountOf(record);
  }
  return weeks;
}
