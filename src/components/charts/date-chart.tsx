import { use, useMemo, useState, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CartesianChart, type ChartBounds } from 'victory-native';
import type { Day } from '@/domain/time/day';
import { usePalette } from '@/theme/theme-scope';
import { View } from '../ui/styled';
import { ChartFontContext } from './chart-font';
import { dayTicks } from './ticks';

/** Where days and values fall on the canvas. */
export interface Plot {
  x: (day: number) => number;
  y: (value: number) => number;
  bounds: ChartBounds;
}

interface DateChartProps {
  /** What the chart shows, in a sentence. */
  summary: string;
  height: number;
  /** The days that can be chosen, in order. */
  days: readonly Day[];
  /** The least number of days left free at each end. */
  margin: number;
  ticks: number[];
  formatTick: (value: number) => string;
  selected: number;
  onSelect: (index: number) => void;
  children: (plot: Plot) => ReactNode;
}

const Y_KEYS: 'value'[] = ['value'];
const PADDING = { top: 4 };
const DOMAIN_PADDING = { top: 10, bottom: 6 };
const STEP_ACTIONS = [
  { name: 'earlier', label: 'Earlier' },
  { name: 'later', label: 'Later' }
];

function nearestIndex(days: readonly Day[], day: number): number {
  const after = days.findIndex(each => each >= day);
  if (after < 0) return days.length - 1;
  return after > 0 && day - days[after - 1] < days[after] - day
    ? after - 1
    : after;
}

/** Axes on a true date scale, where a touch or a drag chooses the nearest day. */
export function DateChart({
  summary,
  height,
  days,
  margin,
  ticks,
  formatTick,
  selected,
  onSelect,
  children
}: DateChartProps): ReactNode {
  const palette = usePalette();
  const font = use(ChartFontContext);
  const [bounds, setBounds] = useState<ChartBounds>();
  const [first, last] = [days[0], days[days.length - 1]];
  const room = Math.max(
    margin,
    (last - first) * 0.03,
    (21 - (last - first)) / 2
  );
  const [from, to] = [first - room, last + room];

  const frame = useMemo(() => {
    // A label at the very edge would not fit, so no tick goes there.
    const inset = (to - from) * 0.07;
    const dates = dayTicks(Math.ceil(from + inset / 2), Math.floor(to - inset));
    const [low, high] = [ticks[0], ticks[ticks.length - 1]];
    const labels = { font, labelColor: palette.quiet, labelOffset: 6 };
    return {
      data: [
        { day: from, value: low },
        { day: to, value: high }
      ],
      domain: {
        x: [from, to] as [number, number],
        y: [low, high] as [number, number]
      },
      xAxis: {
        ...labels,
        lineWidth: 0,
        tickValues: dates.ticks,
        formatXLabel: dates.label
      },
      yAxis: [
        {
          ...labels,
          lineWidth: 1,
          lineColor: palette.inset,
          tickValues: ticks,
          formatYLabel: formatTick
        }
      ]
    };
  }, [font, formatTick, from, palette, ticks, to]);

  const choose = ({ x }: { x: number }): void => {
    if (!bounds) return;
    onSelect(
      nearestIndex(
        days,
        from + ((x - bounds.left) / (bounds.right - bounds.left)) * (to - from)
      )
    );
  };
  const touch = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-16, 16])
      .onUpdate(choose),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(16)
      .maxDuration(5000)
      .onEnd((event, tapped) => tapped && choose(event))
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSelect(
          nativeEvent.actionName === 'earlier'
            ? Math.max(0, selected - 1)
            : Math.min(days.length - 1, selected + 1)
        )
      }
      style={{ height }}
    >
      {font && (
        <CartesianChart
          {...frame}
          xKey="day"
          yKeys={Y_KEYS}
          padding={PADDING}
          domainPadding={DOMAIN_PADDING}
          onChartBoundsChange={setBounds}
        >
          {({ xScale, yScale, chartBounds }) =>
            children({ x: xScale, y: yScale, bounds: chartBounds })
          }
        </CartesianChart>
      )}
      <GestureDetector gesture={touch} touchAction="pan-y">
        <View
          collapsable={false}
          className="absolute top-0 right-0 bottom-0 left-0"
        />
      </GestureDetector>
    </View>
  );
}
