import type { LocationObject } from 'expo-location';

import type { RawFix } from '@/services/location-source';

type Listener = (fixes: RawFix[]) => void;

// Module state, because the task is defined before any service exists.
const listeners = new Set<Listener>();
const unheard: RawFix[] = [];

function flush(): void {
  if (listeners.size === 0 || unheard.length === 0) return;
  const fixes = unheard.splice(0);
  for (const listener of listeners) listener(fixes);
}

/** Passes a batch on, or holds it until somebody listens. */
export function publishLocations(locations: readonly LocationObject[]): void {
  for (const { timestamp, coords } of locations) {
    unheard.push({
      t: timestamp,
      lat: coords.latitude,
      lon: coords.longitude,
      // Android gives 0 for a fix whose accuracy it does not know.
      accuracyM: coords.accuracy || null
    });
  }
  flush();
}

export function onFixes(listener: Listener): () => void {
  listeners.add(listener);
  flush();
  return () => {
    listeners.delete(listener);
  };
}
