import { MAX_LENGTH } from '@/domain/limits';
import type { ImportContext } from '../source.types';
import { shorten } from '@/lib/plain-text';
import type { Omissions } from './omissions';
import type { ImportChoices } from './plan.types';
import type { Questions } from './questions';

/** What the steps of one plan read, and where they report. */
export interface Planning extends ImportContext {
  choices: ImportChoices;
  questions: Questions;
  omissions: Omissions;
}

/** Each distinct piece on a line of its own, within the length of a note. */
export function joinNotes(pieces: string[], { omissions }: Planning): string {
  const notes = [...new Set(pieces)].filter(Boolean).join('\n');
  if (notes.length > MAX_LENGTH.notes) omissions.count('longNotes');
  return shorten(notes, MAX_LENGTH.notes);
}
