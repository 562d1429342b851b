import type { Settings } from '@/domain/settings';
import type { App } from './app.types';
import { saveChange } from './saving';

export function updateSettings(app: App, changed: Partial<Settings>): boolean {
  return saveChange(app, { settings: { ...app.log.settings(), ...changed } });
}

export function dismissNotices(app: App): void {
  app.log.dismissNotices();
}
