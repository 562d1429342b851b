import type { RecordRef } from '../time/stamp';

export const RUN_TYPES = ['easy', 'tempo', 'intervals', 'race'] as const;
export type RunType = (typeof RUN_TYPES)[number];

export const STANDARD_DISTANCES = [1000, 5000, 10000, 21097.5, 42195] as const;
export type StandardDistance = (typeof STANDARD_DISTANCES)[number];

/** One GPS position. `t` is in milliseconds since the epoch. */
export interface Fix {
  t: number;
  lat: number;
  lon: number;
  accuracyM: number;
}

export interface Pause {
  from: number;
  to: number;
}

/** The kept fixes of a finished run, as `packFixes` writes them. */
export interface PackedRoute {
  points: string;
  pauses: Pause[];
}

/** The fastest stretch of a route over one standard distance. */
export interface Stretch {
  distanceM: StandardDistance;
  seconds: number;
  /** How far into the run the stretch begins. */
  startM: number;
  spansPauses: boolean;
}

/** What GPS measured. It stays as it is when the user corrects the run. */
export interface Measured {
  distanceM: number;
  durationSec: number;
  endedAt: number;
  stretches: Stretch[];
}

/** A completed run. */
export interface Run extends RecordRef {
  durationSec: number;
  distanceM: number;
  type: RunType;
  treadmill: boolean;
  notes: string;
  leftOutOfBests: boolean;
  /** Null on a manual run. A GPS run also has a route, perhaps an empty one. */
  measured: Measured | null;
  /** Identifies the part of another app's file that it came from. */
  fingerprint: string | null;
}
