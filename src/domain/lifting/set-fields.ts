import type { ExerciseKind } from '../exercises/exercise.types';
import { RANGES } from '../limits';
import { durationText, readDuration } from '../units/duration-input';
import {
  loadRule,
  numberText,
  readNumber,
  REPS_RULE,
  type Entered
} from '../units/number-input';
import type { WeightUnit } from '../units/units';
import type { DraftSet, SetField } from './draft.types';

export type SetValues = Record<SetField, number | null>;

export const NO_VALUES: SetValues = {
  weightKg: null,
  reps: null,
  durationSec: null
};

export function fieldsOf(kind: ExerciseKind): SetField[] {
  return kind === 'time' ? ['durationSec'] : ['weightKg', 'reps'];
}

/** Only the values that a type of exercise has fields for. */
export function valuesFor(kind: ExerciseKind, set: SetValues): SetValues {
  const values = { ...NO_VALUES };
  for (const field of fieldsOf(kind)) values[field] = set[field];
  return values;
}

export function valueText(
  field: SetField,
  value: number | null,
  unit: WeightUnit
): string {
  if (field === 'durationSec') return durationText(value);
  return numberText(value, field === 'reps' ? REPS_RULE : loadRule(unit));
}

export function readField(
  field: SetField,
  text: string,
  unit: WeightUnit
): Entered {
  if (field === 'durationSec') return readDuration(text, RANGES.setSeconds);
  return readNumber(text, field === 'reps' ? REPS_RULE : loadRule(unit));
}

/** Changes one field only, so the others keep their stored values. */
export function withTyped(
  set: DraftSet,
  field: SetField,
  text: string,
  unit: WeightUnit
): DraftSet {
  const { value = null, error } = readField(field, text, unit);
  const { refused: before, ...rest } = set;
  const refused = { ...before, [field]: text };
  if (!error) delete refused[field];
  return {
    ...rest,
    [field]: value,
    ...(Object.keys(refused).length > 0 && { refused })
  };
}

interface SetProblem {
  field: SetField;
  message: string;
}

/** Why a row cannot be saved as it is. */
export function problemOf(
  set: DraftSet,
  kind: ExerciseKind,
  unit: WeightUnit
): SetProblem | null {
  for (const field of fieldsOf(kind)) {
    const text = set.refused?.[field];
    if (text === undefined) continue;
    // Text refused as kilograms may be a fine number of pounds by now.
    return {
      field,
      message: readField(field, text, unit).error ?? 'Enter this again'
    };
  }
  if (!set.done || set.reps !== null || set.durationSec !== null) return null;
  return kind === 'time'
    ? { field: 'durationSec', message: 'Enter the time' }
    : { field: 'reps', message: 'Enter the reps' };
}

/** A row's own values, with the placeholders where it has none. */
export function filledIn(set: SetValues, placeholders: SetValues): SetValues {
  return {
    weightKg: set.weightKg ?? placeholders.weightKg,
    reps: set.reps ?? placeholders.reps,
    durationSec: set.durationSec ?? placeholders.durationSec
  };
}

/** For each row, last time's set in that position, or else the row above. */
export function placeholdersOf(
  sets: readonly SetValues[],
  previous: readonly SetValues[]
): SetValues[] {
  const placeholders: SetValues[] = [];
  for (let i = 0; i < sets.length; i++) {
    placeholders.push(
      previous[i] ??
        (i === 0 ? NO_VALUES : filledIn(sets[i - 1], placeholders[i - 1]))
    );
  }
  return placeholders;
}
