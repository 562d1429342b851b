import { useRef, useState, type ReactNode } from 'react';
import { useApp } from '@/components/hooks/use-app';
import { Dialog } from '@/components/ui/dialog';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ask } from '@/components/ui/question';
import { stampAt } from '@/domain/time/stamp';
import { formatStamp } from '@/domain/time/time-format';
import { countOf } from '@/lib/numbers';
import type { OnProgress } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import {
  exportBackup,
  openBackup,
  restoreBackup,
  type Backup
} from '@/state/backup.actions';
import { showToast } from '@/state/toast.actions';

interface BackupFlows {
  exportAll: () => void;
  importBackup: () => void;
  /** Covers the screen while either is under way. */
  progressDialog: ReactNode;
}

function listContents({ records, draft, run }: Backup): string {
  const custom = records.exercises.filter(
    ({ builtIn, deleted }) => !builtIn && !deleted
  );
  return [
    countOf(records.workouts.length, 'workout'),
    countOf(records.runs.length, 'run'),
    countOf(records.templates.length, 'template'),
    countOf(custom.length, 'custom exercise'),
    countOf(records.measurements.length, 'measurement'),
    countOf(records.notes.length, 'note'),
    draft && 'a workout in progress',
    run && 'a run in progress'
  ]
    .filter(Boolean)
    .join(', ');
}

export function useBackupFlows(): BackupFlows {
  const app = useApp();
  const { files, clock } = app.services;
  const [job, setJob] = useState<{ title: string; fraction: number } | null>(
    null
  );
  const busy = useRef(false);

  async function withProgress<T>(
    title: string,
    work: (onProgress: OnProgress) => Promise<T>
  ): Promise<T> {
    setJob({ title, fraction: 0 });
    return work(fraction => setJob({ title, fraction })).finally(() =>
      setJob(null)
    );
  }

  /** One flow at a time, and whatever stops it is explained. */
  function run(failureTitle: string, flow: () => Promise<void>): void {
    if (busy.current) return;
    busy.current = true;
    flow()
      .catch((error: unknown) => {
        const message =
          error instanceof Refusal
            ? error.message
            : 'The file could not be opened. Try again.';
        ask({ title: failureTitle, message, answers: [{ label: 'OK' }] });
      })
      .finally(() => (busy.current = false));
  }

  function exportAll(): void {
    run('Could not export', async () => {
      const name = await withProgress('Exporting', onProgress =>
        exportBackup(app, onProgress)
      );
      if ((await files.shareExport(name)) === 'unavailable') {
        throw new Refusal(
          'Sharing is not available. The file stays in Chalkmile’s own folder, so there is no copy off the phone yet. Try again.'
        );
      }
    });
  }

  function restore(backup: Backup): void {
    run('Nothing was imported', async () => {
      const restored = await withProgress('Importing', onProgress =>
        restoreBackup(app, backup, onProgress)
      );
      if (restored) showToast(app, { message: 'Backup imported' });
    });
  }

  function importBackup(): void {
    run('Nothing was imported', async () => {
      const [file] = await files.pick({ multiple: false });
      if (!file) return;
      const backup = await withProgress('Checking the file', onProgress =>
        openBackup(file, onProgress)
      );
      ask({
        title: 'Replace all data?',
        message: `This backup is from ${formatStamp(stampAt(backup.exportedAt, clock.offsetAt))}. It has ${listContents(backup)}.\n\nIt replaces everything that is in Chalkmile now.`,
        answers: [
          {
            label: 'Replace all data',
            variant: 'danger',
            onPress: () => restore(backup)
          },
          { label: 'Cancel' }
        ]
      });
    });
  }

  const progressDialog = job && (
    <Dialog title={job.title} message="Keep Chalkmile open until this is done.">
      <ProgressBar label="Progress" fraction={job.fraction} />
    </Dialog>
  );
  return { exportAll, importBackup, progressDialog };
}
