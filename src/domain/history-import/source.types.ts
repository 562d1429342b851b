import type { PackedRoute, Run } from '../running/run.types';
import type { OffsetAt, Stamp } from '../time/stamp';
import type { DistanceUnit, WeightUnit } from '../units/units';

export type LiftingApp = 'Strong' | 'Hevy' | 'FitNotes';

/** What reading and planning need from outside. */
export interface ImportContext {
  now: number;
  offsetAt: OffsetAt;
  newId: () => string;
}

/** A set or a piece of cardio as the file has it. A blank amount is 0. */
export interface SourceRow {
  exercise: string;
  /** The `textKey` of the exercise. */
  exerciseKey: string;
  /** The other app's group for the exercise, or empty. */
  group: string;
  weight: number;
  /** Null where the file does not say. */
  weightUnit: WeightUnit | null;
  reps: number;
  distance: number;
  /** Null where the file does not say, and on anything but running. */
  distanceUnit: DistanceUnit | null;
  seconds: number;
  note: string;
  hasRpe: boolean;
  hasTag: boolean;
  inSuperset: boolean;
}

/** The rows that the other app counts as one workout. */
export interface Session extends Stamp {
  /** The start as the file writes it, in minutes from 1970 in no time zone. */
  wallMinute: number;
  /** 0 where the file gives none, and null where it cannot be read. */
  lengthSec: number | null;
  title: string;
  /** Notes on the whole workout, and those on rows that are not sets. */
  notes: Set<string>;
  sets: SourceRow[];
  runs: SourceRow[];
}

export interface CsvSource {
  app: LiftingApp;
  fileName: string;
  /** Oldest first. */
  sessions: Session[];
  /** How many rows were neither a set nor a run. */
  skipped: { nameless: number; blank: number; rest: number };
}

/** One GPX track, already measured. */
export interface TrackSource {
  app: 'GPX';
  fileName: string;
  run: Run;
  route: PackedRoute;
  unusablePoints: number;
}

export type Source = CsvSource | TrackSource;

/** What some files hold. */
export interface Reading {
  sources: Source[];
  /** `what` names a file, or one track of it. */
  refusals: { what: string; why: string }[];
}
