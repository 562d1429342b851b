import type { RecordRef } from '../time/stamp';
import type { LiftSet } from './workout.types';

export type SetField = 'weightKg' | 'reps' | 'durationSec';

export interface DraftSet extends LiftSet {
  id: string;
  /** Typed text that is no valid value, kept until the user corrects it. */
  refused?: Partial<Record<SetField, string>>;
}

export interface DraftExercise {
  id: string;
  exerciseId: string;
  sets: DraftSet[];
}

/** A workout in the editor. */
export interface WorkoutDraft extends RecordRef {
  templateId: string | null;
  templateName: string | null;
  notes: string;
  lastTickAt: number | null;
  exercises: DraftExercise[];
}
