import type { StoreApi } from 'zustand/vanilla';
import type { WorkoutDraft } from '@/domain/lifting/draft.types';
import type { LiveRun } from '@/domain/running/live-run';
import type { TrackingMode } from '@/services/location-source';
import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';
import type { Log } from '@/storage/log';

/** The log as screens see it. They change it only through actions. */
export type LogView = Omit<Log, 'change' | 'dismissNotices' | 'live'>;

export interface Toast {
  id: string;
  message: string;
  failure?: boolean;
  /** Returns whether it worked. If not, the toast stays. */
  action?: { label: string; run: () => boolean };
}

export interface RecorderState {
  run: LiveRun | null;
  /** How fixes are being delivered, or null if this launch has not asked. */
  tracking: TrackingMode | null;
  /** When the latest batch arrived, and whether it was accurate enough. */
  signal: { at: number; usable: boolean } | null;
}

/** The running app, without React. Every action takes it first. */
export interface App {
  services: Services;
  database: Database;
  readonly log: Log;
  /** Its `log` is a new object after every change, so that it can key a memo. */
  logStore: StoreApi<{ log: LogView }>;
  draftStore: StoreApi<{ draft: WorkoutDraft | null }>;
  recorderStore: StoreApi<RecorderState>;
  toastStore: StoreApi<{ toasts: Toast[] }>;
}
