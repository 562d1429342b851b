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

/** Most recently trained first. */
export function standingsByRecency(log: LogView): LiftStanding[] {
  return [...log.liftStandings()].sort((a, b) => compareRefs(b.last, a.last));
}

/** What an exercise had come to before a workout. */
export interface Precedent {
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
  if (last && (!isEarlier(last) || log.workouts.find(workout))) {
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

export interface NewLiftBest {
  exercise: Exercise;
  metric: Metric;
  mark: Mark;
  /** Null for a first result. */
  previous: Mark | null;
}

/** The bests that a workout holds, each with the best without it. */
export function bestsHeldBy(log: LogView, workout: Workout): NewLiftBest[] {
  const exerciseIds = new Set(workout.exercises.map(entry => entry.exerciseId));
  return [...exerciseIds].flatMap(exerciseId => {
    const exercise = log.exercises.get(exerciseId);
    const standing = standingFor(log, exerciseId);
    let without: LiftBests | undefined;
    return METRICS_BY_KIND[exercise.kind].flatMap(metric => {
      const mark = standing?.[metric];
      if (mark?.id !== workout.id) return [];
      without ??= bestsOf(
        log.sessions(exerciseId).filter(({ id }) => id !== workout.id)
      );
      const previous = without[metric];
      return !previous || beats(mark.value, previous.value)
        ? { exercise, metric, mark, previous }
        : [];
    });
  });
}

/** A workout's template name, or else its exercises. */
export function workoutTitle(
  log: LogView,
  workout: Pick<Workout, 'templateId' | 'exercises'>
): string {
  const template =
    workout.templateId &&
    log.templates().find(({ id }) => id === workout.templateId);
  return template
    ? template.name
    : exerciseNames(log, workout.exercises) || 'Workout';
}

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
