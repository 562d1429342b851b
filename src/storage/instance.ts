import type { KeyValueStore } from '@/services/key-value-store';
import { currentVersion } from './migrations';

export const VERSION_KEY = 'schema-version';
export const REVISION_KEY = 'revision';
export const COUNT_KEY = 'key-count';
export const JOURNAL_KEY = 'journal';
export const BOOKKEEPING_KEYS = [
  VERSION_KEY,
  REVISION_KEY,
  COUNT_KEY,
  JOURNAL_KEY
];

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

export function isNewer(store: KeyValueStore): boolean {
  return (readCount(store, VERSION_KEY) ?? 0) > currentVersion();
}

export function refuseNewer(store: KeyValueStore): KeyValueStore {
  if (isNewer(store)) {
    throw new NewerDataError('The log is from a newer version of the app.');
  }
  return store;
}

export function stampVersion(store: KeyValueStore): void {
  if (readCount(store, VERSION_KEY) && !isNewer(store)) return;
  store.set(VERSION_KEY, String(currentVersion()));
}

/** For housekeeping that loses nothing if it fails, and is done again later. */
export function ifPossible(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}
