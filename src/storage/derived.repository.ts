import { leadingSessions, standingOf } from '@/domain/lifting/lift-bests';
import { sessionsOf, type Session } from '@/domain/lifting/session';
import type { Workout } from '@/domain/lifting/workout.types';
import {
  countedEffortsOf,
  fastestEffort,
  type Effort
} from '@/domain/running/efforts';
import type { Run } from '@/domain/running/run.types';
import { compareText } from '@/lib/text';
import { readAll, type CollectionEdit } from './collections';
import { DERIVED_TYPES, keyOf, put, type Put, type Stored } from './keys';
import { Series, type SeriesKind, type SourceEdit } from './series';
import type { Vault } from './vault';

type Bests = Stored['bests'];

interface Derived {
  bests: Bests;
  sessions: Series<Workout, Session>;
  efforts: Series<Run, Effort>;
}

const NO_BESTS: Bests = { monthKeyCount: 0, lifts: [], runs: [] };

const SESSIONS: SeriesKind<Workout, Session> = {
  entriesKey: 'sessions',
  yearsKey: 'sessionYears',
  entriesOf: sessionsOf,
  leadersOf: leadingSessions
};

const EFFORTS: SeriesKind<Run, Effort> = {
  entriesKey: 'efforts',
  yearsKey: 'effortYears',
  entriesOf: run =>
    new Map(
      countedEffortsOf(run).map(effort => [String(effort.distanceM), effort])
    ),
  leadersOf: efforts => [fastestEffort(efforts) ?? []].flat()
};

function planDerived(
  { bests, sessions, efforts }: Derived,
  workouts: SourceEdit<Workout>,
  runs: SourceEdit<Run>,
  monthKeyCount: number
): Put[] {
  const lifting = sessions.plan(workouts);
  const running = efforts.plan(runs);
  const next: Bests = {
    monthKeyCount,
    lifts: bests.lifts.filter(
      ({ exerciseId }) => !lifting.subjects.has(exerciseId)
    ),
    runs: bests.runs.filter(
      ({ fastest }) => !running.subjects.has(String(fastest.distanceM))
    )
  };
  lifting.subjects.forEach(({ count, leaders }, exerciseId) => {
    if (count > 0)
      next.lifts.push({ ...standingOf(exerciseId, leaders), count });
  });
  running.subjects.forEach(({ count, leaders }) => {
    const fastest = fastestEffort(leaders);
    if (fastest) next.runs.push({ fastest, count });
  });
  next.lifts.sort((a, b) => compareText(a.exerciseId, b.exerciseId));
  next.runs.sort((a, b) => a.fastest.distanceM - b.fastest.distanceM);
  return [...lifting.puts, ...running.puts, put('bests', '', next)];
}

/** Series and bests, rebuilt whenever they cannot be trusted. */
export class DerivedRepository {
  constructor(private readonly vault: Vault) {}

  /** Reads again after a rebuild if the read itself came upon damage. */
  read<T>(query: (derived: Derived) => T): T {
    this.rebuildIfStale();
    const result = query(this.stored());
    return this.rebuildIfStale() ? query(this.stored()) : result;
  }

  /** The derived writes that go with an edit of workouts and runs. */
  plan(workouts: CollectionEdit<Workout>, runs: CollectionEdit<Run>): Put[] {
    const monthPuts = [...workouts.puts, ...runs.puts];
    if (monthPuts.length === 0) return [];
    return this.read(derived => {
      const keys = new Set(
        (['workouts', 'runs'] as const).flatMap(type =>
          this.vault.parts(type).map(part => keyOf(type, part))
        )
      );
      for (const { key, value } of monthPuts) {
        if (value) keys.add(key);
        else keys.delete(key);
      }
      return planDerived(derived, workouts, runs, keys.size);
    });
  }

  /** A rebuild is an edit that starts from nothing and saves everything. */
  rebuildIfStale(): boolean {
    const { vault } = this;
    if (!vault.read('stale')) return false;
    const workouts = { saved: readAll(vault, 'workouts'), dropped: [] };
    const runs = { saved: readAll(vault, 'runs'), dropped: [] };
    vault.commitEventually([
      ...DERIVED_TYPES.flatMap(type =>
        vault.parts(type).map(part => put(type, part, undefined))
      ),
      ...planDerived(
        this.derivedFrom(NO_BESTS),
        workouts,
        runs,
        this.monthKeyCount()
      ),
      put('stale', '', undefined)
    ]);
    return true;
  }

  private stored(): Derived {
    const { vault } = this;
    const bests = vault.read('bests') ?? NO_BESTS;
    const lostMonths = bests.monthKeyCount - this.monthKeyCount();
    if (lostMonths !== 0 && !vault.read('stale')) {
      vault.repair(lostMonths > 0 ? 'rolled-back' : 'repaired');
    }
    return this.derivedFrom(bests);
  }

  private derivedFrom(bests: Bests): Derived {
    return {
      bests,
      sessions: new Series(
        this.vault,
        SESSIONS,
        id =>
          bests.lifts.find(({ exerciseId }) => exerciseId === id)?.count ?? 0
      ),
      efforts: new Series(
        this.vault,
        EFFORTS,
        distance =>
          bests.runs.find(
            ({ fastest }) => String(fastest.distanceM) === distance
          )?.count ?? 0
      )
    };
  }

  private monthKeyCount(): number {
    return (
      this.vault.parts('workouts').length + this.vault.parts('runs').length
    );
  }
}
