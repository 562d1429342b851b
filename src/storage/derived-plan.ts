import { standingOf } from '@/domain/lifting/lift-bests';
import { sessionsOf, type Session } from '@/domain/lifting/session';
import type { Workout } from '@/domain/lifting/workout.types';
import {
  countedEffortsOf,
  fastestEffort,
  type Effort
} from '@/domain/running/efforts';
import type { Run } from '@/domain/running/run.types';
import { compareRefs, type RecordRef } from '@/domain/time/stamp';
import { addTo } from '@/lib/collections';
import { put, type Put, type Stored } from './keys';

/** Derived data as it stands before an edit. */
export interface DerivedState {
  bests: Stored['bests'];
  sessions: (exerciseId: string) => Session[];
  efforts: (distance: string) => Effort[];
}

interface Edit<T> {
  saved: readonly T[];
  dropped: readonly T[];
}

export const NOTHING_DERIVED: DerivedState = {
  bests: { monthKeyCount: 0, lifts: [], runs: [] },
  sessions: () => [],
  efforts: () => []
};

function effortsByDistance(run: Run): Map<string, Effort> {
  return new Map(
    countedEffortsOf(run).map(effort => [String(effort.distanceM), effort])
  );
}

/** The new contents, in date order, of each series that an edit touches. */
function editSeries<Source extends RecordRef, Entry extends RecordRef>(
  { saved, dropped }: Edit<Source>,
  entriesOf: (source: Source) => Map<string, Entry>,
  before: (part: string) => Entry[]
): Map<string, Entry[]> {
  const added = new Map<string, Entry[]>();
  for (const source of dropped) {
    for (const part of entriesOf(source).keys()) added.set(part, []);
  }
  for (const source of saved) {
    entriesOf(source).forEach((entry, part) => addTo(added, part, entry));
  }
  const gone = new Set(dropped.map(({ id }) => id));
  const series = new Map<string, Entry[]>();
  added.forEach((entries, part) => {
    const kept =
      gone.size > 0
        ? before(part).filter(({ id }) => !gone.has(id))
        : before(part);
    series.set(part, kept.concat(entries).sort(compareRefs));
  });
  return series;
}

/**
 * The derived writes for an edit. Each touched best is worked out again from
 * its whole series, and a rebuild is just an edit that saves everything.
 */
export function planDerived(
  state: DerivedState,
  workouts: Edit<Workout>,
  runs: Edit<Run>,
  monthKeyCount: number
): Put[] {
  const sessions = editSeries(workouts, sessionsOf, state.sessions);
  const efforts = editSeries(runs, effortsByDistance, state.efforts);
  const bests = {
    monthKeyCount,
    lifts: state.bests.lifts.filter(
      ({ exerciseId }) => !sessions.has(exerciseId)
    ),
    runs: state.bests.runs.filter(
      ({ fastest }) => !efforts.has(String(fastest.distanceM))
    )
  };
  const puts = [put('bests', '', bests)];
  sessions.forEach((series, exerciseId) => {
    puts.push(
      put('sessions', exerciseId, series.length > 0 ? series : undefined)
    );
    if (series.length > 0) bests.lifts.push(standingOf(exerciseId, series));
  });
  efforts.forEach((series, distance) => {
    const fastest = fastestEffort(series);
    puts.push(put('efforts', distance, fastest ? series : undefined));
    if (fastest) bests.runs.push({ effortCount: series.length, fastest });
  });
  bests.lifts.sort((a, b) => (a.exerciseId < b.exerciseId ? -1 : 1));
  bests.runs.sort((a, b) => a.fastest.distanceM - b.fastest.distanceM);
  return puts;
}
