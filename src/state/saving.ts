import type { Change } from '@/storage/change';
import type { App } from './app.types';
import { dismissToast, showToast } from './toast.actions';

const SAVE_FAILED = 'save-failed';

/** `retry` is for a change that is already on screen and only needs writing. */
export function reportSaveFailure(app: App, retry?: () => boolean): void {
  showToast(app, {
    id: SAVE_FAILED,
    message: "Couldn't save — try again",
    failure: true,
    action: retry && { label: 'Retry', run: retry }
  });
}

/** Runs a write, and tells the user if it fails. Returns whether it worked. */
export function attempt(
  app: App,
  write: () => void,
  retry?: () => boolean
): boolean {
  try {
    write();
  } catch {
    reportSaveFailure(app, retry);
    return false;
  }
  // Storage works again, so an earlier failure is either mended or out of date.
  const earlier = app.toastStore
    .getState()
    .toasts.find(({ id }) => id === SAVE_FAILED);
  if (earlier) {
    dismissToast(app, SAVE_FAILED);
    earlier.action?.run();
  }
  return true;
}

export function saveChange(app: App, change: Change): boolean {
  return attempt(app, () => app.log.change(change));
}

/** Deletes records at once, with a toast that can put them back as they were. */
export function deleteWithUndo(
  app: App,
  message: string,
  records: NonNullable<Change['remove']>
): boolean {
  const ids = Object.values(records).flatMap(list => list.map(({ id }) => id));
  const toastId = `deleted:${ids.join()}`;
  // A second tap must not replace the undo with one that has lost the route.
  if (app.toastStore.getState().toasts.some(({ id }) => id === toastId))
    return false;
  const routes = new Map(
    (records.runs ?? []).flatMap(run => {
      const route = run.measured && app.log.route(run);
      return route ? [[run.id, route] as const] : [];
    })
  );
  if (!saveChange(app, { remove: records })) return false;
  showToast(app, {
    id: toastId,
    message,
    action: {
      label: 'Undo',
      run: () => saveChange(app, { save: records, routes })
    }
  });
  return true;
}
