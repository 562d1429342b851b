import { estimateOneRepMax } from '@/domain/lifting/estimate';
import { marksOf } from '@/domain/lifting/lift-bests';
import {
  describeEstimate,
  formatChange,
  formatLift,
  formatMetric
} from '@/domain/lifting/lift-format';
import { bestSetOf, liftSeries } from '@/domain/lifting/lift-history';
import { repsToBeat } from '@/domain/lifting/live-bests';
import { isoDay } from '@/domain/time/day';
import { toStored } from '@/domain/units/units';
import {
  deleteExercise,
  hasSets,
  setExerciseHidden
} from '@/state/exercise.actions';
import { deleteActivity } from '@/state/history.actions';
import { bestsHeldBy, standingFor } from '@/state/lifting.queries';
import { saveWorkouts } from '../support/lifting';
import { openPhone } from '../support/phone';
import { customExercise, hold, idOf, set, workout } from '../support/records';

const BENCH = idOf('Bench Press');
let app;
beforeEach(() => ({ app } = openPhone()));

function logSets(date, sets, name = 'Bench Press') {
  const saved = workout(date, { [name]: sets });
  saveWorkouts(app, saved);
  return saved;
}

function bests(name = 'Bench Press', unit = 'kg') {
  const marks = marksOf(
    standingFor(app.log, idOf(name)),
    app.log.exercises.get(idOf(name)).kind
  );
  return Object.fromEntries(
    marks.map(({ metric, mark }) => [
      metric,
      formatMetric(metric, mark.value, unit)
    ])
  );
}

const newBests = saved =>
  bestsHeldBy(app.log, saved).map(({ metric, previous }) => [
    metric,
    previous ? 'beaten' : 'first'
  ]);

test.each([
  [100, 1, 100],
  [100, 12, 140],
  [100, 13, null],
  [100, 0, null],
  [0, 5, null]
])('%d kg × %d gives an estimate of %p', (kg, reps, estimate) => {
  expect(estimateOneRepMax(kg, reps)).toBe(estimate);
});

test('100 × 17 counts as heaviest, has no estimate or chart point, and says why', () => {
  logSets('2026-05-01', [set(100, 17)]);
  expect(bests()).toEqual({ maxWeight: '100 kg' });
  expect(liftSeries(app.log.sessions(BENCH), 'e1rm')).toEqual([]);
  expect(describeEstimate(set(100, 17), 'weightReps', 'kg')).toBe(
    'No estimate above 12 reps'
  );
});

test('a day with 100 × 5, 110 × 1 and 60 × 12 is one point, 116.7 from 100 × 5', () => {
  logSets('2026-05-01T08:00:00Z', [set(110, 1)]);
  logSets('2026-05-01T18:00:00Z', [
    set(100, 5),
    set(60, 12),
    set(200, 3, false)
  ]);
  expect(liftSeries(app.log.sessions(BENCH), 'e1rm')).toMatchObject([
    { value: expect.closeTo(116.67), source: { weightKg: 100, reps: 5 } }
  ]);
  expect(bests()).toEqual({ e1rm: '116.7 kg', maxWeight: '110 kg' });
});

test('a workout from 23:30 to 00:40 counts on the first day', () => {
  logSets('2026-05-31T23:30:00Z', [set(100, 5)]);
  expect(
    liftSeries(app.log.sessions(BENCH), 'e1rm').map(({ day }) => isoDay(day))
  ).toEqual(['2026-05-31']);
  expect(app.log.workouts.months()).toEqual(['2026-05']);
});

test('a best needs at least one rep', () => {
  logSets('2026-05-01', [set(100, 5), set(140, 0)]);
  expect(bests().maxWeight).toBe('100 kg');
});

test('45 lb × 5, later × 10, is a new best set and estimate but no new heaviest', () => {
  logSets('2026-05-01', [set(toStored(45, 'lb'), 5)]);
  const later = logSets('2026-05-08', [set(toStored(45, 'lb'), 10)]);
  expect(
    formatLift(bestSetOf(app.log.sessions(BENCH)).lift, 'weightReps', 'lb')
  ).toBe('45 lb × 10');
  expect(bests('Bench Press', 'lb').e1rm).toBe('60.0 lb');
  expect(newBests(later)).toEqual([['e1rm', 'beaten']]);
});

test('82.5 × 6 keeps its estimate against a later 90 × 3, and was itself a first', () => {
  const first = logSets('2025-05-01', [set(82.5, 6)]);
  expect(newBests(first)).toEqual([
    ['e1rm', 'first'],
    ['maxWeight', 'first']
  ]);
  expect(newBests(logSets('2026-05-08', [set(90, 3)]))).toEqual([
    ['maxWeight', 'beaten']
  ]);
  expect(standingFor(app.log, BENCH).e1rm.id).toBe(first.id);
});

