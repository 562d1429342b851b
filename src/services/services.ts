import type { Clock } from './clock';
import type { Files } from './files';
import type { StoreProvider } from './key-value-store';
import type { LocationSource } from './location-source';

export interface Haptics {
  light(): void;
  success(): void;
}

/** Everything the app needs from outside. An entry point hands it in. */
export interface Services {
  stores: StoreProvider;
  clock: Clock;
  /** A new UUID. */
  newId: () => string;
  location: LocationSource;
  files: Files;
  haptics: Haptics;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
}
