import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { DayPoint } from '@/domain/time/daily-series';
import { formatDay } from '@/domain/time/time-format';
import type { WeekTotal } from '@/domain/time/weeks';
import { countOf } from '@/lib/numbers';
import { Icon } from '../ui/icon';
import { Segmented } from '../ui/segmented';
import { Pressable, View } from '../ui/styled';
import { Text } from '../ui/text';
import { TrendChart } from './trend-chart';
import { RANGE_NAMES, type Trend } from './use-trend';
import type { ValueAxis } from './value-axes';

const RANGES = { '3M': '3M', '6M': '6M', '1Y': '1Y', All: 'All' };

interface TrendPanelProps<Source> {
  /** What is charted, such as "Body weight". */
  subject: string;
  trend: Trend<Source>;
  axis: ValueAxis;
  format: (stored: number) => string;
  /** Where a point's value came from. */
  describe?: (source: Source) => string | null;
  onOpen: (source: Source) => void;
  showsRecords?: boolean;
  scattered?: boolean;
  weeks?: readonly WeekTotal[];
}

function Legend({ solid }: { solid?: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className="flex-row flex-wrap items-center justify-center gap-1.5"
    >
      <View className="h-2 w-2 rounded-full bg-ink" />
      <Text variant="caption" tone="quiet" className="mr-3">
        New best
      </Text>
      {solid ? (
        <View className="h-0.5 w-4 bg-accent" />
      ) : (
        <View className="flex-row gap-0.5">
          {[0, 1, 2].map(dash => (
            <View key={dash} className="h-px w-1 bg-quiet" />
          ))}
        </View>
      )}
      <Text variant="caption" tone="quiet">
        Best so far
      </Text>
    </View>
  );
}

/** A range control, the chart, and a readout that opens the chosen record. */
export function TrendPanel<Source>({
  subject,
  trend,
  format,
  describe,
  onOpen,
  ...chart
}: TrendPanelProps<Source>): ReactNode {
  const { points, selected, range } = trend;
  const rangeControl = (
    <Segmented
      label="Range"
      options={RANGES}
      value={range}
      onChange={trend.setRange}
    />
  );
  if (points.length === 0) {
    return (
      <>
        {rangeControl}
        <Text tone="quiet" className="py-12 text-center">
          Nothing in the last {RANGE_NAMES[range]}. Choose a longer range.
        </Text>
      </>
    );
  }
  const dated = ({ value, day }: DayPoint<Source>): string =>
    `${format(value)} on ${formatDay(day)}`;
  const span = points.length > 1 ? `from ${dated(points[0])} to ` : '';
  const point = points[selected];
  const detail = describe?.(point.source);
  return (
    <>
      {rangeControl}
      <TrendChart
        {...chart}
        summary={`${subject}, ${countOf(points.length, 'day')}: ${span}${dated(points[points.length - 1])}`}
        points={points}
        selected={selected}
        onSelect={trend.select}
      />
      {chart.showsRecords && points.length > 1 && (
        <Legend solid={chart.scattered} />
      )}
      <Pressable
        role="button"
        testID="Chart readout"
        aria-live="polite"
        onPress={() => onOpen(point.source)}
        className="min-h-12 flex-row items-center gap-2 rounded-md bg-inset px-3 py-1 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="label">{formatDay(point.day)}</Text>
          {detail ? (
            <Text variant="small" tone="quiet">
              {detail}
            </Text>
          ) : null}
        </View>
        <Text variant="strong">{format(point.value)}</Text>
        <Icon glyph={ChevronRight} tone="quiet" size={18} />
      </Pressable>
    </>
  );
}
