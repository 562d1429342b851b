import {
  isAssisted,
  isRunning,
  isTreadmill
} from '@/domain/history-import/names/activity-words';

test.each([
  ['Running', false],
  ['Running (Outdoor)', false],
  ['street_running', false],
  ['TrailRun', false],
  ['Corrida', false],
  ['跑步', false],
  ['Running (Treadmill)', true],
  ['Treadmill', true],
  ['Laufband', true],
  ['Беговая дорожка', true]
])('%s is running', (name, onTreadmill) => {
  expect([isRunning(name), isTreadmill(name)]).toEqual([true, onTreadmill]);
});

test.each([
  'Crunch',
  'Cycling',
  'Walking (Treadmill)',
  'Vélo de course',
  'Rowing (Machine)'
])('%s is not running', name => {
  expect(isRunning(name)).toBe(false);
});

test('assistance is recognised in translated names', () => {
  const assisted = [
    'Dip (Assisted)',
    'Pull Up (Band)',
    'Banded Chinups',
    'Barra Fixa (Assistida)',
    'Dominada (Asistida)',
    'Tractions Assistées',
    'Klimmzug (Unterstützt)'
  ];
  expect(
    [...assisted, 'Pull Up', 'Squat (Band)', 'Rowing Assis'].filter(isAssisted)
  ).toEqual(assisted);
});
