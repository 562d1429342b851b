import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { Database } from '@/storage/database';
import { NewerDataError } from '@/storage/instance';
import type { App } from './app.types';
import { persistDraft } from './draft.actions';
import {
  loadRecorder,
  persistRecording,
  receiveFixes
} from './recorder.actions';
import { keepAwakeWhileNeeded, stopTracking } from './tracking.actions';

export function publishLog(app: App): void {
  app.logStore.setState({ log: { ...app.log } });
}

/** Opens the log and starts listening for fixes. Needs no screen. */
export function openApp(services: Services): App {
  const database = new Database(services.stores, {
    newId: services.newId,
    onChange: () => publishLog(app),
    // Damage is found by reads, which may be in the middle of a render.
    onRepair: () => queueMicrotask(() => publishLog(app))
  });
  const app: App = {
    services,
    database,
    get log() {
      return database.log;
    },
    logStore: createStore(() => ({ log: database.log })),
    draftStore: createStore(() => ({ draft: database.log.live.readDraft() })),
    recorderStore: createStore(() =>
      loadRecorder(database.log, services.clock)
    ),
    toastStore: createStore(() => ({ toasts: [] }))
  } as App;
  services.location.onFixes(fixes => receiveFixes(app, fixes));
  keepAwakeWhileNeeded(app);
  // The location task outlives the app, and may have outlived its run.
  if (!app.recorderStore.getState().run) void stopTracking(app);
  return app;
}

export type Launch =
  { app: App } | { app?: undefined; failure: 'newer-data' | 'unreadable' };

/** Opens the app, or says why not. A failed launch changes no data. */
export function launch(services: Services): Launch {
  try {
    return { app: openApp(services) };
  } catch (error) {
    // Nothing could store its fixes.
    services.location.stop().catch(() => {});
    return {
      failure: error instanceof NewerDataError ? 'newer-data' : 'unreadable'
    };
  }
}

/** Called as the app leaves the front, after which the system may end it. */
export function prepareForBackground(app: App): void {
  persistDraft(app);
  persistRecording(app);
  app.log.live.checkpoint();
}
