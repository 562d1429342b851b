import { useState } from 'react';
import { namesakeOf } from '@/domain/exercises/exercise-search';
import type {
  Category,
  Exercise,
  MuscleId
} from '@/domain/exercises/exercise.types';
import { MAX_LENGTH } from '@/domain/limits';
import { hasSets } from '@/state/exercise.actions';
import { saveChange } from '@/state/saving';
import { showProblem } from '@/state/toast.actions';
import { useApp } from '../hooks/use-app';

/** A new exercise's muscles follow its group until the user picks their own. */
const USUAL_MUSCLES: Record<Category, MuscleId[]> = {
  chest: ['chest'],
  back: ['lats', 'upperBack'],
  shoulders: ['frontDelts', 'sideDelts'],
  arms: [],
  legs: ['quads', 'glutes'],
  core: ['abs'],
  kettlebell: [],
  conditioning: []
};

export interface ExerciseForm {
  exercise: Exercise;
  change: (fields: Partial<Exercise>) => void;
  changed: boolean;
  kindLocked: boolean;
  nameError: string | undefined;
  /** Gives the saved exercise, or null if it could not be saved. */
  save: () => Exercise | null;
}

/** Edits a custom exercise, or starts a new one from a name. */
export function useExerciseForm(start: Exercise | string): ExerciseForm {
  const app = useApp();
  const [initial] = useState((): Exercise =>
    typeof start === 'string'
      ? {
          id: app.services.newId(),
          name: start.slice(0, MAX_LENGTH.name),
          category: 'chest',
          primaryMuscles: USUAL_MUSCLES.chest,
          secondaryMuscles: [],
          kind: 'weightReps',
          builtIn: false,
          hidden: false,
          deleted: false,
          createdAt: app.services.clock.now()
        }
      : start
  );
  const [kindLocked] = useState(
    () => typeof start !== 'string' && hasSets(app, start.id)
  );
  const [exercise, setExercise] = useState(initial);
  const [nameError, setNameError] = useState<string>();

  return {
    exercise,
    change(fields) {
      const untouched =
        exercise.primaryMuscles === USUAL_MUSCLES[exercise.category];
      const primaryMuscles = untouched
        ? USUAL_MUSCLES[fields.category ?? exercise.category]
        : exercise.primaryMuscles;
      setExercise({ ...exercise, primaryMuscles, ...fields });
      if ('name' in fields) setNameError(undefined);
    },
    changed: JSON.stringify(exercise) !== JSON.stringify(initial),
    kindLocked,
    nameError,
    save() {
      const saved = { ...exercise, name: exercise.name.trim() };
      const namesake = namesakeOf(
        app.log.exercises.all(),
        saved.id,
        saved.name
      );
      if (saved.name && !namesake)
        return saveChange(app, { save: { exercises: [saved] } }) ? saved : null;
      const message = namesake
        ? `The library already has ${namesake.name}${namesake.hidden ? ', hidden' : ''}`
        : 'Enter a name';
      setNameError(message);
      showProblem(app, 'Correct the name first');
      return null;
    }
  };
}
