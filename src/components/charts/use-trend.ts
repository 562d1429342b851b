import { useMemo, useState } from 'react';
import type { DayPoint } from '@/domain/time/daily-series';
import { addMonths, type Day } from '@/domain/time/day';
import { useToday } from '../hooks/use-now';

const MONTHS = { '3M': 3, '6M': 6, '1Y': 12, All: null };

export type TrendRange = keyof typeof MONTHS;

export const RANGE_NAMES: Record<TrendRange, string> = {
  '3M': '3 months',
  '6M': '6 months',
  '1Y': '12 months',
  All: 'all time'
};

export interface Trend<Source> {
  range: TrendRange;
  setRange: (range: TrendRange) => void;
  /** The points within the range. */
  points: readonly DayPoint<Source>[];
  /** The index of the point being read out: the latest, until one is touched. */
  selected: number;
  select: (index: number) => void;
}

function within<Point extends { day: Day }>(
  series: readonly Point[],
  range: TrendRange,
  today: Day
): readonly Point[] {
  const months = MONTHS[range];
  if (months === null) return series;
  const from = addMonths(today, -months);
  return series.filter(({ day }) => day >= from);
}

export function useTrend<Source>(
  series: readonly DayPoint<Source>[]
): Trend<Source> {
  const today = useToday();
  const [chosenRange, setRange] = useState<TrendRange>();
  const [chosenDay, setChosenDay] = useState<Day>();
  const { range, points } = useMemo(() => {
    const shown =
      chosenRange ?? (within(series, '6M', today).length > 1 ? '6M' : 'All');
    return { range: shown, points: within(series, shown, today) };
  }, [chosenRange, series, today]);
  const chosen = points.findIndex(({ day }) => day === chosenDay);
  return {
    range,
    setRange,
    points,
    selected: chosen < 0 ? points.length - 1 : chosen,
    select: index => setChosenDay(points[index].day)
  };
}
