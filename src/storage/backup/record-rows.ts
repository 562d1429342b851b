import type { WorkoutDraft } from '@/domain/lifting/draft.types';
import type { Workout } from '@/domain/lifting/workout.types';
import type { Recording } from '@/domain/running/recording.types';
import type { Run } from '@/domain/running/run.types';
import { toIso, type FileRow } from './backup-format';

export const withIsoDates = <
  T extends { createdAt: number; updatedAt: number }
>(
  record: T
): Omit<T, 'createdAt' | 'updatedAt'> & {
  createdAt: string;
  updatedAt: string;
} => ({
  ...record,
  createdAt: toIso(record.createdAt),
  updatedAt: toIso(record.updatedAt)
});

const optionalIso = (instant: number | null): string | undefined =>
  instant === null ? undefined : toIso(instant);

export function workoutRow(
  workout: Workout | WorkoutDraft
): FileRow<'workouts'> {
  const { id, utcOffsetMin, templateId, templateName, notes } = workout;
  const shared = {
    id,
    startedAt: toIso(workout.startedAt),
    utcOffsetMin,
    templateId,
    templateName,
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
  const lastTickAt = optionalIso(workout.lastTickAt);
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

export function entryRows({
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

export function setRows({
  id,
  exercises
}: Workout | WorkoutDraft): FileRow<'sets'>[] {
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

export function runRow(run: Run): FileRow<'runs'> {
  const { measured } = run;
  return {
    ...run,
    startedAt: toIso(run.startedAt),
    source: measured ? 'gps' : 'manual',
    status: 'completed',
    measured: measured && { ...measured, endedAt: toIso(measured.endedAt) }
  };
}

export function recordingRow({
  id,
  startedAt,
  utcOffsetMin,
  pausedAt,
  silentSince,
  leftOutOfBests,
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
    leftOutOfBests,
    measured: null,
    fingerprint: null,
    source: 'gps',
    status: pausedAt === null ? 'recording' : 'paused',
    pausedAt: optionalIso(pausedAt),
    silentSince: optionalIso(silentSince)
  };
}
