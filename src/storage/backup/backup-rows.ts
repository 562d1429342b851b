import type { WorkoutDraft } from '@/domain/lifting/draft.types';
import { packFixes } from '@/domain/running/fix-packing';
import type { Recording } from '@/domain/running/recording.types';
import type { Fix } from '@/domain/running/run.types';
import type { RecordRef } from '@/domain/time/stamp';
import { groupBy } from '@/lib/collections';
import type { Log } from '../log';
import { toIso, type Collection, type FileRow } from './backup-format';
import {
  entryRows,
  recordingRow,
  runRow,
  setRows,
  withIsoDates,
  workoutRow
} from './record-rows';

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

/** Damage can leave a record in two months, which a restore would refuse. */
function oncePerId<T extends RecordRef>(records: T[]): T[] {
  return [...groupBy(records, ({ id }) => id).values()].map(([first]) => first);
}

export function backupRows(log: Log, { draft, run }: InProgress): BackupRows {
  const workouts = oncePerId([
    ...log.workouts.all(),
    ...(draft ? [draft] : [])
  ]);
  const runs = oncePerId(log.runs.all());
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
    measurements: [
      () =>
        log
          .measurements()
          .map(each => ({ ...each, createdAt: toIso(each.createdAt) }))
    ],
    notes: log.notes().map(note => () => [withIsoDates(note)]),
    // Last, so that it has whatever the reads above had to set aside.
    setAside: [() => log.setAside()]
  };
}
