import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useLog } from '@/components/hooks/use-log';
import type { Exercise } from '@/domain/exercises/exercise.types';
import type { DraftExercise, DraftSet } from '@/domain/lifting/draft.types';
import { VALUE_OF } from '@/domain/lifting/lift-bests';
import { formatSet } from '@/domain/lifting/lift-format';
import { recordSets, repsToBeat } from '@/domain/lifting/live-bests';
import { peaksOf } from '@/domain/lifting/session';
import {
  filledIn,
  placeholdersOf,
  valuesFor,
  type SetValues
} from '@/domain/lifting/set-fields';
import type { RecordRef } from '@/domain/time/stamp';
import { formatEstimate } from '@/domain/units/unit-format';
import type { WeightUnit } from '@/domain/units/units';
import { countOf } from '@/lib/numbers';
import { precedentOf } from '@/state/lifting.queries';
import type { WorkoutEditor } from '@/state/workout-editor';

interface EntryCard {
  exercise: Exercise;
  unit: WeightUnit;
  rows: (SetValues & {
    set: DraftSet;
    number: number;
    previous: string;
    isBest: boolean;
  })[];
  /** What it would take in the next set to beat the best estimate. */
  hint: string | null;
}

export function useEntryCard(
  editor: WorkoutEditor,
  workout: RecordRef,
  entry: DraftExercise
): EntryCard {
  const log = useLog();
  const { exerciseId, sets } = entry;
  const appearances = useStore(
    editor.store,
    useShallow(
      ({ draft }) =>
        draft?.exercises.filter(other => other.exerciseId === exerciseId) ?? []
    )
  );
  const occurrence = appearances.findIndex(({ id }) => id === entry.id);
  const { previous, bests } = useMemo(
    () => precedentOf(log, workout, exerciseId, occurrence),
    [exerciseId, log, occurrence, workout]
  );

  const exercise = log.exercises.get(exerciseId);
  const unit = log.settings().weightUnit;
  const allSets = appearances.flatMap(appearance => appearance.sets);
  const records = recordSets(allSets, exercise.kind, bests);
  const rows = placeholdersOf(sets, previous).map((placeholders, i) => ({
    ...valuesFor(exercise.kind, placeholders),
    set: sets[i],
    number: i + 1,
    previous: previous[i]
      ? formatSet(previous[i], exercise.kind, unit, true)
      : '—',
    isBest: records.has(sets[i])
  }));

  const next = rows.find(({ set }) => !set.done);
  const weightKg =
    next && !next.set.refused && filledIn(next.set, next).weightKg;
  const goal =
    weightKg && bests.e1rm
      ? repsToBeat(
          Math.max(bests.e1rm.value, VALUE_OF.e1rm(peaksOf(allSets))),
          weightKg
        )
      : null;
  const hint =
    goal &&
    `${countOf(goal.reps, 'rep')} beats your best (${formatEstimate(goal.estimateKg, unit)})`;
  return { exercise, unit, rows, hint: hint && `Set ${next?.number}: ${hint}` };
}
