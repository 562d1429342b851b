import type { RecordRef } from '../time/stamp';
import type { Pause, RunType } from './run.types';

/** The run being recorded, apart from its fixes. */
export interface Recording extends RecordRef {
  /** The pauses that have ended. */
  pauses: Pause[];
  /** When the current pause began, or null while the clock runs. */
  pausedAt: number | null;
  /** The last sign of life before a long silence, until the user says if that counts. */
  silentSince: number | null;
  leftOutOfBests: boolean;
  type: RunType;
  notes: string;
}
