import type { KeyValueStore } from '@/services/key-value-store';
import { currentVersion } from './migrations';

export const VERSION_KEY = 'schema-version';

/** A later release wrote the data. Nothing of it may be read or changed. */
export class NewerDataError extends Error {}

/** A stored count: undefined if the key is absent, and null if damaged. */
export function readCount(
  store: KeyValueStore,
  key: string
): number | null | undefined {
  const text = store.get(key);
  if (text === undefined) return undefined;
  return /^\d{1,15}$/.test(text) ? Number(text) : null;
}

export function refuseNewer(store: KeyValueStore): KeyValueStore {
  if ((readCount(store, VERSION_KEY) ?? 0) > currentVersion()) {
    throw new NewerDataError('The log is from a newer version of the app.');
  }
  return store;
}

export function stampVersion(store: KeyValueStore): void {
  if (readCount(store, VERSION_KEY)) return;
  store.set(VERSION_KEY, String(currentVersion()));
}

/** For housekeeping that loses nothing if it fails, and is done again later. */
export function ifPossible(write: () => void): void {
  try {
    write();
  } catch {
    // The next write or launch takes it up again.
  }
}
