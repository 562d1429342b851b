import type { Fix } from '@/domain/running/run.types';

/** Only `granted` gives fixes that are good enough to record. */
export type LocationAccess = 'granted' | 'denied' | 'approximate' | 'off';

export type TrackingMode = 'background' | 'foreground';

/** A fix as the system reports it: unrounded, and perhaps without accuracy. */
export interface RawFix extends Omit<Fix, 'accuracyM'> {
  accuracyM: number | null;
}

export interface LocationSource {
  /** Asks for foreground permission where it is not settled yet. */
  requestAccess(): Promise<LocationAccess>;
  hasBackgroundAccess(): Promise<boolean>;
  /** May leave the app for the system's settings, so explain it first. */
  requestBackgroundAccess(): Promise<boolean>;
  /** Starts delivering fixes. Calling it again replaces the mode. */
  start(mode: TrackingMode): Promise<void>;
  /** Stops all updates, also those that an earlier launch left running. */
  stop(): Promise<void>;
  /** Batches may be late, repeated or out of order. Returns the unsubscribe. */
  onFixes(listener: (fixes: RawFix[]) => void): () => void;
  openSettings(): Promise<void>;
}
