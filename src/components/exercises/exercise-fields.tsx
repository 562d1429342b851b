import type { ReactNode } from 'react';
import {
  CATEGORY_LABELS,
  KIND_LABELS,
  MUSCLE_LABELS
} from '@/domain/exercises/exercise-labels';
import { MUSCLES, type MuscleId } from '@/domain/exercises/exercise.types';
import { MAX_LENGTH } from '@/domain/limits';
import { ChipsField, Field } from '../forms/field';
import { LimitedTextField } from '../forms/limited-text-field';
import { Chip, ChipGroup } from '../ui/chips';
import { Text } from '../ui/text';
import type { ExerciseForm } from './use-exercise-form';

const MUSCLE_FIELDS = [
  ['primaryMuscles', 'Primary muscles'],
  ['secondaryMuscles', 'Secondary muscles']
] as const;

export function ExerciseFields({ form }: { form: ExerciseForm }): ReactNode {
  const { exercise, change } = form;

  /** A muscle is in one list or the other, never both. */
  function toggle(
    field: (typeof MUSCLE_FIELDS)[number][0],
    muscle: MuscleId
  ): void {
    const without = (muscles: MuscleId[]): MuscleId[] =>
      muscles.filter(each => each !== muscle);
    const lists = {
      primaryMuscles: without(exercise.primaryMuscles),
      secondaryMuscles: without(exercise.secondaryMuscles)
    };
    if (!exercise[field].includes(muscle)) lists[field].push(muscle);
    change(lists);
  }

  return (
    <>
      <LimitedTextField
        label="Name"
        limit={MAX_LENGTH.name}
        value={exercise.name}
        onChange={name => change({ name })}
        error={form.nameError}
        autoCapitalize="words"
      />
      {form.kindLocked ? (
        <Field label="Type" hint="The type is fixed once an exercise has sets.">
          <Text>{KIND_LABELS[exercise.kind]}</Text>
        </Field>
      ) : (
        <ChipsField
          label="Type"
          options={KIND_LABELS}
          value={exercise.kind}
          onChange={kind => change({ kind })}
        />
      )}
      <ChipsField
        label="Category"
        options={CATEGORY_LABELS}
        value={exercise.category}
        onChange={category => change({ category })}
      />
      {MUSCLE_FIELDS.map(([field, label]) => (
        <Field key={field} label={label}>
          <ChipGroup role="group" label={label}>
            {MUSCLES.map(muscle => (
              <Chip
                key={muscle}
                role="checkbox"
                label={MUSCLE_LABELS[muscle]}
                selected={exercise[field].includes(muscle)}
                onPress={() => toggle(field, muscle)}
              />
            ))}
          </ChipGroup>
        </Field>
      ))}
    </>
  );
}
