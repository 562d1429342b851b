import { useRef, useState } from 'react';
import { useApp } from '@/components/hooks/use-app';
import { useNavigator } from '@/components/navigation/use-navigator';
import type { ImportChoices } from '@/domain/history-import/plan/plan.types';
import { NO_CHOICES, withChoice } from '@/domain/history-import/plan/questions';
import type { OnProgress } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import {
  addHistory,
  previewHistory,
  revisePreview,
  type HistoryPreview
} from '@/state/history-import.actions';
import { showToast } from '@/state/toast.actions';
import { additionsOf } from '../plan-wording';

export type Choose = <Topic extends keyof ImportChoices>(
  topic: Topic,
  key: string,
  answer: ImportChoices[Topic][string]
) => void;

interface AddHistory {
  preview: HistoryPreview | null;
  choices: ImportChoices;
  progress: { label: string; fraction: number } | null;
  pick: () => void;
  choose: Choose;
  add: () => void;
}

export function useAddHistory(): AddHistory {
  const app = useApp();
  const navigation = useNavigator();
  const [preview, setPreview] = useState<HistoryPreview | null>(null);
  const [choices, setChoices] = useState(NO_CHOICES);
  const [progress, setProgress] = useState<AddHistory['progress']>(null);
  const busy = useRef(false);
  /** Counts previews, so that a slow one cannot replace a later one. */
  const revision = useRef(0);

  function report(error: unknown): void {
    const message =
      error instanceof Refusal
        ? error.message
        : 'The file could not be opened. Try again.';
    showToast(app, { id: 'add-history', message, failure: true });
  }

  function run(
    label: string,
    job: (onProgress: OnProgress) => Promise<void>
  ): void {
    if (busy.current) return;
    busy.current = true;
    job(fraction => setProgress({ label, fraction }))
      .catch(report)
      .finally(() => {
        busy.current = false;
        setProgress(null);
      });
  }

  function pick(): void {
    run('Reading', async onProgress => {
      const files = await app.services.files.pick({ multiple: true });
      if (files.length === 0) return;
      revision.current++;
      setPreview(null);
      setChoices(NO_CHOICES);
      onProgress(0);
      setPreview(await previewHistory(app, files, onProgress));
    });
  }

  const choose: Choose = (topic, key, answer) => {
    if (busy.current || !preview) return;
    const next = withChoice(choices, topic, key, answer);
    const mine = ++revision.current;
    setChoices(next);
    revisePreview(app, preview, next).then(revised => {
      if (mine === revision.current) setPreview(revised);
    }, report);
  };

  function add(): void {
    if (!preview) return;
    run('Adding', async onProgress => {
      onProgress(0);
      const added = await addHistory(app, preview, choices, onProgress);
      if (!added) return;
      showToast(app, {
        id: 'add-history',
        message: `Added ${additionsOf(added) || 'nothing new'}`
      });
      if (navigation.isFocused())
        navigation.popTo('Tabs', { screen: 'HistoryTab' });
    });
  }

  return { preview, choices, progress, pick, choose, add };
}
