import type { Pacer } from '@/lib/pacer';
import type { Log } from '../log';
import type { Backup } from './read-backup';

/** A fixed number, so that rewriting the series each time stays proportional. */
const STEPS = 10;

function stepOf<T>(records: readonly T[], step: number): T[] {
  const size = Math.ceil(records.length / STEPS);
  return records.slice(step * size, (step + 1) * size);
}

/** Fills an empty log, in steps between which the screen can draw. */
export async function storeBackup(
  log: Log,
  backup: Omit<Backup, 'exportedAt'>,
  pace: Pacer
): Promise<void> {
  const { workouts, runs, ...others } = backup.records;
  log.change({ settings: backup.settings, save: others });
  for (let step = 0; step < STEPS; step++) {
    log.change({
      save: { workouts: stepOf(workouts, step), runs: stepOf(runs, step) },
      routes: backup.routes
    });
    await pace((step + 1) / STEPS);
  }
  if (backup.draft) log.live.saveDraft(backup.draft);
  if (backup.run)
    log.live.saveRecording(backup.run.recording, backup.run.fixes);
}
