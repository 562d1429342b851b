import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

export const jsonFile = text => ({
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from(text)
});

/** From any tab, exports the log and gives the file's text. */
export async function exportAll(phone) {
  await phone.more('Settings');
  const download = phone.page.waitForEvent('download');
  await phone.tap(/^Export all data/);
  return readFile(await (await download).path(), 'utf8');
}

/** From Settings. */
export async function deleteAll(phone) {
  await phone.tap('Delete all data');
  await expect(phone.button('Delete everything')).toBeDisabled();
  await phone.field('Type DELETE to confirm').fill('DELETE');
  await phone.closeSheetWith('Delete everything');
  await expect(phone.button(/^Height.*Not set$/)).toBeVisible();
}

/** From Settings. */
export async function importBackup(phone, text) {
  await phone.pickFiles(/^Import a backup/, jsonFile(text));
  await phone.answer('Replace all data');
  await expect(phone.text('Backup imported')).toBeVisible();
}
