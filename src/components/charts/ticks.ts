import {
  dayFromParts,
  mondayOf,
  partsOfDay,
  type Day
} from '@/domain/time/day';
import { formatDay } from '@/domain/time/time-format';

const MAX_TICKS = 5;

const PLAIN = [0.1, 1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7].flatMap(power => [
  power,
  2 * power,
  5 * power
]);

/** The gaps between gridlines that read well for each kind of value. */
const STEPS = {
  plain: PLAIN,
  whole: PLAIN.filter(step => step >= 1),
  seconds: [
    1, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 18_000, 36_000,
    180_000
  ]
};

export type AxisKind = keyof typeof STEPS;

/** Round values that enclose the range, even if it is a single value. */
export function valueTicks(min: number, max: number, kind: AxisKind): number[] {
  const room = min === max ? Math.max(1, Math.abs(max) * 0.05) : 0;
  const ends = (step: number): number[] => [
    Math.floor((min - room) / step),
    Math.ceil((max + room) / step)
  ];
  const step =
    STEPS[kind].find(each => ends(each)[1] - ends(each)[0] < MAX_TICKS) ??
    max - min + room;
  const [first, last] = ends(step);
  return Array.from({ length: last - first + 1 }, (_, i) =>
    Number(((first + i) * step).toFixed(1))
  );
}

/** Up to four Mondays, months or years within a span of days. */
export function dayTicks(
  from: Day,
  to: Day
): { ticks: Day[]; label: (day: Day) => string } {
  const ticks: Day[] = [];
  const months = (to - from) / 30.44;
  if (months < 2.5) {
    const step = 7 * Math.ceil((to - from + 1) / 28);
    for (let day = mondayOf(from + 6); day <= to; day += step) ticks.push(day);
    return { ticks, label: day => formatDay(day, 'short') };
  }
  const step =
    [1, 2, 3, 4, 6].find(each => months / each <= 4) ??
    12 * Math.ceil(months / 48);
  const { year } = partsOfDay(from);
  for (let month = 1; ; month += step) {
    const day = dayFromParts({ year, month, date: 1 });
    if (day > to) break;
    if (day >= from) ticks.push(day);
  }
  return {
    ticks,
    label: day =>
      formatDay(day, partsOfDay(day).month === 1 ? 'year' : 'monthOnly')
  };
}
