import type { Exercise } from '@/domain/exercises/exercise.types';
import type { WorkoutDraft } from '@/domain/lifting/draft.types';
import { beats } from '@/domain/lifting/estimate';
import {
  bestsOf,
  METRICS_BY_KIND,
  type LiftBests,
  type LiftStanding,
  type Mark,
  type Metric
} from '@/domain/lifting/lift-bests';
import { recordSets } from '@/domain/lifting/live-bests';
import { doneSetsOf, exerciseIdsOf } from '@/domain/lifting/session';
import type { LiftSet, Workout } from '@/domain/lifting/workout.types';
import { compareRefs, type RecordRef } from '@/domain/time/stamp';
import type { LogView } from './app.types';

export function standingFor(
  log: LogView,
  exerciseId: string
): LiftStanding | undefined {
  return log
    .liftStandings()
    .find(standing => standing.exerciseId === exerciseId);
}

/** Most recently trained first, and within a workout the heaviest. */
export function standingsByRecency(
  standings: readonly LiftStanding[]
): LiftStanding[] {
  return [...standings].sort(
    (a, b) =>
      compareRefs(b.last, a.last) || (b.e1rm?.value ?? 0) - (a.e1rm?.value ?? 0)
  );
}

/** What an exercise had come to before a workout. */
interface Precedent {
  /** The done sets of the latest earlier workout with the exercise. */
  previous: LiftSet[];
  bests: LiftBests;
}

/** How many times an entry's exercise has already appeared above it. */
export function occurrenceOf(
  { exercises }: WorkoutDraft,
  index: number
): number {
  const { exerciseId } = exercises[index];
  return exercises
    .slice(0, index)
    .filter(entry => entry.exerciseId === exerciseId).length;
}

/** An exercise's second appearance follows last time's second, if it had one. */
export function precedentOf(
  log: LogView,
  workout: RecordRef,
  exerciseId: string,
  occurrence: number
): Precedent {
  const standing = standingFor(log, exerciseId);
  let last = standing?.last;
  let bests = standing ?? bestsOf([]);
  // A workout whose date is being changed is never its own precedent.
  const isEarlier = (ref: RecordRef): boolean =>
    ref.id !== workout.id && compareRefs(ref, workout) < 0;
  const { e1rm, maxWeight, mostReps, longestHold } = bests;
  if (
    [last, e1rm, maxWeight, mostReps, longestHold].some(
      ref => ref && !isEarlier(ref)
    )
  ) {
    const earlier = log.sessions(exerciseId).filter(isEarlier);
    last = earlier.at(-1);
    bests = bestsOf(earlier);
  }
  const appearances = ((last && log.workouts.find(last))?.exercises ?? [])
    .filter(entry => entry.exerciseId === exerciseId)
    .map(({ sets }) => sets.filter(set => set.done))
    .filter(sets => sets.length > 0);
  return {
    previous: appearances[occurrence] ?? appearances.at(-1) ?? [],
    bests
  };
}

interface NewLiftBest {
  exercise: Exercise;
  metric: Metric;
  mark: Mark;
  /** Null for a first result. */
  previous: Mark | null;
}

/** The bests that a workout holds, each with the best without it. */
export function bestsHeldBy(log: LogView, workout: Workout): NewLiftBest[] {
  return exerciseIdsOf(workout.exercises).flatMap(exerciseId => {
    const exercise = log.exercises.get(exerciseId);
    const standing = standingFor(log, exerciseId);
    let without: LiftBests | undefined;
    return METRICS_BY_KIND[exercise.kind].flatMap(metric => {
      const mark = standing?.[metric];
      if (mark?.id !== workout.id) return [];
      without ??= bestsOf(log.rivalsOf(exerciseId, workout));
      const previous = without[metric];
      return !previous || beats(mark.value, previous.value)
        ? { exercise, metric, mark, previous }
        : [];
    });
  });
}

/** The sets of a saved workout that beat a best at the time. */
export function recordSetsOf(
  log: LogView,
  workout: Workout
): Set<LiftSet | undefined> {
  return new Set(
    exerciseIdsOf(workout.exercises).flatMap(exerciseId => {
      const earlier = log
        .rivalsOf(exerciseId, workout)
        .filter(session => compareRefs(session, workout) < 0);
      return [
        ...recordSets(
          doneSetsOf(workout.exercises, exerciseId),
          log.exercises.get(exerciseId).kind,
          bestsOf(earlier)
        )
      ];
    })
  );
}
