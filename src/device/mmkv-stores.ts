import {
  createMMKV,
  deleteMMKV,
  existsMMKV,
  type MMKV
} from 'react-native-mmkv';

import type { KeyValueStore, StoreProvider } from '@/services/key-value-store';

function asStore(mmkv: MMKV): KeyValueStore {
  return {
    get: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    delete(key) {
      // `remove` answers false for a missing key and for a failed write alike.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV could not remove "${key}".`);
      }
    },
    keys: () => mmkv.getAllKeys()
  };
}

export function createMmkvStores(): StoreProvider {
  const opened = new Map<string, MMKV>();

  function instance(id: string): MMKV {
    // By default, one damaged byte makes MMKV discard the whole instance.
    const mmkv =
      opened.get(id) ??
      createMMKV({ id, recoveryStrategy: 'recover-on-error' });
    opened.set(id, mmkv);
    return mmkv;
  }

  return {
    open: name => asStore(instance(name)),
    clear: name => instance(name).clearAll(),
    destroy(name) {
      // An open store would be left pointing at freed native memory.
      if (opened.has(name)) {
        throw new Error(`"${name}" is open, so it cannot be destroyed.`);
      }
      if (!deleteMMKV(name) && existsMMKV(name)) {
        throw new Error(`MMKV could not destroy "${name}".`);
      }
    }
  };
}
