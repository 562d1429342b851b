import type { WorkoutDraft } from '@/domain/lifting/draft.types';
import type { Workout } from '@/domain/lifting/workout.types';
import { packFixes } from '@/domain/running/fix-packing';
import type { Recording } from '@/domain/running/recording.types';
import type { Fix, Run } from '@/domain/running/run.types';
import type { RecordRef } from '@/domain/time/stamp';
import type { Log } from '../log';
import { toIso, type Collection, type FileRow } from './backup-format';

/** What is in progress, which memory may hold more of than storage. */
export interface InProgress {
  draft: WorkoutDraft | null;
  run: { recording: Recording; fixes: readonly Fix[] } | null;
}

/** A collection's rows in small batches, each made only when it is written. */
type Batches<Row> = (() => Row[])[];

type BackupRows = { [Name in Collection]: Batches<FileRow<Name>> } & {
  personalBests: Batches<object>;
};

const withIsoDates = <T extends { createdAt: number; updatedAt: number }>(
  record: T
): Omit<T, 'createdAt' | 'updatedAt'> & {
  createdAt: string;
  updatedAt: string;
} => ({
  ...record,
  createdAt: toIso(record.createdAt),
  updatedAt: toIso(record.updatedAt)
});

function workoutRow(workout: Workout | WorkoutDraft): FileRow<'workouts'> {
  const { id, utcOffsetMin, templateId, notes } = workout;
  const shared = {
    id,
    startedAt: toIso(workout.startedAt),
    utcOffsetMin,
    templateId,
    notes
  };
  if ('endedAt' in workout) {
    return {
      ...shared,
      endedAt: toIso(workout.endedAt),
      status: 'completed',
      fingerprint: workout.fingerprint
    };
  }
  const lastTickAt =
    workout.lastTickAt === null ? undefined : toIso(workout.lastTickAt);
  return {
    ...shared,
    endedAt: null,
    status: 'draft',
    fingerprint: null,
    lastTickAt
  };
}

/** A finished workout's exercises and sets are named by their position. */
const idAt = (child: object, parentId: string, order: number): string =>
  'id' in child ? String(child.id) : `${parentId}.${order}`;

function entryRows({
  id,
  exercises
}: Workout | WorkoutDraft): FileRow<'workoutExercises'>[] {
  return exercises.map((entry, order) => ({
    id: idAt(entry, id, order),
    workoutId: id,
    exerciseId: entry.exerciseId,
    order
  }));
}

function setRows({ id, exercises }: Workout | WorkoutDraft): FileRow<'sets'>[] {
  return exercises.flatMap((entry, position) => {
    const workoutExerciseId = idAt(entry, id, position);
    return entry.sets.map((set, order) => ({
      id: idAt(set, workoutExerciseId, order),
      workoutExerciseId,
      order,
      ...set
    }));
  });
}

function runRow(run: Run): FileRow<'runs'> {
  const { measured } = run;
  return {
    ...run,
    startedAt: toIso(run.startedAt),
    source: measured ? 'gps' : 'manual',
    status: 'completed',
    measured: measured && { ...measured, endedAt: toIso(measured.endedAt) }
  };
}

function recordingRow({
  id,
  startedAt,
  utcOffsetMin,
  pausedAt,
  type,
  notes
}: Recording): FileRow<'runs'> {
  return {
    id,
    startedAt: toIso(startedAt),
    utcOffsetMin,
    durationSec: 0,
    distanceM: 0,
    type,
    treadmill: false,
    notes,
    leftOutOfBests: false,
    measured: null,
    fingerprint: null,
    source: 'gps',
    ...(pausedAt === null
      ? { status: 'recording' }
      : { status: 'paused', pausedAt: toIso(pausedAt) })
  };
}

/** For whoever reads the file. A restore works them out again. */
function bestRows(log: Log): object[] {
  const source = (ref: RecordRef): object => ({
    sourceId: ref.id,
    achievedAt: toIso(ref.startedAt)
  });
  const lifts = log.liftStandings().flatMap(({ exerciseId, ...bests }) =>
    (['e1rm', 'maxWeight'] as const).flatMap(kind => {
      const mark = bests[kind];
      return mark
        ? {
            id: `${kind}.${exerciseId}`,
            kind,
            exerciseId,
            distanceM: null,
            value: mark.value,
            ...source(mark)
          }
        : [];
    })
  );
  const kind = 'runDistanceTime';
  const runs = log.runBests().map(({ distanceM, seconds, ...run }) => ({
    id: `${kind}.${distanceM}`,
    kind,
    exerciseId: null,
    distanceM,
    value: seconds,
    ...source(run)
  }));
  return [...lifts, ...runs];
}

export function backupRows(log: Log, { draft, run }: InProgress): BackupRows {
  const workouts = [...log.workouts.all(), ...(draft ? [draft] : [])];
  const runs = log.runs.all();
  // Packed now, because a live run's fixes go on growing.
  const livePoints = run
    ? [
        {
          runId: run.recording.id,
          points: packFixes(run.fixes),
          pauses: run.recording.pauses
        }
      ]
    : [];
  const used = [
    ...workouts.flatMap(({ exercises }) => exercises),
    ...log.templates().flatMap(({ items }) => items)
  ];
  const exerciseIds = new Set([
    ...log.exercises.all().map(({ id }) => id),
    ...used.map(({ exerciseId }) => exerciseId)
  ]);
  return {
    exercises: [
      () =>
        [...exerciseIds]
          .map(id => log.exercises.get(id))
          .map(exercise => ({
            ...exercise,
            createdAt: toIso(exercise.createdAt)
          }))
    ],
    workouts: workouts.map(workout => () => [workoutRow(workout)]),
    workoutExercises: workouts.map(workout => () => entryRows(workout)),
    sets: workouts.map(workout => () => setRows(workout)),
    templates: [
      () =>
        log.templates().map(({ items, ...template }) => withIsoDates(template))
    ],
    templateItems: [
      () =>
        log
          .templates()
          .flatMap(({ id, items }) =>
            items.map((item, order) => ({ ...item, templateId: id, order }))
          )
    ],
    runs: [
      ...runs.map(each => () => [runRow(each)]),
      () => (run ? [recordingRow(run.recording)] : [])
    ],
    runPoints: [
      ...runs
        .filter(({ measured }) => measured)
        .map(each => () => {
          const route = log.route(each);
          return route ? [{ runId: each.id, ...route }] : [];
        }),
      () => livePoints
    ],
    personalBests: [() => bestRows(log)],
    measurements: [() => log.measurements()],
    notes: log.notes().map(note => () => [withIsoDates(note)]),
    // Last, so that it has whatever the reads above had to set aside.
    setAside: [() => log.setAside()]
  };
}
