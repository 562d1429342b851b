import type { Workout } from '@/domain/lifting/workout.types';
import type { LogView } from './app.types';

export function exerciseNames(
  log: LogView,
  entries: readonly { exerciseId: string }[]
): string {
  return [
    ...new Set(
      entries.map(({ exerciseId }) => log.exercises.get(exerciseId).name)
    )
  ].join(', ');
}

export function templateNameOf(
  log: LogView,
  { templateId }: Workout
): string | undefined {
  return log.templates().find(({ id }) => id === templateId)?.name;
}

export function workoutTitle(log: LogView, workout: Workout): string {
  return (
    templateNameOf(log, workout) ??
    (exerciseNames(log, workout.exercises) || 'Workout')
  );
}
