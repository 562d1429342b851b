import type { Notice } from '@/domain/notices';
import type { KeyValueStore, StoreProvider } from '@/services/key-value-store';
import {
  ifPossible,
  readCount,
  refuseNewer,
  stampVersion,
  VERSION_KEY
} from './instance';
import type { Area } from './keys';

export const REVISION_KEY = 'revision';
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
  area: Area;
}

/** Every instance that has been written to, of any generation. */
export function listInstances(root: KeyValueStore): ListedInstance[] {
  return root.keys().flatMap(key => {
    const match = /^revision:(g(\d+)-(live|records|routes-\d+))$/.exec(key);
    return match
      ? { name: match[1], generation: Number(match[2]), area: match[3] as Area }
      : [];
  });
}

export function unlistInstance(root: KeyValueStore, name: string): void {
  root.delete(LISTED + name);
}

/**
 * The instances that hold one log, opened as they are needed. Each carries a
 * revision number that the root repeats, which shows when MMKV has silently
 * rolled a damaged instance back.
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

  /** From here on, a rollback to any earlier state of the area is noticed. */
  checkpoint(area: Area): void {
    ifPossible(() => {
      const store = this.forWriting(area);
      const revision = String(++this.open(area).revision);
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
    const store = refuseNewer(this.provider.open(this.nameOf(area)));
    const own = readCount(store, REVISION_KEY);
    const listed = readCount(this.root, LISTED + this.nameOf(area));
    const counts = [own, listed, readCount(store, VERSION_KEY)];
    if (counts.includes(null)) {
      this.faults.push({ area, notice: 'repaired' });
    } else if ((own ?? 0) < (listed ?? 0)) {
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
