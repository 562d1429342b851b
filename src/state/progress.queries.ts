import type { Exercise } from '@/domain/exercises/exercise.types';
import { standingOf, type LiftStanding } from '@/domain/lifting/lift-bests';
import { sessionsOf, type Session } from '@/domain/lifting/session';
import { totalsOf } from '@/domain/lifting/workout-totals';
import {
  countedEffortsOf,
  fastestEffort,
  type Effort
} from '@/domain/running/efforts';
import {
  STANDARD_DISTANCES,
  type StandardDistance
} from '@/domain/running/run.types';
import {
  dayFromParts,
  mondayOf,
  partsOfDay,
  type Day
} from '@/domain/time/day';
import { compareRefs } from '@/domain/time/stamp';
import { weeklyTotals, type WeekTotal } from '@/domain/time/weeks';
import { addTo } from '@/lib/collections';
import type { LogView } from './app.types';
import { standingFor, standingsByRecency } from './lifting.queries';

/** Both days included. Null stands for all time. */
export type Period = [from: Day, to: Day] | null;

export type PeriodName = 'all' | 'year' | 'recent';

const RECENT_DAYS = 90;

export function periodOf(name: PeriodName, today: Day): Period {
  if (name === 'all') return null;
  const newYear = dayFromParts({ ...partsOfDay(today), month: 1, date: 1 });
  // After a flight westwards, the latest record can be dated tomorrow.
  return [name === 'year' ? newYear : today - RECENT_DAYS + 1, today + 1];
}

export interface LiftRow {
  exercise: Exercise;
  inPeriod: LiftStanding;
  allTime: LiftStanding;
}

function standingsBetween(log: LogView, from: Day, to: Day): LiftStanding[] {
  const series = new Map<string, Session[]>();
  for (const workout of log.workouts.between(from, to).sort(compareRefs)) {
    sessionsOf(workout).forEach((session, exerciseId) =>
      addTo(series, exerciseId, session)
    );
  }
  return [...series].map(([exerciseId, sessions]) =>
    standingOf(exerciseId, sessions)
  );
}

/** Each exercise trained in the period, most recently trained first. */
export function liftBoard(log: LogView, period: Period): LiftRow[] {
  const standings = period
    ? standingsBetween(log, ...period)
    : log.liftStandings();
  return standingsByRecency(standings).map(inPeriod => ({
    exercise: log.exercises.get(inPeriod.exerciseId),
    inPeriod,
    allTime: (period && standingFor(log, inPeriod.exerciseId)) ?? inPeriod
  }));
}

export interface RunRow {
  distanceM: StandardDistance;
  inPeriod: Effort | null;
  allTime: Effort | null;
}

export function runBoard(log: LogView, period: Period): RunRow[] {
  const bests = log.runBests();
  const efforts = period
    ? log.runs.between(...period).flatMap(countedEffortsOf)
    : bests;
  return STANDARD_DISTANCES.map(distanceM => {
    const fastest = (among: Effort[]): Effort | null =>
      fastestEffort(among.filter(effort => effort.distanceM === distanceM));
    return { distanceM, inPeriod: fastest(efforts), allTime: fastest(bests) };
  });
}

export function weeklyVolumeKg(log: LogView, from: Day, to: Day): WeekTotal[] {
  const workouts = log.workouts.between(mondayOf(from), mondayOf(to) + 6);
  return weeklyTotals(
    workouts,
    workout => totalsOf(workout).volumeKg,
    from,
    to
  );
}

export function weeklyDistanceM(log: LogView, from: Day, to: Day): WeekTotal[] {
  const runs = log.runs.between(mondayOf(from), mondayOf(to) + 6);
  return weeklyTotals(runs, run => run.distanceM, from, to);
}