test('of 100, 120 and 110, deleting the 120 leaves 110', () => {
  const [, top] = [100, 120, 110].map((kg, i) =>
    logSets(`2026-05-0${i + 1}`, [set(kg, 1)])
  );
  deleteActivity(app, top);
  expect(bests().e1rm).toBe('110.0 kg');
});

test('an exercise that appears twice is merged', () => {
  const twice = workout('2026-05-01', { 'Bench Press': [set(100, 5)] });
  twice.exercises.push({ exerciseId: BENCH, sets: [set(110, 1)] });
  saveWorkouts(app, twice);
  expect(app.log.sessions(BENCH)).toHaveLength(1);
  expect(bests()).toEqual({ e1rm: '116.7 kg', maxWeight: '110 kg' });
});

test('a bodyweight exercise has most reps, and an estimate once a set has load', () => {
  logSets('2026-05-01', [set(null, 14)], 'Pull-Up');
  expect(bests('Pull-Up')).toEqual({ mostReps: '14 reps' });
  logSets('2026-05-08', [set(20, 6)], 'Pull-Up');
  expect(bests('Pull-Up')).toEqual({
    mostReps: '14 reps',
    e1rm: '24.0 kg',
    maxWeight: '20 kg'
  });
});

test('a timed exercise has its longest hold', () => {
  logSets(
    '2026-05-01',
    [hold(60), hold(95), { ...hold(300), done: false }],
    'Plank'
  );
  expect(bests('Plank')).toEqual({ longestHold: '1:35' });
});

test('with a best of 116.7 kg, 105 kg needs 4 reps, and 80 kg more than 12', () => {
  const best = estimateOneRepMax(100, 5);
  expect(repsToBeat(best, 105)).toEqual({ reps: 4, estimateKg: 119 });
  expect(repsToBeat(best, 100).reps).toBe(6);
  expect(repsToBeat(best, 80)).toBeNull();
});

test('a margin adds up with the figures as shown, and a real one is never zero', () => {
  expect(formatChange('e1rm', 116.67, 119.04, 'kg')).toBe('+2.3 kg');
  expect(formatChange('e1rm', 116.67, 116.7, 'kg')).toBe('+0.03 kg');
  expect(formatChange('maxWeight', 102.5, 100, 'kg')).toBe('−2.5 kg');
});

test('a deleted custom exercise leaves templates, and keeps its name and bests', () => {
  const sled = customExercise('Sled March');
  const items = [sled.id, BENCH].map(exerciseId => ({
    id: exerciseId,
    exerciseId,
    targetSets: 3,
    targetReps: null,
    targetWeightKg: null
  }));
  app.log.change({
    save: {
      exercises: [sled],
      templates: [{ id: 't', name: 'Legs', items, createdAt: 0, updatedAt: 0 }]
    }
  });
  expect(hasSets(app, sled.id)).toBe(false);
  logSets('2026-04-01', [set(50, 1, false)], sled.id);
  expect(hasSets(app, sled.id)).toBe(true);
  logSets('2026-05-01', [set(80, 1)], sled.id);
  deleteExercise(app, sled);
  expect(app.log.templates()[0].items).toEqual([items[1]]);
  expect(app.log.exercises.get(sled.id)).toMatchObject({
    name: 'Sled March',
    deleted: true
  });
  expect(bests(sled.id).maxWeight).toBe('80 kg');
});

test('hiding a built-in keeps its bests', () => {
  logSets('2026-05-01', [set(100, 5)]);
  setExerciseHidden(app, app.log.exercises.get(BENCH), true);
  expect(app.log.exercises.get(BENCH).hidden).toBe(true);
  expect(bests().e1rm).toBe('116.7 kg');
  setExerciseHidden(app, app.log.exercises.get(BENCH), false);
  expect(app.log.exercises.get(BENCH).hidden).toBe(false);
});

test('a deleted custom exercise that was never used is gone altogether', () => {
  const sled = customExercise('Sled March');
  app.log.change({ save: { exercises: [sled] } });
  deleteExercise(app, sled);
  expect(app.log.exercises.all().filter(({ builtIn }) => !builtIn)).toEqual([]);
});

test('the series marks record days, and holds the best through a deload', () => {
  [100, 110, 80, 110, 115].forEach((kg, i) =>
    logSets(`2026-05-0${i + 1}`, [set(kg, 1)])
  );
  logSets('2026-05-03T20:00:00Z', [set(90, 1)]);
  expect(
    liftSeries(app.log.sessions(BENCH), 'e1rm').map(
      ({ value, best, record }) => [value, best, record]
    )
  ).toEqual([
    [100, 100, true],
    [110, 110, true],
    [90, 110, false],
    [110, 110, false],
    [115, 115, true]
  ]);
});
