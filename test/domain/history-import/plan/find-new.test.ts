import {
  fitNotesDay,
  fixture,
  FIXTURES,
  strong
} from '../../../fixtures/history/history-files';
import { zone } from '../../../support/zones';
import { METRIC, planFiles, wallTime } from '../plan-files';

const squatAt = (time, kg = 100) => `2024-03-${time}:00,Squat,${kg},5`;
const addInTurn = async (first, second) =>
  planFiles(second, { after: await planFiles(first) });

describe.each(FIXTURES)('%s', name => {
  test('adds and asks nothing a second time, even in another zone', async () => {
    const after = await planFiles(fixture(name), { choices: METRIC });
    const again = await planFiles(fixture(name), {
      after,
      offsetAt: zone('Asia/Tokyo')
    });
    expect(again).toMatchObject({
      workouts: [],
      runs: [],
      exercises: [],
      questions: [],
      counts: {
        knownWorkouts: after.workouts.length,
        knownRuns: after.runs.length
      }
    });
  });

  test('counts once when it is picked twice', async () => {
    const once = await planFiles(fixture(name));
    const twice = await planFiles([fixture(name), fixture(name)]);
    expect(twice.lines).toEqual(once.lines);
    expect(twice.runs).toHaveLength(once.runs.length);
  });
});

test('a record is recognised however it was edited here', async () => {
  const after = await planFiles(fixture('hevy.csv'));
  for (const workout of after.workouts)
    Object.assign(workout, { startedAt: 0, notes: '', exercises: [] });
  Object.assign(after.runs[0].run, { startedAt: 0, distanceM: 1 });
  expect(await planFiles(fixture('hevy.csv'), { after })).toMatchObject({
    workouts: [],
    runs: []
  });
});

test.each(['04 19:30', '05 01:30', '05 04:00', '04 05:30'])(
  'a workout and run at 22:30 on the 4th are the same at %s',
  async time => {
    const at = start =>
      strong(squatAt(start), `2024-03-${start}:00,Running,,,5000,1500`);
    expect(await addInTurn(at('04 22:30'), at(time))).toMatchObject({
      workouts: [],
      runs: []
    });
  }
);

describe('two workouts in a day', () => {
  const both = strong(squatAt('04 07:00'), squatAt('04 10:00'));

  test('stay two even when identical', async () => {
    expect((await planFiles(both)).workouts).toHaveLength(2);
  });

  test.each([
    ['04 07:00', '2024-03-04 10:00'],
    ['04 10:00', '2024-03-04 07:00']
  ])('with the one at %s here, the other is added', async (time, added) => {
    const plan = await addInTurn(strong(squatAt(time)), both);
    expect(plan.workouts.map(wallTime)).toEqual([added]);
  });

  test("are told apart when a shift puts one at the other's time", async () => {
    const plan = await addInTurn(
      strong(squatAt('04 07:00')),
      strong(squatAt('04 04:00'), squatAt('04 07:00', 120))
    );
    expect(plan.lines).toEqual([['Squat 120x5']]);
    expect(plan.counts).toMatchObject({ workouts: 1, knownWorkouts: 1 });
  });

  test.each([
    squatAt('04 18:00', 105),
    '2024-03-04 18:00:00,Deadlift,100,5',
    squatAt('05 07:00')
  ])('may come in separate files: %s', async row => {
    const plan = await addInTurn(strong(squatAt('04 07:00')), strong(row));
    expect(plan.counts.workouts).toBe(1);
  });
});

test.each([
  ['a corrected set', text => text.replace(',90,4,', ',92.5,3,')],
  ['a new title', text => text.replaceAll('"Push"', '"Chest"')],
  [
    'translated names',
    text => text.replace('Bench Press (Barbell)', 'Supino (Barra)')
  ],
  [
    'other units and another zone',
    text =>
      text
        .replace('_kg', '_lbs')
        .replaceAll('15:36', '12:36')
        .replace(/(?<=[a-z]",)[\d.]+(?=,\d)/g, kg =>
          (kg / 0.45359237).toFixed(2)
        )
  ]
])('a later export with %s adds nothing', async (_, change) => {
  const text = fixture('hevy.csv');
  expect(await addInTurn(text, change(text))).toMatchObject({
    refusals: [],
    workouts: [],
    runs: []
  });
});

test('a workout that moved from Strong to Hevy comes in once', async () => {
  const plan = await planFiles([
    strong('2024-06-03 15:36:41,Bench Press (Barbell),90,4'),
    fixture('hevy.csv')
  ]);
  expect(plan.counts).toMatchObject({ workouts: 2, knownWorkouts: 1 });
});

describe('a FitNotes day that grew', () => {
  const morning = fitNotesDay('Squat,100,5', 'Squat,100,5');
  const evening = fitNotesDay(
    'Squat,60,8',
    'Squat,100,5',
    'Leg Press,150,10',
    'Squat,100,5',
    'Squat,100,5'
  );
  const whole = ['Squat 100x5 100x5 60x8 100x5', 'Leg Press 150x10'];

  test('gains only its new sets, once, and keeps edits made here', async () => {
    const after = await planFiles(morning);
    after.workouts[0].notes = 'Mine';
    const grown = await planFiles(evening, { after });
    expect(grown.lines).toEqual([whole]);
    expect(grown.workouts).toMatchObject([
      { id: after.workouts[0].id, notes: 'Mine' }
    ]);
    expect(grown.counts).toMatchObject({
      workouts: 0,
      grownWorkouts: 1,
      sets: 3
    });
    expect(after.workouts[0].exercises[0].sets).toHaveLength(2);
    expect(
      (await planFiles([evening, morning], { after: grown })).workouts
    ).toEqual([]);
  });

  test('is one workout when both exports are picked together', async () => {
    expect((await planFiles([morning, evening, morning])).lines).toEqual([
      whole
    ]);
  });

  test('does not repeat an exercise that was renamed meanwhile', async () => {
    const plan = await addInTurn(
      morning,
      fitNotesDay('Back Squat,100,5', 'Back Squat,100,5', 'Back Squat,105,3')
    );
    expect(plan.lines).toEqual([['Squat 100x5 100x5 105x3']]);
  });

  test('gains a second run', async () => {
    const text = fixture('fitnotes.csv');
    const plan = await addInTurn(
      text,
      `${text}2019-10-01,Running (Outdoor),Cardio,,,,3,km,0:15:00,`
    );
    expect(plan.runs).toMatchObject([{ run: { distanceM: 3000 } }]);
  });
});
