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
import type { Area } from './keys';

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
    const number =
      Math.max(...pointers.map(pointer => pointer ?? 0)) ||
      this.oldestWithData(listed);
    this.highest = Math.max(number, ...listed.map(each => each.generation));

    this.current = new Generation(provider, this.store, number);
    this.current.forReading('records');
    this.current.forReading('live');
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
    return new Generation(this.provider, this.store, ++this.highest);
  }

  /** Makes a generation the log in one write, or throws and changes nothing. */
  switchTo(generation: Generation): void {
    const retired = this.current;
    point(this.store, generation.number);
    this.current = generation;
    ifPossible(() => point(this.copy, generation.number));
    this.clear(retired);
  }

  /** Empties a generation. The next launch removes its files. */
  clear({ number }: Generation): void {
    for (const { name, generation } of listInstances(this.store)) {
      if (generation === number) ifPossible(() => this.provider.clear(name));
    }
  }

  areasOf({ number }: Generation): Area[] {
    return listInstances(this.store)
      .filter(({ generation }) => generation === number)
      .map(({ area }) => area);
  }

  /** Older generations are empty, and newer ones were never switched to. */
  private oldestWithData(listed: ListedInstance[]): number {
    const filled = listed
      .filter(({ name }) => this.provider.open(name).keys().length > 0)
      .map(({ generation }) => generation);
    return filled.length > 0 ? Math.min(...filled) : 1;
  }
}

function point(store: KeyValueStore, generation: number): void {
  stampVersion(store);
  if (readCount(store, POINTER_KEY) === generation) return;
  store.set(POINTER_KEY, String(generation));
}
