import type { App, Toast } from './app.types';

const PROBLEM = 'problem';

export function dismissToast(app: App, id: string): void {
  app.toastStore.setState(({ toasts }) => ({
    toasts: toasts.filter(toast => toast.id !== id)
  }));
}

/** A toast with the id of one on show takes its place and starts its time anew. */
export function showToast(
  app: App,
  toast: Omit<Toast, 'id'> & { id?: string }
): void {
  const id = toast.id ?? app.services.newId();
  app.toastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter(other => other.id !== id), { ...toast, id }]
  }));
}

/** Runs a toast's action once. If it fails, it stays on offer. */
export function runToastAction(app: App, id: string): void {
  const toast = app.toastStore.getState().toasts.find(each => each.id === id);
  if (!toast?.action) return;
  if (toast.action.run()) dismissToast(app, id);
  else showToast(app, toast);
}

/** Says why a form cannot be saved, where the field at fault may be out of view. */
export function showProblem(app: App, message: string): false {
  showToast(app, { id: PROBLEM, message, failure: true });
  return false;
}

export function dismissProblem(app: App): void {
  dismissToast(app, PROBLEM);
}
