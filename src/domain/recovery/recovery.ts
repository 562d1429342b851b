import { roundTo, sumOf } from '@/lib/numbers';
import {
  MUSCLES,
  type Exercise,
  type MuscleId
} from '../exercises/exercise.types';
import type { Workout } from '../lifting/workout.types';
import type { Run } from '../running/run.types';
import { HOUR_MS } from '../time/day';

const PRIMARY_LOAD = 1;
const SECONDARY_LOAD = 0.5;
const LOAD_PER_KM = 0.3;
const RUNNING_MUSCLES: MuscleId[] = ['quads', 'hamstrings', 'calves', 'glutes'];

/** What one workout or run put on each muscle as it ended. */
interface Load {
  activity: Workout | Run;
  endedAt: number;
  byMuscle: Partial<Record<MuscleId, number>>;
}

export type Band = 'red' | 'amber' | 'green';

export interface MuscleRecovery {
  muscle: MuscleId;
  percent: number;
  band: Band;
  /** The workouts and runs that still load it, latest first. */
  activities: (Workout | Run)[];
}

export function loadOfWorkout(
  workout: Workout,
  exerciseOf: (id: string) => Exercise
): Load {
  const byMuscle: Load['byMuscle'] = {};
  for (const { exerciseId, sets } of workout.exercises) {
    const { primaryMuscles, secondaryMuscles } = exerciseOf(exerciseId);
    const doneSets = sets.filter(({ done }) => done).length;
    for (const muscle of new Set([...primaryMuscles, ...secondaryMuscles])) {
      const perSet = primaryMuscles.includes(muscle)
        ? PRIMARY_LOAD
        : SECONDARY_LOAD;
      byMuscle[muscle] = (byMuscle[muscle] ?? 0) + doneSets * perSet;
    }
  }
  return { activity: workout, endedAt: workout.endedAt, byMuscle };
}

export function loadOfRun(run: Run): Load {
  const load = (run.distanceM / 1000) * LOAD_PER_KM;
  return {
    activity: run,
    endedAt: run.measured?.endedAt ?? run.startedAt + run.durationSec * 1000,
    byMuscle: Object.fromEntries(RUNNING_MUSCLES.map(muscle => [muscle, load]))
  };
}

/** Each load fades in a straight line to nothing over the recovery window. */
export function recoveryOf(
  loads: readonly Load[],
  now: number,
  recoveryHours: number
): MuscleRecovery[] {
  const remaining = ({ endedAt }: Load): number =>
    Math.min(1, 1 - (now - endedAt) / (recoveryHours * HOUR_MS));
  const current = loads
    .filter(load => remaining(load) > 0)
    .sort((a, b) => b.endedAt - a.endedAt);
  return MUSCLES.map(muscle => {
    const loading = current.filter(({ byMuscle }) => byMuscle[muscle]);
    const total = sumOf(
      loading,
      load => (load.byMuscle[muscle] ?? 0) * remaining(load)
    );
    const percent = roundTo(100 - Math.min(100, total * 10), 0);
    const band = percent < 40 ? 'red' : percent < 80 ? 'amber' : 'green';
    return {
      muscle,
      percent,
      band,
      activities: loading.map(({ activity }) => activity)
    };
  });
}
