import { BUILT_IN_EXERCISES } from '@/domain/exercises/built-in-exercises';
import {
  nearestBuiltIn,
  sameBuiltIn
} from '@/domain/exercises/names/built-in-names';
import {
  OTHER_NAMES,
  UNSPOKEN_EQUIPMENT
} from '@/domain/exercises/names/other-names.data';

test('every listed name leads to its own exercise and no other', () => {
  const pairs = [
    ...BUILT_IN_EXERCISES.map(({ name }) => [name, name]),
    ...Object.entries(OTHER_NAMES).flatMap(([name, others]) =>
      others.map(other => [other, name])
    ),
    ...Object.entries(UNSPOKEN_EQUIPMENT).flatMap(([equipment, names]) =>
      names.map(name => [`${name} (${equipment})`, name])
    )
  ];
  expect(pairs.map(([given]) => [given, sameBuiltIn(given)?.name])).toEqual(
    pairs
  );
});

test.each([
  [
    'Bench Press',
    [
      'Bench Press (Barbell)',
      'Barbell Bench Press',
      'Flat Barbell Bench Press',
      'Supino (Barra)',
      'Bench Press (Bar)',
      'Жим лежа (Штанга)',
      '卧推 （杠铃）',
      'ベンチプレス (バーベル)',
      '벤치 프레스 (바벨)',
      'Bankdrücken (Langhantel)'
    ]
  ],
  ['Squat', ['Squat (Barbell)', 'barbell squats', 'Barbell Back Squat']],
  [
    'Deadlift',
    ['Deadlift (Barbell)', 'Conventional Deadlift', 'Soulevé de Terre (Barre)']
  ],
  ['Pull-Up', ['Pull Up', 'Pullups', 'Pull Up (Weighted)']],
  ['Dumbbell Curl', ['Bicep Curl (Dumbbell)', 'DB Biceps Curls']],
  ['Dumbbell Bench Press', ['Bench Press (Dumbbell)']],
  [
    'Smith Machine Squat',
    ['Squat (Smith Machine)', 'Sentadilla (Máquina Smith)']
  ],
  [
    'Barbell Row',
    ['Bent Over Barbell Row', 'Remo Inclinado (Barra)', 'Bent Over Row (Bar)']
  ],
  ['Overhead Press', ['Barbell Shoulder Press', 'Standing Military Press']],
  ['Lying Leg Curl', ['Curl de Piernas Acostado (Máquina)']],
  [
    'Close-Grip Bench Press',
    [
      'Bench Press - Close Grip (Barbell)',
      'Bench Press – Close Grip（Barbell）'
    ]
  ]
])('%s is found under other names', (name, others) => {
  expect(others.map(other => sameBuiltIn(other)?.name)).toEqual(
    others.map(() => name)
  );
});

test.each([
  ['Bench Press (Cable)', 'chest'],
  ['Paused Bench Press (Barbell)', 'chest'],
  ['Squat (Band)', 'quads'],
  ['Deadlift (Dumbbell)', 'lowerBack'],
  ['Standing Leg Curl', 'hamstrings'],
  ['Shoulder Press', 'frontDelts'],
  ['Safety Squat Bar', 'quads'],
  ['Присед (Гантели)', 'quads'],
  ['Spider Curl', 'biceps'],
  ['Donkey Calf Raise', 'calves']
])('%s is another lift, nearest to one for the %s', (name, muscle) => {
  expect(sameBuiltIn(name)).toBeUndefined();
  expect(nearestBuiltIn(name).primaryMuscles).toContain(muscle);
});

test.each([
  'Tibialis Raise',
  'Neck Extension',
  'Yoga',
  'Neck Curl',
  'Leg Warm Up',
  '瑜伽',
  '???'
])('nothing is near %s', name => {
  expect(nearestBuiltIn(name)).toBeUndefined();
});
