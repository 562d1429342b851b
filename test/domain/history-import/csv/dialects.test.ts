import { fixture, strong } from '../../../fixtures/history/history-files';
import { METRIC, planFiles, refusalOf, wallTime } from '../plan-files';

const minutes = ({ startedAt, endedAt }) => (endedAt - startedAt) / 60_000;

describe('Strong', () => {
  test('with no units', async () => {
    const plan = await planFiles(fixture('strong-no-units.csv'), {
      choices: METRIC
    });
    expect(plan.lines).toEqual([
      ['Bench Press 40x10 82.5x5', 'Plank 60s'],
      ['Squat 110x3']
    ]);
    expect(plan.workouts.map(minutes)).toEqual([65, 45]);
    expect(plan.workouts[0].notes).toBe(
      'Push\nSlept well\nBench Press (Barbell): Slow, then fast'
    );
    expect(plan.runs).toMatchObject([
      {
        run: {
          distanceM: 2500,
          durationSec: 780,
          treadmill: true,
          measured: null
        }
      }
    ]);
    expect(plan.left).toEqual({
      rest: '1 rest timer',
      rpe: 'The RPE on 1 set',
      tag: 'The tag on 1 set'
    });
  });

  test('with a unit on each row', async () => {
    const plan = await planFiles(fixture('strong-row-units.csv'));
    expect(plan.lines).toEqual([
      ['Deadlift 142.5x5'],
      ['Deadlift 151.95x2', 'Chin-Up 11.34x6']
    ]);
    expect(plan.workouts[0].notes).toBe('A\nFirst line\nSecond line');
    expect(plan.runs[0].run).toMatchObject({
      distanceM: 3218.688,
      treadmill: false
    });
  });

  test('with units in the header', async () => {
    const plan = await planFiles(fixture('strong-header-units.csv'));
    expect(plan.lines).toEqual([
      ['Overhead Press 20x8 52.5x4', 'Rowing Machine 470s']
    ]);
    expect(plan.workouts.map(minutes)).toEqual([50]);
    expect(plan.workouts[0].notes).toMatch(/New bar\n.*Elbows in\nRibs down/);
    expect(plan.runs[0].run.distanceM).toBe(5000);
    expect(plan.left).toMatchObject({
      rest: '1 rest timer',
      distance: 'The distance on 1 set'
    });
    expect(plan.questions).toEqual([]);
  });

  test.each([
    ['kg', 'km', 'Squat 100x5', 2000],
    ['lb', 'mi', 'Squat 45.36x5', 3218.688]
  ])(
    'with columns headed only %s and %s',
    async (weight, distance, line, metres) => {
      const plan = await planFiles(
        [
          `Date,Workout Name,Exercise Name,Set Order,${weight},Reps,${distance},Seconds,Notes`,
          '2016-02-01 18:00:00,A,Squat,0,100.0,5,0.0,0,',
          '2016-02-01 18:00:00,A,Running,0,0.0,0,2.0,900,'
        ].join('\n')
      );
      expect(plan.lines).toEqual([[line]]);
      expect(plan.runs[0].run.distanceM).toBe(metres);
      expect(plan.questions).toEqual([]);
    }
  );

  test('a run that nobody could have run is left out of bests', async () => {
    const plan = await planFiles(
      strong(
        '2024-03-04 18:00:00,Running,,,3000,20',
        '2024-03-06 18:00:00,Running,,,1000,150',
        '2024-03-08 18:00:00,Running,,,100,11'
      )
    );
    expect(plan.runs.map(({ run }) => run.leftOutOfBests)).toEqual([
      true,
      false,
      false
    ]);
    expect(plan.left).toEqual({ tooFast: 'The bests of 1 run' });
  });

  describe.each([
    [
      'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
      'A',
      'Ruhezeit'
    ],
    [
      "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre des séries,Poids,Réps,Distance,Secondes,Notes,Notes d'entraînement,RPE",
      'É',
      'Minuteur de repos'
    ],
    [
      '日期,锻炼名称,时长,运动名称,设置顺序,重量,次,距离,秒,备注,锻炼备注,RPE',
      '热',
      '休息'
    ],
    [
      'Fecha,Entrenamiento,Duración,Ejercicio,Serie,Peso,Repeticiones,Distancia,Segundos,Notas,Notas del entrenamiento,RPE',
      'C',
      'Descanso'
    ]
  ])('under %s', (header, marker, rest) => {
    test.each([[[]], [[2]], [[9, 10]], [[2, 9, 10]]])(
      'without columns %j',
      async dropped => {
        const text = [
          header,
          `2025-08-04 09:00:00,A,1h,Squat (Barbell),${marker},60.0,5.0,0,0.0,,,`,
          `2025-08-04 09:00:00,A,1h,Plank,${marker},0,0.0,0,30.0,,,`,
          `2025-08-04 09:00:00,A,1h,Plank,${rest},0,0.0,0,90.0,,,`
        ].map(line => line.split(',').filter((_, i) => !dropped.includes(i)));
        const plan = await planFiles(text.join('\n'), { choices: METRIC });
        expect(plan.lines).toEqual([['Squat 60x5', 'Plank 30s']]);
      }
    );
  });

  const lasting = length =>
    planFiles(strong('2024-03-04 18:00:00,Squat,100,5').replace('1h', length));

  test.each([
    ['2h 38m', 158],
    ['31min', 31],
    ['0s', 0],
    ['1小时13分钟', 73],
    ['1 Std. 5 Min.', 65],
    ['1ч 20мин', 80],
    ['1시간 2분', 62],
    ['1:15:00', 75],
    ['', 0]
  ])('a workout of "%s" lasts %i minutes', async (length, expected) => {
    const plan = await lasting(length);
    expect(minutes(plan.workouts[0])).toBe(expected);
    expect(plan.left).toEqual({});
  });

  test.each(['83h 31m', '3d 2h', '5 glorp'])(
    'a workout of "%s" comes in without its duration',
    async length => {
      const plan = await lasting(length);
      expect(minutes(plan.workouts[0])).toBe(0);
      expect(plan.left).toEqual({ length: 'The duration of 1 workout' });
    }
  );
});

