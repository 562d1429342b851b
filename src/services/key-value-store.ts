/** One instance of synchronous storage. `set` and `delete` throw on failure. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): string[];
}

/** The named instances that together hold the log. */
export interface StoreProvider {
  /** Opens an instance, creating it empty if there is none of that name. */
  open(name: string): KeyValueStore;
  /** Empties an instance that may be open. */
  clear(name: string): void;
  /** Removes the files of an instance that this launch has not opened. */
  destroy(name: string): void;
}
