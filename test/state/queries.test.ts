import { dayFromIso, HOUR_MS, isoDay } from '@/domain/time/day';
import { deleteActivity } from '@/state/history.actions';
import { historyPage } from '@/state/history.queries';
import {
  liftBoard,
  periodOf,
  runBoard,
  weeklyDistanceM,
  weeklyVolumeKg
} from '@/state/progress.queries';
import { muscleRecovery } from '@/state/recovery.queries';
import { rankedEfforts, runBestsHeldBy } from '@/state/running.queries';
import { deleteWithUndo } from '@/state/saving';
import { runToastAction } from '@/state/toast.actions';
import { fullPhone } from '../support/full-phone';
import { contentsOf, derivedOf } from '../support/log-contents';
import { NOW, openPhone } from '../support/phone';
import {
  customExercise,
  gpsRun,
  manualRun,
  saveGpsRun,
  set,
  workout
} from '../support/records';

const TODAY = dayFromIso('2026-06-15');

function logWith(save) {
  const { log } = openPhone().app;
  log.change({ save });
  return log;
}

describe('recovery', () => {
  const lift = customExercise('Lift', {
    primaryMuscles: ['quads'],
    secondaryMuscles: ['abs']
  });
  const of = (log, muscle, hours = 0) => {
    const { percent, band } = muscleRecovery(log, NOW + hours * HOUR_MS).find(
      each => each.muscle === muscle
    );
    return [percent, band];
  };

  test('a set adds 1 or 0.5, which fades from the workout’s end over the window', () => {
    const sets = [...Array(10).fill(set(100, 5)), set(100, 5, false)];
    const log = logWith({
      exercises: [lift],
      workouts: [workout('2026-06-15', { [lift.id]: sets }, { endedAt: NOW })]
    });
    expect([of(log, 'quads'), of(log, 'abs'), of(log, 'chest')]).toEqual([
      [0, 'red'],
      [50, 'amber'],
      [100, 'green']
    ]);
    expect(
      [0.394, 0.396, 0.794, 0.796, 1].map(share => of(log, 'quads', 72 * share))
    ).toEqual([
      [39, 'red'],
      [40, 'amber'],
      [79, 'amber'],
      [80, 'green'],
      [100, 'green']
    ]);
  });

  test('a run adds 0.3 a km to the legs', () => {
    const log = logWith({
      runs: [manualRun('2026-06-15T11:00:00Z', 10000, 3600)]
    });
    const loaded = muscleRecovery(log, NOW).filter(
      ({ activities }) => activities.length > 0
    );
    expect(loaded.map(({ muscle, percent }) => [muscle, percent])).toEqual([
      ['glutes', 70],
      ['quads', 70],
      ['hamstrings', 70],
      ['calves', 70]
    ]);
  });
});

test('weeks start on Monday, count done sets, and show zero without training', () => {
  const log = logWith({
    workouts: [
      workout('2026-05-31', { Squat: [set(100, 17), set(200, 3, false)] }),
      workout('2026-06-08', { Squat: [set(50, 2)] })
    ],
    runs: [manualRun('2026-06-01', 5000, 1500, { leftOutOfBests: true })]
  });
  const listed = query =>
    query(log, dayFromIso('2026-05-28'), dayFromIso('2026-06-08')).map(
      ({ monday, total }) => [isoDay(monday), total]
    );
  expect(listed(weeklyVolumeKg)).toEqual([
    ['2026-05-25', 1700],
    ['2026-06-01', 0],
    ['2026-06-08', 100]
  ]);
  expect(listed(weeklyDistanceM).map(([, total]) => total)).toEqual([
    0, 5000, 0
  ]);
});

test('a period has its own bests beside the all-time ones, and 90 days include today', () => {
  const dates = ['2025-12-31', '2026-03-17', '2026-03-18'];
  const log = logWith({
    workouts: [
      ...dates.map((date, i) =>
        workout(date, { Squat: [set(150 - 10 * i, 1)] })
      ),
      workout('2026-04-01', { Deadlift: [set(180, 1)] })
    ],
    runs: dates.map((date, i) => manualRun(date, 1000, 240 + 10 * i))
  });
  const rows = name => {
    const period = periodOf(name, TODAY);
    const [latest, squat] = liftBoard(log, period);
    const [kilometre] = runBoard(log, period);
    return [
      latest.exercise.name,
      squat.inPeriod.e1rm.value,
      squat.allTime.e1rm.value,
      kilometre.inPeriod.seconds,
      kilometre.allTime.seconds
    ];
  };
  expect(['all', 'year', 'recent'].map(rows)).toEqual([
    ['Deadlift', 150, 150, 240, 240],
    ['Deadlift', 140, 150, 250, 240],
    ['Deadlift', 130, 150, 260, 240]
  ]);
});

test('run times tie at whole seconds, and the earlier run keeps the best', () => {
  const runs = [
    manualRun('2025-05-01', 5000, 1500),
    manualRun('2026-05-08', 5000, 1499)
  ];
  const log = logWith({ runs });
  expect(rankedEfforts(log, runs[1]).map(({ rank }) => rank)).toEqual([2, 1]);
  expect(runBestsHeldBy(log, runs[1])).toMatchObject([
    { effort: { distanceM: 5000 }, previous: { seconds: 1500 } }
  ]);
});

test('History mixes both kinds newest first, and reads only the months it needs', () => {
  const [old, lift, run] = [
    workout('2026-03-01', {}),
    workout('2026-05-02', {}),
    manualRun('2026-05-03', 5000, 1500)
  ];
  const log = logWith({ workouts: [old, lift], runs: [run] });
  expect(historyPage(log, 'all', 1)).toEqual({
    months: [{ month: '2026-05', activities: [run, lift] }],
    complete: false
  });
  expect(
    historyPage(log, 'lifts', 9).months.flatMap(({ activities }) => activities)
  ).toEqual([lift, old]);
});

test('two quick deletes can both be undone, with the same ids, route and bests', () => {
  const phone = openPhone();
  const runs = [
    saveGpsRun(phone.app, gpsRun('2026-05-10', 1200)),
    saveGpsRun(phone.app, gpsRun('2026-05-11', 5200))
  ];
  const state = () => [contentsOf(phone.app), derivedOf(phone.app)];
  const before = state();
  // The second tap on the first run must not spoil its undo.
  expect([runs[0], ...runs].map(run => deleteActivity(phone.app, run))).toEqual(
    [true, false, true]
  );
  expect(phone.app.log.runBests()).toEqual([]);
  expect(phone.app.log.route(runs[0])).toBeUndefined();
  for (const { id } of phone.toasts()) runToastAction(phone.app, id);
  phone.relaunch();
  expect(state()).toEqual(before);
});

test('an undone weigh-in keeps its place within its day', () => {
  const phone = fullPhone();
  const [morning] = phone.app.log.measurements();
  const evening = { ...morning, id: 'evening', createdAt: NOW };
  phone.app.log.change({ save: { measurements: [evening] } });
  deleteWithUndo(phone.app, 'Measurement deleted', { measurements: [morning] });
  runToastAction(phone.app, phone.toasts()[0].id);
  expect(phone.app.log.measurements()).toEqual([morning, evening]);
});
