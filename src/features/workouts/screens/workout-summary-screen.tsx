import type { ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { DeletedRecord } from '@/components/training/deleted-record';
import { SummaryFooter } from '@/components/training/summary-footer';
import { Screen } from '@/components/ui/screen';
import { NotesSection, Subject } from '@/components/ui/subject';
import { formatStamp } from '@/domain/time/time-format';
import { LoggedExercises } from '../components/logged-exercises';
import { NewLiftBests } from '../components/new-lift-bests';
import { WorkoutFigures } from '../components/workout-figures';

export function WorkoutSummaryScreen({
  navigation,
  route
}: ScreenProps<'WorkoutSummary'>): ReactNode {
  const workout = useLog().workouts.find(route.params.workout);
  if (!workout) return <DeletedRecord kind="workout" />;
  return (
    <Screen
      footer={
        <SummaryFooter
          onEdit={() => navigation.navigate('EditWorkout', route.params)}
        />
      }
    >
      <Subject name="Workout saved" detail={formatStamp(workout)} />
      <WorkoutFigures workout={workout} />
      <NewLiftBests workout={workout} />
      <LoggedExercises workout={workout} />
      <NotesSection notes={workout.notes} />
    </Screen>
  );
}
