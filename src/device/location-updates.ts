import * as Location from 'expo-location';
import { AppState } from 'react-native';

import type { LocationSource, TrackingMode } from '@/services/location-source';

import { publishLocations } from './fix-feed';
import { LOCATION_TASK } from './location-task';
import { settle } from './settle';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would ask to turn on network location, and fail if told no.
  mayShowUserSettingsDialog: false
};

// Nothing is deferred, because deferred updates are lost on stop.
const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your run',
    notificationBody: 'Open Chalkmile to pause or finish.',
    killServiceOnDestroy: false
  }
};

/** Android starts a foreground service only while the app is in front. */
function isNotInFront(error: unknown): boolean {
  const code = (error as { code?: unknown } | null)?.code;
  return code === 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED';
}

async function stopTask(): Promise<void> {
  // Stopping a task that is not registered throws.
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  }
}

/** Starts and stops one call at a time, so that the last call wins. */
export function createLocationUpdates(): Pick<
  LocationSource,
  'start' | 'stop'
> {
  let queue = Promise.resolve();
  let watch: Location.LocationSubscription | null = null;
  /** A mode to start again when the app next comes to the front. */
  let interrupted: TrackingMode | null = null;

  function inTurn(step: () => Promise<void>): Promise<void> {
    const done = queue.then(step);
    queue = settle(done);
    return done;
  }

  function replaceWatch(next: Location.LocationSubscription | null): void {
    watch?.remove();
    watch = next;
  }

  async function startTask(): Promise<void> {
    try {
      // Even if it is registered: a task outlives a killed app, but its
      // service does not, and registering again brings the service back.
      await Location.startLocationUpdatesAsync(LOCATION_TASK, TASK_OPTIONS);
      interrupted = null;
    } catch (error) {
      if (!isNotInFront(error)) throw error;
      // This refusal leaves a running task as it was.
      interrupted = 'background';
    }
    replaceWatch(null);
  }

  async function startWatch(): Promise<void> {
    const next = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      location => publishLocations([location]),
      // iOS ends a watch on an error, such as location being switched off.
      () => (interrupted = 'foreground')
    );
    interrupted = null;
    replaceWatch(next);
    await stopTask();
  }

  const starters = { background: startTask, foreground: startWatch };

  async function resume(): Promise<void> {
    if (interrupted) await starters[interrupted]();
  }

  async function stop(): Promise<void> {
    interrupted = null;
    replaceWatch(null);
    await stopTask();
  }

  AppState.addEventListener('change', state => {
    // After a failure the mode is still marked, and is tried the next time.
    if (state === 'active') void settle(inTurn(resume));
  });

  return { start: mode => inTurn(starters[mode]), stop: () => inTurn(stop) };
}
