import { entriesOf } from '@/lib/collections';
import type { ExerciseKind } from '../exercises/exercise.types';
import { compareRefs, refOf, type RecordRef } from '../time/stamp';
import { beats, estimateOneRepMax, type Lift } from './estimate';
import {
  heaviestIn,
  mostRepsIn,
  topLiftsOf,
  type Peaks,
  type Session
} from './session';

export type Metric = 'e1rm' | 'maxWeight' | 'mostReps' | 'longestHold';

/** The bests that each type of exercise has, the leading one first. */
export const METRICS_BY_KIND: Record<ExerciseKind, readonly Metric[]> = {
  weightReps: ['e1rm', 'maxWeight'],
  bodyweightReps: ['mostReps', 'e1rm', 'maxWeight'],
  time: ['longestHold']
};

/** Each metric's value in kg, reps or seconds, or 0 where there is none. */
export const VALUE_OF: Record<Metric, (peaks: Peaks) => number> = {
  e1rm: peaks => estimateOneRepMax(peaks.weightKg, peaks.reps) ?? 0,
  maxWeight: ({ top }) => heaviestIn(top),
  mostReps: ({ top }) => mostRepsIn(top),
  longestHold: ({ holdSec }) => holdSec
};

/** The set behind each metric, where it has a value. */
export const LIFT_OF: Record<Metric, (peaks: Peaks) => Lift | null> = {
  e1rm: ({ weightKg, reps }) => [weightKg, reps],
  maxWeight: peaks => topLiftsOf(peaks).at(0) ?? null,
  mostReps: peaks => topLiftsOf(peaks).at(-1) ?? null,
  longestHold: () => null
};

/** A metric's value in one workout, and the set it came from. */
export interface Mark extends RecordRef {
  value: number;
  lift: Lift | null;
}

export type LiftBests = Record<Metric, Mark | null>;

/** Takes a session that has a value for the metric. */
export function markOf(session: Session, metric: Metric): Mark {
  return {
    ...refOf(session),
    value: VALUE_OF[metric](session),
    lift: LIFT_OF[metric](session)
  };
}

/** Of sessions in date order, those that beat all before them. */
export function recordSessions(
  sessions: readonly Session[],
  metric: Metric
): Session[] {
  const valueOf = VALUE_OF[metric];
  const records: Session[] = [];
  let best = 0;
  for (let i = 0; i < sessions.length; i++) {
    const value = valueOf(sessions[i]);
    if (!beats(value, best)) continue;
    best = value;
    records.push(sessions[i]);
  }
  return records;
}

/** The bests among sessions in date order. */
export function bestsOf(sessions: readonly Session[]): LiftBests {
  const best = (metric: Metric): Mark | null => {
    const holder = recordSessions(sessions, metric).at(-1);
    return holder ? markOf(holder, metric) : null;
  };
  return {
    e1rm: best('e1rm'),
    maxWeight: best('maxWeight'),
    mostReps: best('mostReps'),
    longestHold: best('longestHold')
  };
}

/** Of sessions in date order, the latest and those that hold a best. */
export function leadingSessions(sessions: readonly Session[]): Session[] {
  const holders = entriesOf(VALUE_OF).flatMap(([metric]) =>
    recordSessions(sessions, metric).slice(-1)
  );
  return [...new Set([...holders, ...sessions.slice(-1)])].sort(compareRefs);
}

/** Where an exercise stands after all its sessions. */
export interface LiftStanding extends LiftBests {
  exerciseId: string;

  /** The workout in which it was last trained. */
  last: RecordRef;
}

/** Takes at least one session. */
export function standingOf(
  exerciseId: string,
  sessions: readonly Session[]
): LiftStanding {
  return {
    exerciseId,

    last: refOf(sessions[sessions.length - 1]),
    ...bestsOf(sessions)
  };
}

/** The bests that an exercise has so far, the leading one first. */
export function marksOf(
  bests: LiftBests | undefined,
  kind: ExerciseKind
): { metric: Metric; mark: Mark }[] {
  return METRICS_BY_KIND[kind].flatMap(metric => {
    const mark = bests?.[metric];
    return mark ? { metric, mark } : [];
  });
}
