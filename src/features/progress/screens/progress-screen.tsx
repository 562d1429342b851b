import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState, type ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import { useToday } from '@/components/hooks/use-now';
import type { ScreenProps } from '@/components/navigation/routes';
import { useStartWorkout } from '@/components/training/use-start-workout';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { periodOf, type PeriodName } from '@/state/progress.queries';
import { LiftBoard } from '../components/lift-board';
import { RunBoard } from '../components/run-board';
import { WeeklyCard } from '../components/weekly-card';

const PERIODS: Record<PeriodName, string> = {
  all: 'All time',
  year: 'This year',
  recent: 'Last 90 days'
};

export function ProgressScreen({
  navigation
}: ScreenProps<'Progress'>): ReactNode {
  const log = useLog();
  const today = useToday();
  const start = useStartWorkout();
  const [periodName, setPeriodName] = useState<PeriodName>('all');
  const period = useMemo(
    () => periodOf(periodName, today),
    [periodName, today]
  );
  const lifts = log.workouts.months().length > 0;
  const runs = log.runs.months().length > 0;

  return (
    <Screen title="Progress">
      {lifts || runs ? (
        <Segmented
          label="Period"
          options={PERIODS}
          value={periodName}
          onChange={setPeriodName}
        />
      ) : (
        <EmptyState
          icon={ChartLine}
          title="No bests yet"
          message="Finish a workout or a run, and your bests and weekly totals appear here."
        >
          <Button label="Start workout" onPress={start} />
          <Button
            label="Log run"
            variant="secondary"
            onPress={() => navigation.navigate('ManualRun')}
          />
        </EmptyState>
      )}
      {lifts && <LiftBoard period={period} />}
      {runs && <RunBoard period={period} />}
      {lifts && <WeeklyCard of="workouts" />}
      {runs && <WeeklyCard of="runs" />}
    </Screen>
  );
}
