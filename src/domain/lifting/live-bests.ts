import type { ExerciseKind } from '../exercises/exercise.types';
import { beats, estimateOneRepMax, MAX_ESTIMATE_REPS } from './estimate';
import { METRICS_BY_KIND, VALUE_OF, type LiftBests } from './lift-bests';
import { peaksOf } from './session';
import type { LiftSet } from './workout.types';

/** Of one exercise's sets in a workout, those that hold a new best. */
export function recordSets<T extends LiftSet>(
  sets: readonly T[],
  kind: ExerciseKind,
  before: LiftBests
): Set<T> {
  const holders = new Set<T>();
  const peaks = peaksOf(sets);
  for (const metric of METRICS_BY_KIND[kind]) {
    const value = VALUE_OF[metric](peaks);
    const best = before[metric];
    if (!best || !beats(value, best.value)) continue;
    const reaching = sets.filter(
      set => !beats(value, VALUE_OF[metric](peaksOf([set])))
    );
    // Of equally heavy sets the one with more reps holds it, and the reverse.
    const [top] = peaksOf(reaching).top;
    const better =
      metric !== 'e1rm' &&
      top &&
      reaching.find(
        set => set.reps === top[1] && (set.weightKg ?? 0) === top[0]
      );
    holders.add(better || reaching[0]);
  }
  return holders;
}

/** The fewest reps at a weight that beat an estimate, if 12 or fewer do. */
export function repsToBeat(
  estimateKg: number,
  weightKg: number
): { reps: number; estimateKg: number } | null {
  for (let reps = 1; reps <= MAX_ESTIMATE_REPS; reps++) {
    const estimate = estimateOneRepMax(weightKg, reps);
    if (estimate !== null && beats(estimate, estimateKg))
      return { reps, estimateKg: estimate };
  }
  return null;
}
