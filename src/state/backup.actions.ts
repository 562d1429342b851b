import { DEFAULT_SETTINGS } from '@/domain/settings';
import { isoDay } from '@/domain/time/day';
import { createPacer, type OnProgress } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import { todayOf } from '@/services/clock';
import type { FileWriter, PickedFile } from '@/services/files';
import { readBackup, type Backup } from '@/storage/backup/read-backup';
import { storeBackup } from '@/storage/backup/store-backup';
import { writeBackup } from '@/storage/backup/write-backup';
import { ifPossible } from '@/storage/instance';
import type { Log } from '@/storage/log';
import { publishLog } from './app';
import type { App } from './app.types';
import { loadRecorder } from './recorder.actions';
import { reportSaveFailure } from './saving';
import { showToast } from './toast.actions';
import { resumeTracking, stopTracking } from './tracking.actions';

export type { Backup };

/** Writes everything to a file in the app's folder, and returns its name. */
export async function exportBackup(
  app: App,
  onProgress?: OnProgress
): Promise<string> {
  const { clock, files } = app.services;
  const name = `chalkmile-backup-${isoDay(todayOf(clock))}.json`;
  const inProgress = {
    ...app.draftStore.getState(),
    run: app.recorderStore.getState().run
  };
  let file: FileWriter | undefined;
  try {
    file = files.createExport(name);
    await writeBackup(
      app.log,
      inProgress,
      clock.now(),
      file,
      createPacer(onProgress)
    );
    file.finish();
    return name;
  } catch (cause) {
    file?.abandon();
    throw new Refusal(
      'The file could not be written. Check that the phone has free space, then try again.',
      { cause }
    );
  }
}

/** Reads and checks a backup, and changes nothing. */
export async function openBackup(
  file: PickedFile,
  onProgress?: OnProgress
): Promise<Backup> {
  try {
    return await readBackup(file, createPacer(onProgress));
  } finally {
    file.release();
  }
}

/** Null if nothing changed. `cleared` says whether the old log is gone from the phone. */
async function replaceLog(
  app: App,
  fill: (log: Log) => Promise<void>
): Promise<{ cleared: boolean } | null> {
  let cleared: boolean;
  try {
    cleared = await app.database.replace(fill);
  } catch {
    reportSaveFailure(app);
    return null;
  }
  // An undo on offer would bring a record of the old log into the new one.
  app.toastStore.setState({ toasts: [] });
  app.draftStore.setState({ draft: app.log.live.readDraft() });
  app.recorderStore.setState(loadRecorder(app.log, app.services.clock));
  publishLog(app);
  await stopTracking(app);
  await resumeTracking(app);
  return { cleared };
}

/** Replaces everything or nothing. */
export function restoreBackup(
  app: App,
  backup: Omit<Backup, 'exportedAt'>,
  onProgress?: OnProgress
): Promise<boolean> {
  return replaceLog(app, log =>
    storeBackup(log, backup, createPacer(onProgress))
  ).then(Boolean);
}

export async function deleteAllData(app: App): Promise<boolean> {
  const settings = { ...DEFAULT_SETTINGS, welcomed: true };
  const replaced = await replaceLog(app, async log => log.change({ settings }));
  if (!replaced) return false;
  const whole =
    ifPossible(() => app.services.files.removeExports()) && replaced.cleared;
  showToast(
    app,
    whole
      ? { message: 'All data deleted' }
      : {
          message:
            'Some files are not deleted yet. Reopen Chalkmile and try again.',
          failure: true
        }
  );
  return true;
}
