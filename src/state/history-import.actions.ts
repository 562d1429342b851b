import { findNew } from '@/domain/history-import/plan/find-new';
import type { Findings } from '@/domain/history-import/plan/findings.types';
import { planImport } from '@/domain/history-import/plan/plan-import';
import type {
  ImportChoices,
  ImportPlan
} from '@/domain/history-import/plan/plan.types';
import {
  NO_CHOICES,
  refusalFor,
  unanswered
} from '@/domain/history-import/plan/questions';
import { readHistory } from '@/domain/history-import/read-history';
import type {
  ImportContext,
  Reading,
  Source
} from '@/domain/history-import/source.types';
import { stageOf, createPacer, type OnProgress, type Pacer } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import type { PickedFile } from '@/services/files';
import type { App, LogView } from './app.types';
import { saveChange } from './saving';

/** What adding some files would do, as of one state of the log. */
export interface HistoryPreview extends Reading {
  log: LogView;
  findings: Findings;
  plan: ImportPlan;
}

function contextOf({ services: { clock, newId } }: App): ImportContext {
  return { now: clock.now(), offsetAt: clock.offsetAt, newId };
}

async function findNewIn(
  log: LogView,
  sources: readonly Source[],
  now: number,
  pacer: Pacer
): Promise<Findings> {
  await log.workouts.preload(pacer);
  await log.runs.preload(pacer);
  const existing = { workouts: log.workouts.all(), runs: log.runs.all() };
  return findNew(sources, existing, now, pacer);
}

/** The preview with other choices, against the log as it is now. */
export async function revisePreview(
  app: App,
  earlier: Reading & Partial<HistoryPreview>,
  choices: ImportChoices,
  pacer: Pacer = createPacer()
): Promise<HistoryPreview> {
  const { log } = app.logStore.getState();
  const context = contextOf(app);
  const findings =
    (earlier.log === log && earlier.findings) ||
    (await findNewIn(
      log,
      earlier.sources,
      context.now,
      stageOf(pacer, 0, 0.4)
    ));
  const plan = await planImport(
    findings,
    log.exercises.all(),
    choices,
    context,
    stageOf(pacer, 0.4, 1)
  );
  return { ...earlier, log, findings, plan };
}

/** Reads and releases the files. Changes nothing in the log. */
export async function previewHistory(
  app: App,
  files: readonly PickedFile[],
  onProgress?: OnProgress
): Promise<HistoryPreview> {
  const pacer = createPacer(onProgress);
  try {
    const reading = await readHistory(
      files,
      contextOf(app),
      stageOf(pacer, 0, 0.7)
    );
    return await revisePreview(
      app,
      reading,
      NO_CHOICES,
      stageOf(pacer, 0.7, 1)
    );
  } finally {
    for (const file of files) file.release();
  }
}

/**
 * Adds all that is new or nothing, and returns what it added, or null if the
 * write failed. Refuses files with nothing in them, and an open question.
 */
export async function addHistory(
  app: App,
  preview: HistoryPreview,
  choices: ImportChoices,
  onProgress?: OnProgress
): Promise<ImportPlan | null> {
  const pacer = stageOf(createPacer(onProgress), 0, 0.8);
  const { log, plan } = await revisePreview(app, preview, choices, pacer);
  // Planning yields to the screen, so a second tap may have added these by now.
  if (log !== app.logStore.getState().log)
    return addHistory(app, preview, choices, onProgress);

  if (!plan.days) {
    const reasons = [...preview.refusals, ...plan.omissions].map(
      ({ what, why }) => `${what}: ${why}`
    );
    throw new Refusal(['Nothing was added.', ...reasons].join(' '));
  }
  const [question] = unanswered(plan.questions, choices);
  if (question) throw new Refusal(refusalFor(question));

  const { exercises, workouts, runs } = plan;
  if (workouts.length + runs.length === 0) return plan;
  const saved = saveChange(app, {
    save: { exercises, workouts, runs: runs.map(({ run }) => run) },
    routes: new Map(
      runs.flatMap(({ run, route }) => (route ? [[run.id, route]] : []))
    )
  });
  return saved ? plan : null;
}
