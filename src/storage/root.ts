import type { KeyValueStore, StoreProvider } from '@/services/key-value-store';
import {
  Generation,
  listInstances,
  unlistInstance,
  type ListedInstance
} from './generation';
import {
  ifPossible,
  readCount,
  refuseNewer,
  stampVersion,
  VERSION_KEY
} from './instance';

const POINTER_KEY = 'generation';

/**
 * Knows which generation is the log. The pointer is kept in two instances and
 * only ever goes up, so that the higher one is right if either is damaged.
 */
export class Root {
  current: Generation;
  private readonly store: KeyValueStore;
  private readonly copy: KeyValueStore;
  private highest: number;

  /** Throws `NewerDataError` before it writes anything. */
  constructor(private readonly provider: StoreProvider) {
    this.store = refuseNewer(provider.open('root'));
    this.copy = refuseNewer(provider.open('root-copy'));
    const stores = [this.store, this.copy];
    const pointers = stores.map(store => readCount(store, POINTER_KEY));
    const versions = stores.map(store => readCount(store, VERSION_KEY));
    const listed = listInstances(this.store);
    const pointed = Math.max(...pointers.map(pointer => pointer ?? 1));
    const number = pointers.every(Boolean)
      ? pointed
      : this.firstWithData(listed, pointed);
    this.highest = Math.max(number, ...listed.map(each => each.generation));

    this.current = new Generation(provider, this.store, number);
    refuseNewer(this.current.forReading('records'));
    refuseNewer(this.current.forReading('live'));
    if ([...pointers, ...versions].includes(null)) {
      this.current.faults.push({ area: 'records', notice: 'repaired' });
    }
    ifPossible(() => {
      for (const store of stores) point(store, number);
      for (const { name, generation } of listed) {
        if (generation === number) continue;
        provider.destroy(name);
        unlistInstance(this.store, name);
      }
    });
  }

  /** An empty generation. It is not the log until `switchTo`. */
  next(): Generation {
    const generation = new Generation(
      this.provider,
      this.store,
      ++this.highest
    );
    // A damaged root may have forgotten a restore that was cut short.
    generation.clear();
    return generation;
  }

  /** Makes a generation the log in one write, or throws and changes nothing. */
  switchTo(generation: Generation): void {
    this.current.listAll();
    point(this.store, generation.number);
    this.current = generation;
    ifPossible(() => point(this.copy, generation.number));
  }

  /** Older generations are empty, and newer ones were never switched to. */
  private firstWithData(listed: ListedInstance[], from: number): number {
    const filled = listed
      .filter(
        ({ name, generation }) =>
          generation >= from && this.provider.open(name).keys().length > 0
      )
      .map(({ generation }) => generation);
    return filled.length > 0 ? Math.min(...filled) : from;
  }
}

function point(store: KeyValueStore, generation: number): void {
  stampVersion(store);
  if (readCount(store, POINTER_KEY) === generation) return;
  store.set(POINTER_KEY, String(generation));
}
