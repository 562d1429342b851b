import type { Workout } from '@/domain/lifting/workout.types';
import type { Stamp } from '@/domain/time/stamp';
import type {
  CsvSource,
  Session,
  SourceRow,
  TrackSource
} from '../source.types';
import type { Fingerprint } from './fingerprint';
import type { Entry } from './ledger';

/** Where some rows came from. */
export interface Origin {
  /** Tells the files apart, even two with one name. */
  sourceKey: string;
  fileName: string;
  session: Session;
}

export interface Part extends Origin {
  rows: SourceRow[];
}

/** A workout in the log or a new one, and the rows that each file adds to it. */
export interface PendingWorkout {
  stored: Workout | null;
  parts: Part[];
}

/** What the files hold that the log does not. No choice can change it. */
export interface Findings {
  workouts: Entry<PendingWorkout>[];
  rowRuns: (Origin & { row: SourceRow; print: Fingerprint })[];
  tracks: (TrackSource & { print: Fingerprint })[];
  knownWorkouts: Stamp[];
  knownRuns: Stamp[];
  skipped: CsvSource['skipped'] & { future: number };
}
