import { useMemo, type ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import { useNavigator } from '@/components/navigation/use-navigator';
import { NewBests } from '@/components/training/new-bests';
import {
  formatChange,
  formatMetric,
  metricLabel
} from '@/domain/lifting/lift-format';
import type { Workout } from '@/domain/lifting/workout.types';
import { bestsHeldBy } from '@/state/lifting.queries';

export function NewLiftBests({ workout }: { workout: Workout }): ReactNode {
  const log = useLog();
  const navigation = useNavigator();
  const bests = useMemo(() => bestsHeldBy(log, workout), [log, workout]);
  const unit = log.settings().weightUnit;
  return (
    <NewBests
      bests={bests.map(({ exercise, metric, mark, previous }) => ({
        title: exercise.name,
        kind: metricLabel(metric, exercise.kind),
        value: formatMetric(metric, mark.value, unit),
        previous: previous && {
          value: formatMetric(metric, previous.value, unit),
          margin: formatChange(metric, previous.value, mark.value, unit)
        },
        onPress: () =>
          navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })
      }))}
    />
  );
}
