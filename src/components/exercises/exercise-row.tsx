import type { ReactNode } from 'react';
import {
  CATEGORY_LABELS,
  listMuscles
} from '@/domain/exercises/exercise-labels';
import type { Exercise } from '@/domain/exercises/exercise.types';
import { ListRow, type ListRowProps } from '../ui/list-row';

export function ExerciseRow({
  exercise,
  ...row
}: { exercise: Exercise } & Partial<ListRowProps>): ReactNode {
  const works =
    listMuscles(exercise.primaryMuscles) || CATEGORY_LABELS[exercise.category];
  return (
    <ListRow
      title={exercise.name}
      detail={exercise.builtIn ? works : `Custom · ${works}`}
      {...row}
    />
  );
}
