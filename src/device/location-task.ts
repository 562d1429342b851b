import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { publishLocations } from './fix-feed';

/** The system keeps this name across launches and app updates. */
export const LOCATION_TASK = 'chalkmile-run-location';

type TaskData = { locations?: LocationObject[] } | null;

/** Call at the entry file's module scope: a headless launch mounts nothing. */
export function defineLocationTask(): void {
  // An error comes without locations. To the run it is only lost signal.
  defineTask<TaskData>(LOCATION_TASK, async ({ data }) =>
    publishLocations(data?.locations ?? [])
  );
}
