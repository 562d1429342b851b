import { Circle, DashPathEffect, Path } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactNode } from 'react';
import type { DayPoint } from '@/domain/time/daily-series';
import type { WeekTotal } from '@/domain/time/weeks';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/theme-scope';
import { DateChart, type Plot } from './date-chart';
import {
  dotsPath,
  linePath,
  stepPath,
  weekBarsPath,
  type Position
} from './shapes';
import { valueTicks } from './ticks';
import type { ValueAxis } from './value-axes';

interface SeriesProps {
  points: readonly DayPoint<unknown>[];
  axis: ValueAxis;
  /** Marks record days, and draws the best so far. */
  showsRecords?: boolean;
  /** For days that are not attempts at a best: dots, with the best as the line. */
  scattered?: boolean;
  /** Drawn behind the line, to a scale of their own. */
  weeks?: readonly WeekTotal[];
}

/** With more points than this, a dot on each would hide the line. */
const MAX_DOTTED = 45;
/** With more than this, lines and dots are drawn finer. */
const MAX_BOLD = 200;
/** Bars keep to the bottom of the chart, so that nobody reads them off its axis. */
const BAR_SHARE = 0.33;

// Skia draws in a tree of its own, which React's contexts do not reach.
const Series = memo(function Series({
  points,
  axis,
  showsRecords,
  scattered,
  weeks,
  x,
  y,
  bounds,
  palette
}: SeriesProps & Plot & { palette: Palette }) {
  const positions = points.map(({ day, value }): Position => [
    x(day),
    y(axis.place(value))
  ]);
  const records = positions.filter((_, i) => points[i].record);
  const bestSoFar = stepPath(
    [[positions[0][0], y(axis.place(points[0].best))], ...records],
    positions[positions.length - 1][0]
  );
  const dense = points.length > MAX_DOTTED;
  const crowded = points.length > MAX_BOLD;
  const tallest = Math.max(1, ...(weeks ?? []).map(({ total }) => total));
  const barTop = (total: number): number =>
    bounds.bottom -
    (total / tallest) * (bounds.bottom - bounds.top) * BAR_SHARE;
  const stroke = {
    style: 'stroke',
    strokeCap: 'round',
    strokeJoin: 'round'
  } as const;
  return (
    <>
      {weeks && (
        <Path
          path={weekBarsPath(weeks, x, bounds.bottom, barTop)}
          color={palette.quiet}
          opacity={0.25}
        />
      )}
      {scattered ? (
        <Path
          {...stroke}
          path={bestSoFar}
          strokeWidth={2}
          color={palette.accent}
        />
      ) : (
        <>
          {showsRecords && (
            <Path
              path={bestSoFar}
              style="stroke"
              strokeWidth={1}
              color={palette.quiet}
            >
              <DashPathEffect intervals={[3, 3]} />
            </Path>
          )}
          <Path
            {...stroke}
            path={linePath(positions)}
            strokeWidth={crowded ? 0.75 : 2}
            opacity={crowded ? 0.6 : 1}
            color={palette.accent}
          />
        </>
      )}
      {scattered && (
        <Path
          {...stroke}
          path={dotsPath(positions)}
          strokeWidth={crowded ? 2.5 : 5}
          color={palette.quiet}
          opacity={0.6}
        />
      )}
      {!scattered && !dense && (
        <Path
          {...stroke}
          path={dotsPath(positions)}
          strokeWidth={6}
          color={palette.accent}
        />
      )}
      {showsRecords && (
        <Path
          {...stroke}
          path={dotsPath(records)}
          strokeWidth={crowded ? 5 : 8}
          color={palette.ink}
        />
      )}
    </>
  );
});

interface TrendChartProps extends SeriesProps {
  summary: string;
  selected: number;
  onSelect: (index: number) => void;
}

/** Straight segments through one point a day. Takes at least one point. */
export function TrendChart({
  summary,
  selected,
  onSelect,
  ...series
}: TrendChartProps): ReactNode {
  const palette = usePalette();
  const { points, axis, showsRecords } = series;
  const { days, ticks } = useMemo(() => {
    const placed = points.map(({ value }) => axis.place(value));
    if (showsRecords) placed.push(axis.place(points[0].best));
    return {
      days: points.map(({ day }) => day),
      ticks: valueTicks(Math.min(...placed), Math.max(...placed), axis.kind)
    };
  }, [axis, points, showsRecords]);

  return (
    <DateChart
      summary={summary}
      height={200}
      days={days}
      margin={1}
      ticks={ticks}
      formatTick={axis.format}
      selected={selected}
      onSelect={onSelect}
    >
      {plot => {
        const cx = plot.x(points[selected].day);
        const cy = plot.y(axis.place(points[selected].value));
        return (
          <>
            <Path
              path={linePath([
                [cx, plot.bounds.top],
                [cx, plot.bounds.bottom]
              ])}
              style="stroke"
              strokeWidth={1}
              color={palette.border}
            />
            <Series {...series} {...plot} palette={palette} />
            <Circle
              cx={cx}
              cy={cy}
              r={6}
              style="stroke"
              strokeWidth={2}
              color={palette.accent}
            />
          </>
        );
      }}
    </DateChart>
  );
}
