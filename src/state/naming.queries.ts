import type { Workout } from '@/domain/lifting/workout.types';
import type { LogView } from './app.types';

export function exerciseNames(
  log: LogView,
  entries: readonly { exerciseId: string }[]
): string[] {
  return [
    ...new Set(
      entries.map(({ exerciseId }) => log.exercises.get(exerciseId).name)
    )
  ];
}

/** Its template's name, or else such as "Squat + 3 more". */
export function workoutTitle(log: LogView, workout: Workout): string {
  const [first = 'Workout', ...others] = exerciseNames(log, workout.exercises);
  return (
    workout.templateName ??
    (others.length > 0 ? `${first} +\u00a0${others.length}\u00a0more` : first)
  );
}
