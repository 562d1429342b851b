import { Path } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import type { WeekTotal } from '@/domain/time/weeks';
import { toShown, type Unit } from '@/domain/units/units';
import { usePalette } from '@/theme/theme-scope';
import { DateChart } from './date-chart';
import { weekBarsPath } from './shapes';
import { valueTicks } from './ticks';

interface WeekChartProps {
  summary: string;
  weeks: readonly WeekTotal[];
  unit: Unit;
  selected: number;
  onSelect: (index: number) => void;
}

const formatTick = (value: number): string =>
  value >= 1000 ? `${value / 1000}k` : String(value);

export function WeekChart({
  summary,
  weeks,
  unit,
  selected,
  onSelect
}: WeekChartProps): ReactNode {
  const palette = usePalette();
  const { days, ticks } = useMemo(
    () => ({
      days: weeks.map(({ monday }) => monday + 3),
      ticks: valueTicks(
        0,
        Math.max(2, ...weeks.map(({ total }) => toShown(total, unit))),
        'whole'
      )
    }),
    [unit, weeks]
  );
  return (
    <DateChart
      summary={summary}
      height={150}
      days={days}
      margin={4}
      ticks={ticks}
      formatTick={formatTick}
      selected={selected}
      onSelect={onSelect}
    >
      {({ x, y }) => {
        // An empty week still shows, as a sliver on the axis.
        const bars = (shown: readonly WeekTotal[]): string =>
          weekBarsPath(shown, x, y(0), total =>
            Math.min(y(0) - 2, y(toShown(total, unit)))
          );
        return (
          <>
            <Path path={bars(weeks)} color={palette.quiet} opacity={0.45} />
            <Path path={bars([weeks[selected]])} color={palette.fill} />
          </>
        );
      }}
    </DateChart>
  );
}
