import type { KeyValueStore, StoreProvider } from '@/services/key-value-store';

export function createLocalStores(namespace: string): StoreProvider {
  function open(name: string): KeyValueStore {
    const prefix = `${namespace}/${name}/`;
    return {
      get: key => localStorage.getItem(prefix + key) ?? undefined,
      set: (key, value) => localStorage.setItem(prefix + key, value),
      delete: key => localStorage.removeItem(prefix + key),
      keys: () =>
        Object.keys(localStorage)
          .filter(key => key.startsWith(prefix))
          .map(key => key.slice(prefix.length))
    };
  }

  function clear(name: string): void {
    const store = open(name);
    for (const key of store.keys()) store.delete(key);
  }

  return { open, clear, destroy: clear };
}
