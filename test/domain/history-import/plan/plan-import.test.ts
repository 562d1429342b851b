import { sameBuiltIn } from '@/domain/exercises/names/built-in-names';
import { fixture, strong } from '../../../fixtures/history/history-files';
import { planFiles } from '../plan-files';

const workout = (...rows) =>
  strong(...rows.map(row => `2024-03-04 18:00:00,${row}`));
const unitless = (...rows) => workout(...rows).replace(/ \((kg|meters)\)/g, '');

describe('questions', () => {
  test.each([
    [['Squat,100,5'], ['weightUnits']],
    [['Running,0,0,5,1500'], ['distanceUnits']],
    [['Push Up,0,20', 'Cycling,0,0,20,3600', 'Pull Up (Assisted),30,8'], []]
  ])('%j asks for %j', async (rows, topics) => {
    const { questions } = await planFiles(unitless(...rows));
    expect(questions.map(each => each.topic)).toEqual(topics);
  });

  test('each file takes its own unit', async () => {
    const files = [
      unitless('Squat,100,5'),
      unitless('Squat,225,3').replace('03-04', '03-08')
    ];
    const plan = await planFiles(files, {
      choices: { weightUnits: { 0: 'kg', 1: 'lb' } }
    });
    expect(plan.lines).toEqual([['Squat 100x5'], ['Squat 102.06x3']]);
  });

  test.each([
    ['load', 'Pull-Up 70x8 72x6 x5'],
    ['bodyweight', 'Pull-Up x8 x6 x5']
  ])('weight on a bodyweight exercise may be %s', async (meaning, line) => {
    const text = workout('Pull Up,70,8', 'Pull Up,72,6', 'Pull Up,0,5');
    const { questions } = await planFiles(text);
    expect(questions).toMatchObject([
      { topic: 'weightMeanings', largest: 72, unit: 'kg' }
    ]);
    const choices = { weightMeanings: { [questions[0].key]: meaning } };
    expect((await planFiles(text, { choices })).lines).toEqual([[line]]);
  });
});

describe('custom exercises', () => {
  test('get a type that fits their rows, and the muscles of the nearest', async () => {
    const { exercises } = await planFiles(
      workout(
        'Spider Curl,,12',
        'spider curl,10,8',
        'Ring Dip,0,6',
        'Archer Pull Up,5,3',
        'Stretching,,,,300'
      )
    );
    expect(exercises).toMatchObject([
      {
        name: 'Spider Curl',
        kind: 'weightReps',
        category: 'arms',
        primaryMuscles: ['biceps'],
        builtIn: false
      },
      { name: 'Ring Dip', kind: 'bodyweightReps', category: 'chest' },
      { name: 'Archer Pull Up', kind: 'bodyweightReps', category: 'back' },
      { name: 'Stretching', kind: 'time', primaryMuscles: [] }
    ]);
  });

  test("fall back on FitNotes's category", async () => {
    const { exercises } = await planFiles(fixture('fitnotes.csv'));
    expect(exercises).toMatchObject([
      { name: 'Sandbag Shouldering', category: 'legs' }
    ]);
  });

  test('keep timed sets and reps apart, and are found again later', async () => {
    const long = 'Very '.repeat(12);
    const rows = [
      'Plank,,10',
      'Plank,,,,45',
      'Crawl,,8',
      'Crawl,,,,30',
      `${long}Left,5,5`,
      `${long}Right,5,5`
    ];
    const after = await planFiles(workout(...rows));
    expect(after.lines[0].slice(0, 4)).toEqual([
      'Plank (reps) x10',
      'Plank 45s',
      'Crawl x8',
      'Crawl (timed) 30s'
    ]);
    const [left, right] = after.exercises.slice(-2).map(each => each.name);
    expect([left.length, right.length, left === right]).toEqual([
      60,
      60,
      false
    ]);

    const later = await planFiles(
      workout(...rows).replaceAll('03-04', '04-04'),
      { after }
    );
    expect(later).toMatchObject({ lines: after.lines, exercises: [] });
  });

  test('can be pointed at an existing exercise that holds their sets', async () => {
    const text = workout('Squat,100,5', 'Low Bar,110,3');
    const { key } = (await planFiles(text)).matches.find(match => !match.known);
    const pointedAt = name =>
      planFiles(text, {
        choices: { exerciseIds: { [key]: sameBuiltIn(name).id } }
      });
    expect(await pointedAt('Squat')).toMatchObject({
      lines: [['Squat 100x5 110x3']],
      exercises: []
    });
    expect((await pointedAt('Assisted Dip')).lines).toEqual([
      ['Squat 100x5', 'Assisted Dip x3']
    ]);
    expect((await pointedAt('Plank')).lines).toEqual([
      ['Squat 100x5', 'Low Bar 110x3']
    ]);
  });
});

test('rows outside the limits are counted, and the others come in', async () => {
  const plan = await planFiles(
    workout(
      'Squat,1000,999',
      'Squat,140,0',
      'Squat,1000.5,1',
      'Squat,-5,5',
      'Squat,100,5.5',
      'Hopping,0,1000',
      'Plank,,,,86401',
      'Running,,,1000001,3600',
      'Squat,0,0',
      'Running,,,5000',
      'Yoke,100,0,20'
    )
  );
  expect(plan.lines).toEqual([['Squat 1000x999 140x0']]);
  expect(plan).toMatchObject({ runs: [], exercises: [] });
  expect(plan.left).toEqual({
    setLimits: '5 sets',
    runLimits: '1 run',
    blank: '3 rows'
  });
});

test('what a set cannot keep is counted', async () => {
  const plan = await planFiles(
    workout('Plank,10,,,60', 'Burpee,,20,,90', 'Chin Up,-15,8')
  );
  expect(plan.lines).toEqual([['Plank 60s', 'Burpee x20', 'Chin-Up x8']]);
  expect(Object.keys(plan.left)).toEqual([
    'assistance',
    'timedWeight',
    'repsTime'
  ]);
});

test('notes are cut at their limit, and that is counted', async () => {
  const plan = await planFiles(
    fixture('fitnotes.csv').replace('Windy', 'a'.repeat(30_000))
  );
  expect(plan.runs[0].run.notes).toHaveLength(20_000);
  expect(plan.left.longNotes).toBe('The end of 1 note');
});
