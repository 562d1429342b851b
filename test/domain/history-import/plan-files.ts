import { BUILT_IN_EXERCISES } from '@/domain/exercises/built-in-exercises';
import { findNew } from '@/domain/history-import/plan/find-new';
import { planImport } from '@/domain/history-import/plan/plan-import';
import { NO_CHOICES } from '@/domain/history-import/plan/questions';
import { readHistory } from '@/domain/history-import/read-history';
import { historyFile } from '../../fixtures/history/history-files';

export const METRIC = { weightUnits: { 0: 'kg' }, distanceUnits: { 0: 'km' } };
let ids = 0;

/** Reads and plans some files' texts. `after` is a plan already in the log. */
export async function planFiles(
  texts,
  { choices = {}, after, pacer = async () => {}, ...clock } = {}
) {
  const context = {
    now: Date.UTC(2026, 4, 10, 9),
    offsetAt: () => 0,
    newId: () => `id-${ids++}`,
    ...clock
  };
  const files = [texts].flat().map(text => historyFile(text));
  const { sources, refusals } = await readHistory(files, context, pacer);
  const log = {
    workouts: after?.workouts ?? [],
    runs: after?.runs.map(({ run }) => run) ?? []
  };
  const library = [...BUILT_IN_EXERCISES, ...(after?.exercises ?? [])];
  const findings = await findNew(sources, log, context.now, pacer);
  const plan = await planImport(
    findings,
    library,
    { ...NO_CHOICES, ...choices },
    context,
    pacer
  );
  const nameOf = id =>
    [...library, ...plan.exercises].find(each => each.id === id).name;
  const describe = ({ weightKg, reps, durationSec }) =>
    durationSec
      ? `${durationSec}s`
      : `${weightKg === null ? '' : +weightKg.toFixed(2)}x${reps}`;
  return {
    ...plan,
    refusals: refusals.map(({ what, why }) => `${what}: ${why}`),
    /** Each workout as lines like "Squat 100x5 100x5". */
    lines: plan.workouts.map(({ exercises }) =>
      exercises.map(({ exerciseId, sets }) =>
        [nameOf(exerciseId), ...sets.map(describe)].join(' ')
      )
    ),
    left: Object.fromEntries(plan.omissions.map(o => [o.kind, o.what]))
  };
}

export async function refusalOf(text) {
  const { refusals, workouts, runs } = await planFiles(text);
  expect([...workouts, ...runs]).toEqual([]);
  return refusals.join('\n');
}

/** A record's start on its own wall clock. */
export function wallTime({ startedAt, utcOffsetMin }) {
  return new Date(startedAt + utcOffsetMin * 60_000)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}
