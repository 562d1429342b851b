import type { TrackingMode } from '@/services/location-source';
import type { App } from './app.types';

/** Returns whether fixes are now being delivered. */
export async function startTracking(
  app: App,
  mode: TrackingMode
): Promise<boolean> {
  app.recorderStore.setState({ tracking: mode });
  try {
    await app.services.location.start(mode);
    return true;
  } catch {
    app.recorderStore.setState({ tracking: null });
    return false;
  }
}

export async function stopTracking(app: App): Promise<void> {
  app.recorderStore.setState({ tracking: null, signal: null });
  // If this fails, the next fix that arrives without a run stops it again.
  await app.services.location.stop().catch(() => {});
}

/**
 * After a launch: carries on tracking a run in progress, or stops a task that
 * outlived its run. It asks the user for nothing.
 */
export async function syncTracking(app: App): Promise<void> {
  const running = (): boolean => app.recorderStore.getState().run !== null;
  if (!running()) return stopTracking(app);
  const always = await app.services.location
    .hasBackgroundAccess()
    .catch(() => false);
  if (running()) await startTracking(app, always ? 'background' : 'foreground');
}
