import type { Exercise } from '@/domain/exercises/exercise.types';
import type { App } from './app.types';
import { standingFor } from './lifting.queries';
import { saveChange } from './saving';
import { showToast } from './toast.actions';

/** Whether any workout has sets of it, after which its type cannot change. */
export function hasSets(app: App, exerciseId: string): boolean {
  const uses = ({
    exercises
  }: {
    exercises: { exerciseId: string }[];
  }): boolean => exercises.some(entry => entry.exerciseId === exerciseId);
  const { draft } = app.draftStore.getState();
  if (standingFor(app.log, exerciseId) || (draft && uses(draft))) return true;
  return app.log.workouts.all().some(uses);
}

/** Takes it out of the library and of templates. History keeps it. */
export function deleteExercise(app: App, exercise: Exercise): boolean {
  const updatedAt = app.services.clock.now();
  const templates = app.log
    .templates()
    .filter(({ items }) =>
      items.some(({ exerciseId }) => exerciseId === exercise.id)
    )
    .map(template => ({
      ...template,
      updatedAt,
      items: template.items.filter(
        ({ exerciseId }) => exerciseId !== exercise.id
      )
    }));
  return saveChange(
    app,
    hasSets(app, exercise.id)
      ? { save: { templates, exercises: [{ ...exercise, deleted: true }] } }
      : { save: { templates }, remove: { exercises: [exercise] } }
  );
}

export function setExerciseHidden(
  app: App,
  exercise: Exercise,
  hidden: boolean
): boolean {
  if (!saveChange(app, { save: { exercises: [{ ...exercise, hidden }] } }))
    return false;
  if (hidden) {
    showToast(app, {
      id: 'hidden',
      message: `${exercise.name} hidden`,
      action: {
        label: 'Undo',
        run: () => setExerciseHidden(app, exercise, false)
      }
    });
  }
  return true;
}
