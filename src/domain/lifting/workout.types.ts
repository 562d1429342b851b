import type { RecordRef } from '../time/stamp';

export interface LiftSet {
  /** On a bodyweight exercise, the added load. */
  weightKg: number | null;
  reps: number | null;
  durationSec: number | null;
  done: boolean;
}

export interface WorkoutExercise {
  exerciseId: string;
  sets: LiftSet[];
}

/** A completed workout. Exercises and sets are in the order they were done. */
export interface Workout extends RecordRef {
  endedAt: number;
  templateId: string | null;
  /** As it was then, so that changing a template does not rewrite history. */
  templateName: string | null;
  notes: string;
  exercises: WorkoutExercise[];
  /** Identifies the rows of another app's file that it came from. */
  fingerprint: string | null;
}
