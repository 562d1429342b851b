import { useMemo, type ReactNode } from 'react';
import { create } from 'zustand';
import { TrendPanel } from '@/components/charts/trend-panel';
import { useTrend } from '@/components/charts/use-trend';
import { AXES } from '@/components/charts/value-axes';
import { useLog } from '@/components/hooks/use-log';
import { Card } from '@/components/ui/card';
import { Stat, StatRow } from '@/components/ui/stats';
import { SwitchRow } from '@/components/ui/switch-row';
import { beats } from '@/domain/lifting/estimate';
import { LIFT_OF } from '@/domain/lifting/lift-bests';
import {
  formatChange,
  formatLift,
  formatMetric,
  metricLabel
} from '@/domain/lifting/lift-format';
import { liftSeries } from '@/domain/lifting/lift-history';
import { mondayOf, type Day } from '@/domain/time/day';
import { formatDay } from '@/domain/time/time-format';
import type { WeekTotal } from '@/domain/time/weeks';
import { formatDistance } from '@/domain/units/unit-format';
import type { DistanceUnit } from '@/domain/units/units';
import { weeklyDistanceM } from '@/state/progress.queries';
import type { LiftViewProps } from './lift-view.types';

/** Stays as it is from one exercise to the next. */
const useShowsRunning = create(() => false);

function describeWeeks(
  weeks: WeekTotal[],
  selected: Day,
  unit: DistanceUnit
): string {
  const most = Math.max(...weeks.map(({ total }) => total));
  const chosen =
    weeks.find(({ monday }) => monday === mondayOf(selected))?.total ?? 0;
  return most === 0
    ? 'No runs in this range.'
    : `${formatDistance(chosen, unit)} in the selected week. The tallest bar is ${formatDistance(most, unit)}.`;
}

export function LiftChart({
  exercise: { kind },
  sessions,
  metric,
  unit,
  onOpen
}: LiftViewProps): ReactNode {
  const log = useLog();
  const series = useMemo(
    () => liftSeries(sessions, metric),
    [metric, sessions]
  );
  const trend = useTrend(series);
  const withRunning = useShowsRunning();
  const [first, last] = [trend.points.at(0), trend.points.at(-1)];
  const weeks = useMemo(
    () =>
      withRunning && first && last
        ? weeklyDistanceM(log, first.day - 7, last.day + 7)
        : undefined,
    [first, last, log, withRunning]
  );

  const format = (value: number): string => formatMetric(metric, value, unit);
  const spansDays = first && last && first !== last;
  return (
    <Card>
      <StatRow>
        <Stat
          label={metric === 'e1rm' ? 'Latest estimate' : 'Latest'}
          value={format(series[series.length - 1].value)}
        />
        <Stat
          label={spansDays ? `Since ${formatDay(first.day)}` : 'Change'}
          value={
            spansDays
              ? formatChange(metric, first.value, last.value, unit)
              : '—'
          }
          tone={spansDays && beats(last.value, first.value) ? 'good' : 'ink'}
        />
      </StatRow>
      <TrendPanel
        subject={metricLabel(metric, kind)}
        trend={trend}
        axis={
          AXES[
            metric === 'mostReps'
              ? 'count'
              : metric === 'longestHold'
                ? 'hold'
                : unit
          ]
        }
        format={format}
        describe={session => {
          const lift = LIFT_OF[metric](session);
          return lift?.[0] ? formatLift(lift, kind, unit) : null;
        }}
        onOpen={onOpen}
        showsRecords
        weeks={weeks}
      />
      {log.runs.months().length > 0 && (
        <SwitchRow
          label="Show weekly running"
          detail={
            weeks &&
            describeWeeks(
              weeks,
              trend.points[trend.selected].day,
              log.settings().distanceUnit
            )
          }
          value={withRunning}
          onChange={shown => useShowsRunning.setState(shown)}
        />
      )}
    </Card>
  );
}
