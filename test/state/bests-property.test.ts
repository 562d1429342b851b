import fc from 'fast-check';
import {
  bestSetOf,
  liftSeries,
  recordHistory,
  repMaxesOf
} from '@/domain/lifting/lift-history';
import { finishWorkout, startWorkout } from '@/state/draft.actions';
import { deleteActivity } from '@/state/history.actions';
import { standingFor } from '@/state/lifting.queries';
import { runToastAction } from '@/state/toast.actions';
import { naiveLift, naiveRuns } from '../support/naive-bests';
import { NOW, openPhone } from '../support/phone';
import { hold, idOf, manualRun, set } from '../support/records';

const EXERCISES = ['Bench Press', 'Pull-Up', 'Plank'].map(idOf);
const METRICS = ['e1rm', 'maxWeight', 'mostReps', 'longestHold'];

const liftSet = fc
  .tuple(
    fc.constantFrom(null, 0, 60, 82.5, 90, 100, 100.004, 102.058283),
    fc.constantFrom(0, 1, 3, 5, 6, 12, 13),
    fc.constantFrom(true, true, false)
  )
  .map(args => set(...args));
const entry = fc.oneof(
  fc.record({
    exerciseId: fc.constantFrom(...EXERCISES.slice(0, 2)),
    sets: fc.array(liftSet, { minLength: 1, maxLength: 4 })
  }),
  fc.record({
    exerciseId: fc.constant(EXERCISES[2]),
    sets: fc.array(fc.constantFrom(0, 30, 60).map(hold), {
      minLength: 1,
      maxLength: 2
    })
  })
);
const exercises = fc.array(entry, { minLength: 1, maxLength: 4 });
// Few days, around a new year, so that records share days and change keys.
const stamp = fc.record({
  startedAt: fc
    .tuple(fc.constantFrom(1, 2, 165, 166, 530), fc.constantFrom(0, 9, 18))
    .map(([days, hours]) => NOW - (days * 24 + hours) * 3_600_000),
  utcOffsetMin: fc.constantFrom(-480, 0, 540)
});
const figures = fc.record({
  distanceM: fc.constantFrom(800, 5000, 5001, 12_000),
  durationSec: fc.constantFrom(1499, 1500, 3600)
});
const step = fc.record({
  kind: fc.constantFrom(
    'finish',
    'finish',
    'run',
    'edit',
    'backdate',
    'backdate',
    'delete',
    'undo',
    'exclude',
    'relaunch'
  ),
  pick: fc.nat(),
  exercises,
  stamp,
  figures
});

/** Does a step in the app, and the same to a plain list of records. */
function apply(phone, model, { kind, pick, exercises, stamp, figures }) {
  const { app } = phone;
  const chosen = model.records[pick % model.records.length];
  const save = record => {
    app.log.change({
      save: { [record.exercises ? 'workouts' : 'runs']: [record] }
    });
    model.records = [
      ...model.records.filter(({ id }) => id !== record.id),
      record
    ];
  };
  phone.time += 5 * 3_600_000;
  if (kind === 'finish') {
    startWorkout(app, { templateId: null, templateName: null, exercises });
    model.records.push({ ...finishWorkout(app), exercises });
  } else if (kind === 'run') {
    save({
      ...manualRun('2026-01-01'),
      id: phone.services.newId(),
      ...figures,
      ...stamp
    });
  } else if (kind === 'relaunch') {
    phone.relaunch();
    model.deleted = [];
  } else if (kind === 'undo' && model.deleted.length > 0) {
    const index = pick % model.deleted.length;
    runToastAction(app, phone.toasts()[index].id);
    model.records.push(...model.deleted.splice(index, 1));
  } else if (kind === 'delete' && chosen) {
    deleteActivity(app, chosen);
    model.records = model.records.filter(record => record !== chosen);
    model.deleted.push(chosen);
  } else if (chosen) {
    const opened = app.log[chosen.exercises ? 'workouts' : 'runs'].find(chosen);
    if (kind === 'edit')
      save({ ...opened, ...(opened.exercises ? { exercises } : figures) });
    if (kind === 'backdate') save({ ...opened, ...stamp });
    if (kind === 'exclude' && !opened.exercises)
      save({ ...opened, leftOutOfBests: !opened.leftOutOfBests });
  }
}

function storedLift(log, exerciseId, metric) {
  const sessions = log.sessions(exerciseId);
  const best = standingFor(log, exerciseId)?.[metric];
  const named = found => found && [found.workout.id, ...found.lift];
  return {
    best: best ? [best.id, Math.round(best.value * 100)] : null,
    records: recordHistory(sessions, metric)
      .map(({ mark }) => mark.id)
      .reverse(),
    series: liftSeries(sessions, metric).map(({ day, source }) => [
      day,
      source.id
    ]),
    bestSet: named(bestSetOf(sessions)),
    repMaxes: repMaxesOf(sessions).map(
      max => max && [max.workout.id, Math.round(max.lift[0] * 100)]
    )
  };
}

test('after any finishes, edits, backdates, deletes, undos and exclusions, bests equal a naive calculation', () => {
  fc.assert(
    fc.property(
      fc.array(step, { minLength: 10, maxLength: 30, size: 'max' }),
      steps => {
        let lastId = 0;
        const phone = openPhone({
          newId: () => String((++lastId * 7919) % 10_007)
        });
        const model = { records: [], deleted: [] };
        for (const each of steps) {
          apply(phone, model, each);
          const { log } = phone.app;
          const workouts = model.records.filter(record => record.exercises);
          const forAll = calculate =>
            EXERCISES.flatMap(id =>
              METRICS.map(metric => calculate(id, metric))
            );
          expect(forAll((id, metric) => storedLift(log, id, metric))).toEqual(
            forAll((id, metric) => naiveLift(workouts, id, metric))
          );
          expect(
            log.runBests().map(({ distanceM, id }) => ({
              distanceM,
              best: id,
              series: log.efforts(distanceM).map(effort => effort.id)
            }))
          ).toEqual(
            naiveRuns(model.records.filter(record => !record.exercises))
          );
        }
      }
    ),
    { seed: 4, numRuns: 60 }
  );
});
