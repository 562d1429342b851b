import type { RecordRef } from '../time/stamp';
import { beats, estimateOneRepMax, type Lift } from './estimate';
import type { LiftSet, Workout, WorkoutExercise } from './workout.types';

/** All that any best needs to know about a group of sets. */
export interface Peaks {
  /** The set with the highest estimate. */
  estimate: Lift | null;
  /**
   * The sets that no other matches on both weight and reps, heaviest first.
   * So the first is the best set, and the last has the most reps.
   */
  top: Lift[];
  /** The longest hold, or 0. */
  holdSec: number;
}

/** One exercise in one workout. The ref is the workout's. */
export interface Session extends RecordRef, Peaks {}

const covers = (a: Lift, b: Lift): boolean =>
  a[1] >= b[1] && !beats(b[0], a[0]);

function withLift(top: Lift[], lift: Lift): Lift[] {
  if (top.length === 0) return [lift];
  if (top.some(other => covers(other, lift))) return top;
  return [...top.filter(other => !covers(lift, other)), lift].sort(
    (a, b) => a[1] - b[1]
  );
}

/** Only done sets count, and the earlier set keeps a tie. */
export function peaksOf(sets: readonly LiftSet[]): Peaks {
  const peaks: Peaks = { estimate: null, top: [], holdSec: 0 };
  let bestEstimate = 0;
  let lift: Lift | undefined;
  for (let i = 0; i < sets.length; i++) {
    const { done, weightKg, reps, durationSec } = sets[i];
    if (!done) continue;
    if (durationSec && durationSec > peaks.holdSec) peaks.holdSec = durationSec;
    // Most sets repeat the one before, and so change nothing.
    if (!reps || (lift?.[1] === reps && lift[0] === (weightKg ?? 0))) continue;
    lift = [weightKg ?? 0, reps];
    const estimate = estimateOneRepMax(lift[0], reps);
    if (estimate !== null && beats(estimate, bestEstimate)) {
      bestEstimate = estimate;
      peaks.estimate = lift;
    }
    peaks.top = withLift(peaks.top, lift);
  }
  return peaks;
}

/** An exercise's done sets, merged where it appears more than once. */
export function doneSetsOf(
  exercises: readonly WorkoutExercise[],
  exerciseId: string
): LiftSet[] {
  return exercises
    .filter(entry => entry.exerciseId === exerciseId)
    .flatMap(entry => entry.sets.filter(set => set.done));
}

/** By exercise id, a session for each exercise that has a done set. */
export function sessionsOf(workout: Workout): Map<string, Session> {
  const merged = new Map<string, LiftSet[]>();
  for (const { exerciseId, sets } of workout.exercises) {
    merged.set(exerciseId, merged.get(exerciseId)?.concat(sets) ?? sets);
  }
  const { id, startedAt, utcOffsetMin } = workout;
  const sessions = new Map<string, Session>();
  merged.forEach((sets, exerciseId) => {
    if (!sets.some(set => set.done)) return;
    const { estimate, top, holdSec } = peaksOf(sets);
    sessions.set(exerciseId, {
      id,
      startedAt,
      utcOffsetMin,
      estimate,
      top,
      holdSec
    });
  });
  return sessions;
}
