import {
  exportBackup,
  openBackup,
  restoreBackup
} from '@/state/backup.actions';
import { pickedFile } from '../../dev/stand-ins/memory-files';
import { openPhone } from './phone';

export async function exportText({ app, services }) {
  return services.files.exports.get(await exportBackup(app)).join('');
}

export const readText = content =>
  openBackup(pickedFile('backup.json', new Blob([content])));

/** A new phone with the backup restored, after a relaunch. */
export async function restoredPhone(content, options = {}) {
  const phone = openPhone(options);
  expect(await restoreBackup(phone.app, await readText(content))).toBe(true);
  phone.relaunch();
  return phone;
}
