import type { ExerciseKind } from '../exercises/exercise.types';
import { beats, estimateOneRepMax, MAX_ESTIMATE_REPS } from './estimate';
import {
  LIFT_OF,
  METRICS_BY_KIND,
  VALUE_OF,
  type LiftBests,
  type Metric
} from './lift-bests';
import { peaksOf, type Peaks } from './session';
import type { LiftSet } from './workout.types';

/** The set that a metric's value among these sets comes from. */
function holderOf<T extends LiftSet>(
  sets: readonly T[],
  metric: Metric,
  peaks: Peaks
): T | undefined {
  const lift = LIFT_OF[metric](peaks);
  return sets.find(
    ({ done, weightKg, reps, durationSec }) =>
      done &&
      (lift
        ? (weightKg ?? 0) === lift[0] && reps === lift[1]
        : durationSec === peaks.holdSec)
  );
}

/** Of one exercise's sets in a workout, those that hold a new best. */
export function recordSets<T extends LiftSet>(
  sets: readonly T[],
  kind: ExerciseKind,
  before: LiftBests
): Set<T | undefined> {
  const peaks = peaksOf(sets);
  return new Set(
    METRICS_BY_KIND[kind]
      .filter(metric =>
        beats(VALUE_OF[metric](peaks), before[metric]?.value ?? Infinity)
      )
      .map(metric => holderOf(sets, metric, peaks))
  );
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
