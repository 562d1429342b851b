import {
  EMPTY_PLAN,
  endOfDraft,
  newDraft,
  workoutOfDraft,
  type WorkoutPlan
} from '@/domain/lifting/draft';
import { valuesFor } from '@/domain/lifting/set-fields';
import type { Workout } from '@/domain/lifting/workout.types';
import { stampAt } from '@/domain/time/stamp';
import type { App } from './app.types';
import { attempt, saveChange } from './saving';
import { WorkoutEditor } from './workout-editor';

/** A failed write loses nothing: memory has it, and the next one catches up. */
export function persistDraft(app: App): boolean {
  const { draft } = app.draftStore.getState();
  if (!draft) return true;
  return attempt(
    app,
    () => app.log.live.saveDraft(draft),
    () => persistDraft(app)
  );
}

/** The editor of the workout in progress, which saves every change. */
export function liveEditor(app: App): WorkoutEditor {
  return new WorkoutEditor(app, app.draftStore, () => persistDraft(app));
}

/** Returns false, and changes nothing, if a workout is already in progress. */
export function startWorkout(
  app: App,
  plan: WorkoutPlan = EMPTY_PLAN
): boolean {
  if (app.draftStore.getState().draft) return false;
  const { clock, newId } = app.services;
  const exercises = plan.exercises.flatMap(({ exerciseId, sets }) => {
    // Since the plan was made, the exercise may have gone or changed its type.
    const { deleted, kind } = app.log.exercises.get(exerciseId);
    return deleted
      ? []
      : {
          exerciseId,
          sets: sets.map(set => ({ ...set, ...valuesFor(kind, set) }))
        };
  });
  app.draftStore.setState({
    draft: newDraft(
      stampAt(clock.now(), clock.offsetAt),
      { ...plan, exercises },
      newId
    )
  });
  persistDraft(app);
  return true;
}

function closeDraft(app: App, id: string, workouts: Workout[]): boolean {
  const closed = saveChange(app, { save: { workouts }, closeDraft: id });
  if (closed) app.draftStore.setState({ draft: null });
  return closed;
}

/** Null if there is nothing to finish, or if it could not be saved. */
export function finishWorkout(app: App): Workout | null {
  const { draft } = app.draftStore.getState();
  if (!draft) return null;
  const workout = workoutOfDraft(
    draft,
    endOfDraft(draft, app.services.clock.now())
  );
  return closeDraft(app, draft.id, [workout]) ? workout : null;
}

export function discardWorkout(app: App): boolean {
  const { draft } = app.draftStore.getState();
  return !draft || closeDraft(app, draft.id, []);
}
