import type { Session } from '@/domain/lifting/session';
import type { Workout } from '@/domain/lifting/workout.types';
import type { Effort } from '@/domain/running/efforts';
import type { Run, StandardDistance } from '@/domain/running/run.types';
import { readAll, type CollectionEdit } from './collections';
import {
  NOTHING_DERIVED,
  planDerived,
  type DerivedState
} from './derived-plan';
import { keyOf, put, type Put, type Stored } from './keys';
import type { Vault } from './vault';

const MONTHLY = ['workouts', 'runs'] as const;
const SERIES = ['sessions', 'efforts'] as const;

/** Series and bests, rebuilt whenever they cannot be trusted. */
export class DerivedRepository {
  constructor(private readonly vault: Vault) {}

  bests(): Stored['bests'] {
    return this.fresh(state => state.bests);
  }

  sessions(exerciseId: string): Session[] {
    return this.fresh(state => state.sessions(exerciseId));
  }

  efforts(distanceM: StandardDistance): Effort[] {
    return this.fresh(state => state.efforts(String(distanceM)));
  }

  /** The derived writes that go with an edit of workouts and runs. */
  plan(workouts: CollectionEdit<Workout>, runs: CollectionEdit<Run>): Put[] {
    const monthPuts = [...workouts.puts, ...runs.puts];
    if (monthPuts.length === 0) return [];
    return this.fresh(state => {
      const keys = new Set(
        MONTHLY.flatMap(type =>
          this.vault.parts(type).map(part => keyOf(type, part))
        )
      );
      for (const { key, value } of monthPuts) {
        if (value) keys.add(key);
        else keys.delete(key);
      }
      return planDerived(state, workouts, runs, keys.size);
    });
  }

  rebuildIfStale(): boolean {
    const { vault } = this;
    if (!vault.read('stale')) return false;
    const workouts = { saved: readAll(vault, 'workouts'), dropped: [] };
    const runs = { saved: readAll(vault, 'runs'), dropped: [] };
    vault.commitEventually([
      ...SERIES.flatMap(type =>
        vault.parts(type).map(part => put(type, part, undefined))
      ),
      ...planDerived(NOTHING_DERIVED, workouts, runs, this.monthKeyCount()),
      put('stale', '', undefined)
    ]);
    return true;
  }

  /** Reads again after a rebuild if the read itself came upon damage. */
  private fresh<T>(read: (state: DerivedState) => T): T {
    this.rebuildIfStale();
    const result = read(this.checkedState());
    return this.rebuildIfStale() ? read(this.checkedState()) : result;
  }

  private checkedState(): DerivedState {
    const { vault } = this;
    const bests = vault.read('bests') ?? NOTHING_DERIVED.bests;
    const lostMonths = bests.monthKeyCount - this.monthKeyCount();
    if (lostMonths !== 0 && !vault.read('stale')) {
      vault.repair(lostMonths > 0 ? 'rolled-back' : 'repaired');
    }
    const counted = <T>(series: T[] = [], count = 0): T[] => {
      if (series.length !== count && !vault.read('stale'))
        vault.repair('repaired');
      return series;
    };
    return {
      bests,
      sessions: id =>
        counted(
          vault.read('sessions', id),
          bests.lifts.find(({ exerciseId }) => exerciseId === id)?.sessionCount
        ),
      efforts: distance =>
        counted(
          vault.read('efforts', distance),
          bests.runs.find(
            ({ fastest }) => String(fastest.distanceM) === distance
          )?.effortCount
        )
    };
  }

  private monthKeyCount(): number {
    return (
      this.vault.parts('workouts').length + this.vault.parts('runs').length
    );
  }
}
