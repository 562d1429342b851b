import { randomUUID } from 'node:crypto';
import { BUILT_IN_EXERCISES } from '@/domain/exercises/built-in-exercises';
import { buildGpsRun } from '@/domain/running/gps-run';

export const idOf = name =>
  BUILT_IN_EXERCISES.find(exercise => exercise.name === name)?.id ?? name;

export const set = (weightKg, reps, done = true) => ({
  weightKg,
  reps,
  durationSec: null,
  done
});
export const hold = durationSec => ({
  weightKg: null,
  reps: null,
  durationSec,
  done: true
});

const refAt = when => ({
  id: randomUUID(),
  startedAt: Date.parse(when.includes('T') ? when : `${when}T10:00:00Z`),
  utcOffsetMin: 0
});

/** `sets` maps a built-in's name, or a custom exercise's id, to its sets. */
export function workout(when, sets, more = {}) {
  const ref = refAt(when);
  return {
    ...ref,
    endedAt: ref.startedAt + 3_600_000,
    templateId: null,
    templateName: null,
    notes: '',
    exercises: Object.entries(sets).map(([name, rows]) => ({
      exerciseId: idOf(name),
      sets: rows
    })),
    fingerprint: null,
    ...more
  };
}

export const manualRun = (when, distanceM, durationSec, more = {}) => ({
  ...refAt(when),
  durationSec,
  distanceM,
  type: 'easy',
  treadmill: false,
  notes: '',
  leftOutOfBests: false,
  measured: null,
  fingerprint: null,
  ...more
});

export const customExercise = (name, more = {}) => ({
  id: randomUUID(),
  name,
  category: 'legs',
  primaryMuscles: ['quads'],
  secondaryMuscles: [],
  kind: 'weightReps',
  builtIn: false,
  hidden: false,
  deleted: false,
  createdAt: Date.parse('2026-01-01T00:00:00Z'),
  ...more
});

const DEGREES_PER_METRE = 180 / (Math.PI * 6_371_008.8);

/** A fix some metres east and north of a point on the equator. */
export const fixAt = (t, eastM, northM = 0, accuracyM = 5) => ({
  t,
  lat: northM * DEGREES_PER_METRE,
  lon: 10 + eastM * DEGREES_PER_METRE,
  accuracyM
});

/** Fixes along the equator at 5:00/km, one every `stepM`. */
export const steadyFixes = (start, metres, { fromM = 0, stepM = 20 } = {}) =>
  Array.from({ length: metres / stepM + 1 }, (_, i) =>
    fixAt(start + i * stepM * 300, fromM + i * stepM)
  );

/** A `{ run, route }` at 5:00/km. */
export function gpsRun(when, metres) {
  const ref = refAt(when);
  const fixes = steadyFixes(ref.startedAt, metres);
  return buildGpsRun({
    ...ref,
    endedAt: fixes.at(-1).t,
    pauses: [],
    fixes,
    type: 'easy',
    notes: ''
  });
}

export function saveGpsRun(app, { run, route }) {
  app.log.change({ save: { runs: [run] }, routes: new Map([[run.id, route]]) });
  return run;
}
