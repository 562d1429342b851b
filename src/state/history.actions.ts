import type { App } from './app.types';
import { isWorkout, type Activity } from './history.queries';
import { deleteWithUndo } from './saving';

export function deleteActivity(app: App, activity: Activity): boolean {
  return isWorkout(activity)
    ? deleteWithUndo(app, 'Workout deleted', { workouts: [activity] })
    : deleteWithUndo(app, 'Run deleted', { runs: [activity] });
}
