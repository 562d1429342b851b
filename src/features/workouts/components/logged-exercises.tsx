import { useMemo, type ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import { useNavigator } from '@/components/navigation/use-navigator';
import { SetGroup } from '@/components/training/set-group';
import { Section } from '@/components/ui/section';
import type { Workout } from '@/domain/lifting/workout.types';
import { recordSetsOf } from '@/state/lifting.queries';

export function LoggedExercises({ workout }: { workout: Workout }): ReactNode {
  const log = useLog();
  const navigation = useNavigator();
  const records = useMemo(() => recordSetsOf(log, workout), [log, workout]);
  if (workout.exercises.length === 0) return null;
  return (
    <Section title="Exercises">
      {workout.exercises.map(({ exerciseId, sets }, index) => {
        const { name, kind } = log.exercises.get(exerciseId);
        return (
          <SetGroup
            key={index}
            title={name}
            sets={sets}
            kind={kind}
            records={records}
            onPress={() =>
              navigation.navigate('ExerciseDetail', { exerciseId })
            }
          />
        );
      })}
    </Section>
  );
}
