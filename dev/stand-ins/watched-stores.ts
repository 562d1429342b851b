import type { StoreProvider } from '@/services/key-value-store';

interface Access {
  instance: string;
  key?: string;
  text?: string;
}

interface Watchers {
  /** Fails the write by throwing. */
  beforeWrite: (access: Access) => void;
  afterRead?: (access: Access) => void;
}

export function watchStores(
  stores: StoreProvider,
  { beforeWrite, afterRead }: Watchers
): StoreProvider {
  return {
    open(instance) {
      const store = stores.open(instance);
      return {
        keys: () => store.keys(),
        get(key) {
          const text = store.get(key);
          afterRead?.({ instance, key, text });
          return text;
        },
        set(key, text) {
          beforeWrite({ instance, key, text });
          store.set(key, text);
        },
        delete(key) {
          beforeWrite({ instance, key });
          store.delete(key);
        }
      };
    },
    clear(instance) {
      beforeWrite({ instance });
      stores.clear(instance);
    },
    destroy(instance) {
      beforeWrite({ instance });
      stores.destroy(instance);
    }
  };
}
