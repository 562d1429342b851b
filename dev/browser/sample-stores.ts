import { todayOf, type Clock } from '@/services/clock';
import type { StoreProvider } from '@/services/key-value-store';
import { fillWithSample } from '../sample/sample-log';
import {
  copyInstances,
  createMemoryStores,
  type Instances
} from '../stand-ins/memory-stores';
import { createLocalStores } from './local-stores';
import type { Options } from './options';

/** Made once a day and then cached, because ten years take a while to make. */
async function timingSample(
  sample: 'month' | 'decade',
  clock: Clock
): Promise<Instances> {
  const key = `/${todayOf(clock)}`;
  const cached = await caches.match(key, { cacheName: sample });
  if (cached) return copyInstances(await cached.json());

  const instances: Instances = new Map();
  await fillWithSample(createMemoryStores(instances), clock, sample);
  await caches.delete(sample);
  const cache = await caches.open(sample);
  await cache.put(
    key,
    Response.json([...instances].map(([name, values]) => [name, [...values]]))
  );
  return instances;
}

/**
 * A sample never touches the log that the browser has without one. The two
 * timing samples live in memory, since localStorage holds only about 5 MB.
 */
export async function openBrowserStores(
  { sample }: Options,
  clock: Clock
): Promise<StoreProvider> {
  if (!sample) return createLocalStores('log');
  if (sample !== 'hybrid')
    return createMemoryStores(await timingSample(sample, clock));
  const stores = createLocalStores(sample);
  await fillWithSample(stores, clock, sample);
  return stores;
}
