import { placeholdersOf } from '@/domain/lifting/set-fields';
import { liveEditor, startWorkout } from '@/state/draft.actions';
import { occurrenceOf, precedentOf } from '@/state/lifting.queries';
import { idOf } from './records';

export const saveWorkouts = (app, ...workouts) =>
  app.log.change({ save: { workouts } });

/** One exercise of an editor, with rows numbered from 1 as on screen. */
export function cardOf(app, editor, index = 0) {
  const draft = () => editor.store.getState().draft;
  const entry = () => draft().exercises[index];
  const idAt = row => entry().sets[row - 1].id;
  return {
    editor,
    sets: () => entry().sets,
    addSet: () => editor.addSet(entry().id),
    removeSet: row => editor.removeSet(entry().id, idAt(row)),
    tick: row => editor.toggleSet(entry().id, idAt(row)),
    type(row, texts) {
      for (const [field, text] of Object.entries(texts))
        editor.type(entry().id, idAt(row), field, text);
    },
    placeholders() {
      const { previous } = precedentOf(
        app.log,
        draft(),
        entry().exerciseId,
        occurrenceOf(draft(), index)
      );
      return placeholdersOf(entry().sets, previous).map(
        ({ weightKg, reps }) => [weightKg, reps]
      );
    }
  };
}

/** Adds an exercise to the workout in progress, starting one if need be. */
export function addToWorkout(app, name) {
  startWorkout(app);
  const editor = liveEditor(app);
  editor.addExercise(idOf(name));
  return cardOf(
    app,
    editor,
    editor.store.getState().draft.exercises.length - 1
  );
}
