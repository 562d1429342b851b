import { BUILT_IN_EXERCISES } from '@/domain/exercises/built-in-exercises';
import { unpackFixes } from '@/domain/running/fix-packing';
import type { PackedRoute } from '@/domain/running/run.types';
import type { Settings } from '@/domain/settings';
import { refOf } from '@/domain/time/stamp';
import { groupBy } from '@/lib/collections';
import { stageOf, type Pacer } from '@/lib/pacer';
import type { PickedFile } from '@/services/files';
import type { Records } from '../change';
import type { Rows } from './backup-format';
import type { InProgress } from './backup-rows';
import { parseBackupFile } from './parse-backup-file';
import { damaged, validateBackup } from './validate-backup';

/** A whole log, checked and ready to store. Its routes stay packed. */
export interface Backup extends InProgress {
  exportedAt: number;
  settings: Settings;
  records: Records;
  routes: Map<string, PackedRoute>;
}

const PARSE_SHARE = 0.85;

function childrenOf<Row extends { order: number }>(
  rows: Row[],
  parentOf: (row: Row) => string
): (id: string) => Row[] {
  const groups = groupBy(rows, parentOf);
  return id => (groups.get(id) ?? []).sort((a, b) => a.order - b.order);
}

function atMostOne<T>(rows: T[], what: string): T | undefined {
  if (rows.length > 1)
    throw damaged(`it has more than one ${what} in progress`);
  return rows[0];
}

function nestLifting(
  rows: Rows
): Pick<Records, 'workouts'> & Pick<InProgress, 'draft'> {
  const entriesOf = childrenOf(rows.workoutExercises, row => row.workoutId);
  const setsOf = childrenOf(rows.sets, row => row.workoutExerciseId);
  const workouts = rows.workouts
    .filter(({ status }) => status === 'completed')
    .map(({ status, lastTickAt, endedAt, ...workout }) => {
      if (endedAt === null) throw damaged('a completed workout has no endedAt');
      const exercises = entriesOf(workout.id).map(({ id, exerciseId }) => ({
        exerciseId,
        sets: setsOf(id).map(({ weightKg, reps, durationSec, done }) => ({
          weightKg,
          reps,
          durationSec,
          done
        }))
      }));
      return { ...workout, endedAt, exercises };
    });

  const open = atMostOne(
    rows.workouts.filter(({ status }) => status === 'draft'),
    'workout'
  );
  if (!open) return { workouts, draft: null };
  const exercises = entriesOf(open.id).map(({ id, exerciseId }) => ({
    id,
    exerciseId,
    sets: setsOf(id).map(({ workoutExerciseId, order, ...set }) => set)
  }));
  const { templateId, templateName, notes, lastTickAt = null } = open;
  return {
    workouts,
    draft: {
      ...refOf(open),
      templateId,
      templateName,
      notes,
      lastTickAt,
      exercises
    }
  };
}

function nestRunning(
  rows: Rows
): Pick<Records, 'runs'> & Pick<Backup, 'routes' | 'run'> {
  const routes = new Map(
    rows.runPoints.map(({ runId, ...route }) => [runId, route])
  );
  const runs = rows.runs
    .filter(({ status }) => status === 'completed')
    .map(({ status, source, pausedAt, ...run }) => {
      const gps = source === 'gps';
      if (gps !== (run.measured !== null) || (!gps && routes.has(run.id))) {
        throw damaged('a run’s source does not match its GPS data');
      }
      return run;
    });

  const open = atMostOne(
    rows.runs.filter(({ status }) => status !== 'completed'),
    'run'
  );
  if (!open) return { runs, routes, run: null };
  const { points = '', pauses = [] } = routes.get(open.id) ?? {};
  const {
    type,
    notes,
    leftOutOfBests,
    pausedAt = null,
    silentSince = null
  } = open;
  const recording = {
    ...refOf(open),
    pauses,
    pausedAt,
    silentSince,
    leftOutOfBests,
    type,
    notes
  };
  return { runs, routes, run: { recording, fixes: unpackFixes(points) } };
}

/** Changes nothing. Throws a `Refusal` that names whatever is wrong. */
export async function readBackup(
  file: PickedFile,
  pace: Pacer
): Promise<Backup> {
  const document = await parseBackupFile(file, stageOf(pace, 0, PARSE_SHARE));
  const { exportedAt, settings, rows } = await validateBackup(
    document,
    stageOf(pace, PARSE_SHARE, 1)
  );
  const { workouts, draft } = nestLifting(rows);
  const { runs, routes, run } = nestRunning(rows);
  const itemsOf = childrenOf(rows.templateItems, row => row.templateId);
  const templates = rows.templates.map(template => ({
    ...template,
    items: itemsOf(template.id).map(({ templateId, order, ...item }) => item)
  }));
  // A built-in that this release does not have comes in as a custom exercise.
  const builtInIds = new Set(BUILT_IN_EXERCISES.map(({ id }) => id));
  const exercises = rows.exercises.map(exercise => ({
    ...exercise,
    builtIn: builtInIds.has(exercise.id)
  }));
  const { measurements, notes, setAside } = rows;
  return {
    exportedAt,
    settings: { ...settings, welcomed: true },
    records: {
      exercises,
      templates,
      measurements,
      notes,
      workouts,
      runs,
      setAside
    },
    routes,
    draft,
    run
  };
}