describe('Hevy', () => {
  test('comes in oldest first, with assistance left off', async () => {
    const plan = await planFiles(fixture('hevy.csv'));
    expect(plan.lines).toEqual([
      ['Bench Press 90x4'],
      ['Assisted Pull-Up x8', 'Shrug (Cable) 42.5x12 30x15']
    ]);
    expect(plan.workouts.map(wallTime)).toEqual([
      '2024-06-03 15:36',
      '2024-07-23 23:30'
    ]);
    expect(plan.workouts.map(minutes)).toEqual([54, 70]);
    expect(plan.workouts[1].notes).toBe(
      'Pull\nLate one\nShrug (Cable): Pause at the top'
    );
    expect(plan.runs[0].run).toMatchObject({
      distanceM: 3125,
      treadmill: true
    });
    expect(Object.keys(plan.left)).toEqual([
      'assistance',
      'rpe',
      'tag',
      'superset'
    ]);
  });

  test('has independent units for weight and distance', async () => {
    const inPounds = await planFiles(
      fixture('hevy.csv').replace('_kg', '_lbs')
    );
    expect(inPounds.lines[0]).toEqual(['Bench Press 40.82x4']);
    expect(inPounds.runs[0].run.distanceM).toBe(3125);
    const inMiles = await planFiles(
      fixture('hevy.csv').replace('_km', '_miles')
    );
    expect(inMiles.lines[0]).toEqual(['Bench Press 90x4']);
    expect(inMiles.runs[0].run.distanceM).toBeCloseTo(5029.2);
  });
});

describe('FitNotes', () => {
  test('makes a workout of a day, and keeps identical rows', async () => {
    const plan = await planFiles(fixture('fitnotes.csv'));
    expect(plan.lines).toEqual([
      ['Squat 97.5x5 97.5x5', 'Sandbag Shouldering 45.36x4', 'Cycling 1800s']
    ]);
    expect(wallTime(plan.workouts[0])).toBe('2019-09-23 12:00');
    expect(plan.runs[0].run).toMatchObject({
      distanceM: 1500,
      durationSec: 405,
      notes: 'Windy'
    });
  });

  test('takes the weight that was typed from a column for each unit', async () => {
    const plan = await planFiles(
      [
        'Date,Exercise,Category,Weight (kg),Weight (lbs),Reps,Distance,Distance Unit,Time,Notes,Kind',
        ...['62.50,137.79', '61.23,135.00', ',225', '80,'].map(
          weights => `2024-03-04,Squat,Legs,${weights},5,,,,,wr`
        )
      ].join('\n')
    );
    expect(plan.workouts[0].exercises[0].sets.map(set => set.weightKg)).toEqual(
      [62.5, 61.23497, 102.05828, 80].map(kg => expect.closeTo(kg, 4))
    );
  });

  const withRow = row =>
    `Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time,Comment\n2024-03-04,${row}`;

  test.each([
    ['Row (Wide, Slow),Back,40.0,kgs,8,,,,', 'Row (Wide, Slow) 40x8', ''],
    ['Curl (7,7,7),Biceps,20.0,kgs,21,,,,', 'Curl (7,7,7) 20x21', ''],
    ['Hang, One Arm,Back,,,,,,0:00:30,', 'Hang, One Arm 30s', ''],
    ['Squat,Legs, Heavy,90.0,kgs,5,,,,', 'Squat 90x5', ''],
    ['Squat,Legs,90.0,kgs,5,,,,Easy, add 5', 'Squat 90x5', 'Squat: Easy, add 5']
  ])('reads the unquoted commas of %s', async (row, line, notes) => {
    const plan = await planFiles(withRow(row));
    expect([plan.lines, plan.workouts[0].notes]).toEqual([[[line]], notes]);
  });

  test.each([
    'Squat,Legs,62,5,kgs,5,,,,',
    'Squat, Low,Legs,62,5,kgs,5,,,,Easy, add 5'
  ])('does not take the decimal comma of %s for one of them', async row => {
    expect(await refusalOf(withRow(row))).toMatch(/Row 2 has 1\d columns/);
  });

  test.each([
    ['lbs', 'Squat 45.36x5'],
    ['kgs', 'Squat 100x5']
  ])('reads Weight (%s)', async (unit, line) => {
    const plan = await planFiles(
      `Date,Exercise,Category,Weight (${unit}),Reps,Distance,Distance Unit,Time\n2018-06-04,Barbell Squat,Legs,100.0,5,,,`
    );
    expect(plan.lines).toEqual([[line]]);
  });
});
