import { HeadlessApp } from '../../dev/report/headless-app';
import { createFakeStores } from './fake-stores';

export const NOW = Date.parse('2026-06-15T12:00:00Z');

/** The real state and storage on fakes, at a fixed time, in UTC unless told. */
export function openPhone({
  instances = new Map(),
  offsetAt = () => 0,
  time = NOW,
  ...services
} = {}) {
  const stores = createFakeStores(instances);
  const haptics = { light: jest.fn(), success: jest.fn() };
  const phone = new HeadlessApp(
    { stores, haptics, clock: { offsetAt }, ...services },
    time
  );
  return Object.assign(phone, {
    stores,
    haptics,
    toasts: () => phone.app.toastStore.getState().toasts,
    draft: () => phone.app.draftStore.getState().draft
  });
}
