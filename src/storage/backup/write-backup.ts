import { sumOf } from '@/lib/numbers';
import type { Pacer } from '@/lib/pacer';
import type { FileWriter } from '@/services/files';
import type { Log } from '../log';
import { currentVersion } from '../migrations';
import { BACKUP_APP, backupSettingsSchema, toIso } from './backup-format';
import { backupRows, type InProgress } from './backup-rows';

const PIECE_LENGTH = 256 * 1024;

/** Writes one JSON document in pieces, with one record to a line. */
export async function writeBackup(
  log: Log,
  inProgress: InProgress,
  now: number,
  file: FileWriter,
  pace: Pacer
): Promise<void> {
  await log.workouts.preload(pace);
  await log.runs.preload(pace);
  const collections = Object.entries(backupRows(log, inProgress));
  const total = sumOf(collections, ([, batches]) => batches.length);
  let done = 0;
  let piece = JSON.stringify({
    app: BACKUP_APP,
    schemaVersion: currentVersion(),
    exportedAt: toIso(now),
    settings: backupSettingsSchema.parse(log.settings())
  }).slice(0, -1);

  for (const [name, batches] of collections) {
    piece += `,\n"${name}":[`;
    let separator = '\n';
    for (const batch of batches) {
      for (const row of batch()) {
        piece += separator + JSON.stringify(row);
        separator = ',\n';
      }
      done += 1;
      if (piece.length < PIECE_LENGTH) continue;
      file.write(piece);
      piece = '';
      await pace(done / total);
    }
    piece += ']';
  }
  file.write(`${piece}}\n`);
}
