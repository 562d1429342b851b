import fc from 'fast-check';
import { NO_CHOICES } from '@/domain/history-import/plan/questions';
import { Refusal } from '@/lib/refusal';
import { addHistory, previewHistory } from '@/state/history-import.actions';
import {
  fitNotesDay,
  fixture,
  FIXTURES,
  historyFile,
  strong
} from '../fixtures/history/history-files';
import { expectAllOrNothing } from '../support/any-failure';
import { contentsOf, derivedOf } from '../support/log-contents';
import { NOW, openPhone } from '../support/phone';

const METRIC = {
  ...NO_CHOICES,
  weightUnits: { 0: 'kg' },
  distanceUnits: { 0: 'km' }
};
const preview = ({ app }, ...texts) =>
  previewHistory(
    app,
    texts.map(text => historyFile(text))
  );

async function add(phone, ...texts) {
  const shown = await preview(phone, ...texts);
  const weightMeanings = Object.fromEntries(
    shown.plan.questions.map(({ key }) => [key, 'load'])
  );
  return addHistory(phone.app, shown, { ...METRIC, weightMeanings });
}

test('a preview writes nothing and releases its files', async () => {
  const phone = openPhone();
  phone.stores.reset();
  const files = [historyFile(fixture('hevy.csv')), historyFile('nonsense')];
  const { plan } = await previewHistory(phone.app, files);
  expect(plan.counts).toMatchObject({ workouts: 2, sets: 4 });
  expect(phone.stores.writes).toEqual([]);
  for (const file of files) expect(file.release).toHaveBeenCalledTimes(1);
});

test('added history gives bests and routes, and is known after a relaunch', async () => {
  const phone = openPhone();
  const texts = [
    strong('2024-03-04 18:00:00,Low Bar,120,5'),
    fixture('run.gpx')
  ];
  await add(phone, ...texts);
  const app = phone.relaunch();
  const before = contentsOf(app);
  expect(before).toMatchObject({
    exercises: [{ name: 'Low Bar' }],
    routes: [{ pauses: [{}] }]
  });
  expect(derivedOf(app)).toMatchObject({
    lifts: [{ exerciseId: before.exercises[0].id }],
    runs: [{ distanceM: 1000 }]
  });

  phone.stores.reset();
  expect((await add(phone, ...texts)).counts).toMatchObject({
    knownWorkouts: 1,
    knownRuns: 1
  });
  expect(phone.stores.writes).toEqual([]);
});

test('a double tap adds each record once', async () => {
  const phone = openPhone();
  const shown = await preview(phone, fixture('hevy.csv'));
  await Promise.all([1, 2].map(() => addHistory(phone.app, shown, NO_CHOICES)));
  const { workouts, runs, exercises } = contentsOf(phone.app);
  expect([workouts.length, runs.length, exercises.length]).toEqual([2, 1, 1]);
});

test('an edit made while the preview is open is kept', async () => {
  const phone = openPhone();
  await add(phone, fitNotesDay('Squat,100,5'));
  const shown = await preview(phone, fitNotesDay('Squat,100,5', 'Squat,110,3'));
  const [workout] = phone.app.log.workouts.all();
  phone.app.log.change({ save: { workouts: [{ ...workout, notes: 'Mine' }] } });
  await addHistory(phone.app, shown, NO_CHOICES);
  expect(phone.app.log.workouts.all()).toMatchObject([
    { notes: 'Mine', exercises: [{ sets: [{ reps: 5 }, { reps: 3 }] }] }
  ]);
});

test.each([
  ['names no weight unit', fixture('strong-no-units.csv'), {}],
  [
    'names no distance unit',
    fixture('strong-no-units.csv'),
    { weightUnits: { 0: 'kg' } }
  ],
  ['Chin Up is added load or body weight', fixture('strong-row-units.csv'), {}],
  ['1 set: Outside the limits', strong('2024-03-04 18:00:00,Squat,5000,5'), {}],
  ['The file is empty', '', {}]
])('adding is refused with "%s"', async (message, text, choices) => {
  const phone = openPhone();
  const adding = addHistory(phone.app, await preview(phone, text), {
    ...NO_CHOICES,
    ...choices
  });
  await expect(adding).rejects.toThrow(message);
  expect(phone.app.log.workouts.all()).toEqual([]);
});

test('adding history is all or nothing, whichever write fails', async () => {
  const base = openPhone();
  await add(base, fitNotesDay('Squat,100,5'));
  await expectAllOrNothing(base, {
    act: phone =>
      add(
        phone,
        fixture('hevy.csv'),
        fixture('run.gpx'),
        fitNotesDay('Squat,100,5', 'Squat,110,3')
      )
  });
});

const INSERTS = [
  '',
  ',',
  ';',
  '"',
  '\n',
  '\r',
  '.',
  '-',
  '0',
  '9',
  '99999',
  'e9',
  ':',
  ' ',
  '<',
  '>',
  '&',
  '/',
  '\0',
  '😀',
  '__proto__',
  'x'.repeat(70)
];
const mutation = fc.record({
  at: fc.noBias(fc.nat(5000)),
  remove: fc.constantFrom(0, 0, 1, 1, 1, 2, 10, 5000),
  insert: fc.constantFrom(...INSERTS)
});

test.each(FIXTURES)(
  'a mutated %s comes in whole and only once, or is refused',
  async name => {
    const outcomes = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.array(mutation, { minLength: 1, maxLength: 3 }),
        async mutations => {
          const text = mutations.reduce((whole, { at, remove, insert }) => {
            const from = at % (whole.length + 1);
            return whole.slice(0, from) + insert + whole.slice(from + remove);
          }, fixture(name));
          const phone = openPhone();
          const empty = contentsOf(phone.app);
          const outcome = await add(phone, text).catch(error => {
            if (!(error instanceof Refusal)) throw error;
            return error;
          });
          outcomes.add(outcome instanceof Refusal);
          const stored = contentsOf(phone.app);
          expect(contentsOf(phone.relaunch())).toEqual(stored);
          expect(phone.app.log.notices()).toEqual([]);
          if (outcome instanceof Refusal) {
            expect(outcome.message).toMatch(/: [A-Z].{10,}\.$/);
            expect(outcome.message).not.toMatch(/undefined|NaN/);
            expect(stored).toEqual(empty);
            return;
          }
          const records = [...stored.workouts, ...stored.runs];
          expect(records).toHaveLength(
            outcome.workouts.length + outcome.runs.length
          );
          expect(records.filter(({ startedAt }) => startedAt > NOW)).toEqual(
            []
          );
          expect(await add(phone, text)).toMatchObject({
            workouts: [],
            runs: []
          });
        }
      ),
      { seed: 20260615, numRuns: 150 }
    );
    expect(outcomes.size).toBe(2);
  }
);
