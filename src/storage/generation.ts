import type { Notice } from '@/domain/notices';
import type { KeyValueStore, StoreProvider } from '@/services/key-value-store';
import {
  COUNT_KEY,
  ifPossible,
  isNewer,
  readCount,
  REVISION_KEY,
  stampVersion,
  VERSION_KEY
} from './instance';
import type { Area } from './keys';

const LISTED = `${REVISION_KEY}:`;

interface OpenInstance {
  store: KeyValueStore;
  revision: number;
  /** Whether it has its version and revision, and the root lists it. */
  prepared: boolean;
}

export interface ListedInstance {
  name: string;
  generation: number;
}

/** Every instance that has been written to, of any generation. */
export function listInstances(root: KeyValueStore): ListedInstance[] {
  return root.keys().flatMap(key => {
    const match = /^revision:(g(\d+)-(?:live|records|routes-\d+))$/.exec(key);
    return match ? { name: match[1], generation: Number(match[2]) } : [];
  });
}

export function unlistInstance(root: KeyValueStore, name: string): void {
  root.delete(LISTED + name);
}

/**
 * The instances that hold one log, opened as they are needed. MMKV can lose
 * part of a damaged one without a word, so each carries a revision number that
 * the root repeats, and the number of keys that it has at the least.
 */
export class Generation {
  /** What was wrong with instances as they were opened, until it is taken. */
  readonly faults: { area: Area; notice: Notice }[] = [];
  private readonly opened = new Map<Area, OpenInstance>();

  constructor(
    private readonly provider: StoreProvider,
    private readonly root: KeyValueStore,
    readonly number: number
  ) {}

  /** Found from the records, because a damaged root may have forgotten some. */
  areas(): Area[] {
    const years = this.forReading('records')
      .keys()
      .flatMap(key => /^runs:(\d+)/.exec(key)?.[1] ?? []);
    const listed = listInstances(this.root).flatMap(({ name, generation }) =>
      generation === this.number ? (/routes-(\d+)/.exec(name)?.[1] ?? []) : []
    );
    return [
      'live',
      'records',
      ...[...new Set([...years, ...listed])].map(
        (year): Area => `routes-${year}`
      )
    ];
  }

  /** Has the root list every instance, so that a later launch can remove them. */
  listAll(): void {
    for (const area of this.areas()) this.forWriting(area);
  }

  /** Empties every instance. */
  clear(): void {
    for (const area of this.areas()) this.provider.clear(this.nameOf(area));
    this.opened.clear();
    this.faults.length = 0;
  }

  forReading(area: Area): KeyValueStore {
    return this.open(area).store;
  }

  forWriting(area: Area): KeyValueStore {
    const instance = this.open(area);
    if (!instance.prepared) {
      // Listed first, so that no instance can exist that a wipe would miss.
      this.root.set(LISTED + this.nameOf(area), String(instance.revision));
      stampVersion(instance.store);
      instance.store.set(REVISION_KEY, String(instance.revision));
      instance.prepared = true;
    }
    return instance.store;
  }

  /** Lowers the count of keys first, so that it is never more than there are. */
  remove(area: Area, key: string): void {
    const store = this.forWriting(area);
    const count = readCount(store, COUNT_KEY);
    if (count) store.set(COUNT_KEY, String(count - 1));
    store.delete(key);
  }

  /** From here on, the loss of anything that the area holds now is noticed. */
  checkpoint(area: Area): void {
    ifPossible(() => {
      const store = this.forWriting(area);
      const revision = String(++this.open(area).revision);
      store.set(COUNT_KEY, String(new Set([...store.keys(), COUNT_KEY]).size));
      store.set(REVISION_KEY, revision);
      this.root.set(LISTED + this.nameOf(area), revision);
    });
  }

  private nameOf(area: Area): string {
    return `g${this.number}-${area}`;
  }

  private open(area: Area): OpenInstance {
    const known = this.opened.get(area);
    if (known) return known;
    const store = this.provider.open(this.nameOf(area));
    const own = readCount(store, REVISION_KEY);
    const listed = readCount(this.root, LISTED + this.nameOf(area));
    const keyCount = readCount(store, COUNT_KEY);
    // A log that really is newer is refused before anything looks at faults.
    const counts = [
      own,
      listed,
      isNewer(store) ? null : readCount(store, VERSION_KEY)
    ];
    if (counts.includes(null) || keyCount === null) {
      this.faults.push({ area, notice: 'repaired' });
    } else if (
      (own ?? 0) < (listed ?? 0) ||
      store.keys().length < (keyCount ?? 0)
    ) {
      this.faults.push({ area, notice: 'rolled-back' });
    }
    const instance = {
      store,
      revision: Math.max(own ?? 0, listed ?? 0),
      prepared: counts.every(count => typeof count === 'number')
    };
    this.opened.set(area, instance);
    return instance;
  }
}
