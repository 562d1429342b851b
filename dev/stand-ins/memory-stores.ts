import type { StoreProvider } from '@/services/key-value-store';

export type Instances = Map<string, Map<string, string>>;

export function createMemoryStores(
  instances: Instances = new Map()
): StoreProvider {
  return {
    open(name) {
      const values = instances.get(name) ?? new Map<string, string>();
      instances.set(name, values);
      return {
        get: key => values.get(key),
        set: (key, value) => void values.set(key, value),
        delete: key => void values.delete(key),
        keys: () => [...values.keys()]
      };
    },
    clear: name => instances.get(name)?.clear(),
    destroy: name => void instances.delete(name)
  };
}

export function copyInstances(instances: Instances): Instances {
  return new Map(
    [...instances].map(([name, values]) => [name, new Map(values)])
  );
}
