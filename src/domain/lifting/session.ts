import type { RecordRef } from '../time/stamp';
import { beats, estimateOneRepMax, type Lift } from './estimate';
import type { LiftSet, Workout, WorkoutExercise } from './workout.types';

/** All that any best needs to know about a group of sets. */
export interface Peaks {
  /** The set with the highest estimate, or 0 and 0. */
  weightKg: number;
  reps: number;
  /**
   * The sets that no other matches on both weight and reps, heaviest first,
   * such as "110x1 100x5". So the first is the best set, and the last has the
   * most reps. As text, years of them load much faster than as lists.
   */
  top: string;
  /** The longest hold, or 0. */
  holdSec: number;
}

/** One exercise in one workout. The ref is the workout's. */
export interface Session extends RecordRef, Peaks {}

export function topLiftsOf({ top }: Peaks): Lift[] {
  return top === ''
    ? []
    : top.split(' ').map(lift => [heaviestIn(lift), mostRepsIn(lift)]);
}

export const heaviestIn = (top: string): number => parseFloat(top) || 0;
export const mostRepsIn = (top: string): number =>
  Number(top.slice(top.lastIndexOf('x') + 1));

function withLift(top: Lift[], lift: Lift): Lift[] {
  const kept: Lift[] = [];
  let place = 0;
  for (let i = 0; i < top.length; i++) {
    const other = top[i];
    if (other[1] >= lift[1] && !beats(lift[0], other[0])) return top;
    if (other[1] > lift[1]) kept.push(other);
    else if (beats(other[0], lift[0])) place = kept.push(other);
  }
  if (place === kept.length) kept.push(lift);
  else kept.splice(place, 0, lift);
  return kept;
}

/** Only done sets count, and the earlier set keeps a tie. */
export function peaksOf(sets: readonly LiftSet[]): Peaks {
  const peaks: Peaks = { weightKg: 0, reps: 0, top: '', holdSec: 0 };
  let top: Lift[] = [];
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
      peaks.weightKg = lift[0];
      peaks.reps = reps;
    }
    top = withLift(top, lift);
  }
  for (let i = 0; i < top.length; i++)
    peaks.top += `${i > 0 ? ' ' : ''}${top[i][0]}x${top[i][1]}`;
  return peaks;
}

const isDone = (set: LiftSet): boolean => set.done;

/** Each exercise once, in the order in which it first appears. */
export function exerciseIdsOf(
  entries: readonly { exerciseId: string }[]
): string[] {
  return [...new Set(entries.map(({ exerciseId }) => exerciseId))];
}

/** An exercise's done sets, merged where it appears more than once. */
export function doneSetsOf(
  exercises: readonly WorkoutExercise[],
  exerciseId: string
): LiftSet[] {
  return exercises
    .filter(entry => entry.exerciseId === exerciseId)
    .flatMap(entry => entry.sets.filter(isDone));
}

/** By exercise id, a session for each exercise that has a done set. */
export function sessionsOf({
  id,
  startedAt,
  utcOffsetMin,
  exercises
}: Workout): Map<string, Session> {
  const sessions = new Map<string, Session>();
  for (let i = 0; i < exercises.length; i++) {
    const { exerciseId, sets } = exercises[i];
    if (!sets.some(isDone)) continue;
    const { weightKg, reps, top, holdSec } = peaksOf(
      sessions.has(exerciseId) ? doneSetsOf(exercises, exerciseId) : sets
    );
    sessions.set(exerciseId, {
      id,
      startedAt,
      utcOffsetMin,
      weightKg,
      reps,
      top,
      holdSec
    });
  }
  return sessions;
}
