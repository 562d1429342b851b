import type { WorkoutExercise } from './workout.types';

interface WorkoutTotals {
  doneSets: number;
  notDoneSets: number;
  reps: number;
  /** Weight × reps over the done sets. */
  volumeKg: number;
}

export function totalsOf({
  exercises
}: {
  exercises: readonly WorkoutExercise[];
}): WorkoutTotals {
  const totals = { doneSets: 0, notDoneSets: 0, reps: 0, volumeKg: 0 };
  for (const { sets } of exercises) {
    for (const { done, weightKg, reps } of sets) {
      totals[done ? 'doneSets' : 'notDoneSets'] += 1;
      if (!done) continue;
      totals.reps += reps ?? 0;
      totals.volumeKg += (weightKg ?? 0) * (reps ?? 0);
    }
  }
  return totals;
}
