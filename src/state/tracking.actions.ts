import type { LocationAccess } from '@/services/location-source';
import type { App } from './app.types';

/** `failed` means that there is permission, but the GPS would not start. */
export type Readiness = LocationAccess | 'failed';

/** Starts in the best mode allowed, unless it is no longer `wanted` by then. */
async function startTracking(
  app: App,
  wanted: () => boolean
): Promise<Readiness> {
  const { location } = app.services;
  try {
    const tracking = (await location.hasBackgroundAccess())
      ? 'background'
      : 'foreground';
    if (!wanted()) return 'granted';
    app.recorderStore.setState({ tracking });
    await location.start(tracking);
    return 'granted';
  } catch {
    app.recorderStore.setState({ tracking: null });
    return 'failed';
  }
}

/** Asks for permission where that is needed, and then starts tracking. */
export async function prepareTracking(
  app: App,
  wanted: () => boolean
): Promise<Readiness> {
  const access = await app.services.location
    .requestAccess()
    .catch((): Readiness => 'failed');
  return access === 'granted' ? startTracking(app, wanted) : access;
}

/** Carries on tracking a run in progress. Not one that may have been abandoned. */
export async function resumeTracking(app: App): Promise<void> {
  const running = (): boolean =>
    app.recorderStore.getState().run?.recording.silentSince === null;
  if (running()) await startTracking(app, running);
}

export async function stopTracking(app: App): Promise<void> {
  app.recorderStore.setState({ tracking: null, signal: null });
  // If this fails, the next fix that arrives without a run stops it again.
  await app.services.location.stop().catch(() => {});
}

/** With foreground permission only, a locked screen would stop the tracking. */
export function keepAwakeWhileNeeded(app: App): void {
  let release: (() => void) | null = null;
  app.recorderStore.subscribe(({ run, tracking }) => {
    if (run && tracking === 'foreground') {
      release ??= app.services.keepAwake();
    } else {
      release?.();
      release = null;
    }
  });
}
