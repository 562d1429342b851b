import { BUILT_IN_EXERCISES } from '@/domain/exercises/built-in-exercises';
import {
  namesakeOf,
  searchExercises
} from '@/domain/exercises/exercise-search';
import { idOf } from '../../support/records';

const search = (query, recent = []) =>
  searchExercises(BUILT_IN_EXERCISES, query, recent.map(idOf)).map(
    ({ name }) => name
  );

test('the exact name comes first, then what was used recently', () => {
  expect(search('SQUÁT', ['Front Squat']).slice(0, 2)).toEqual([
    'Squat',
    'Front Squat'
  ]);
  expect(search('press bench')[0]).toBe('Bench Press');
  expect(search('pullup')[0]).toBe('Pull-Up');
});

test('a name is taken in any case, but not by the exercise itself', () => {
  expect(namesakeOf(BUILT_IN_EXERCISES, 'new', 'bench press').name).toBe(
    'Bench Press'
  );
  expect(
    namesakeOf(BUILT_IN_EXERCISES, idOf('Bench Press'), 'Bench Press')
  ).toBeUndefined();
});

test.each([
  ['squats', 'Squat'],
  ['back squat', 'Squat'],
  ['dips', 'Dip'],
  ['pull ups', 'Pull-Up'],
  ['barbell bench', 'Bench Press'],
  ['db curl', 'Dumbbell Curl'],
  ['rdl', 'Romanian Deadlift'],
  ['ohp', 'Overhead Press']
])('%p finds %s first', (query, name) => {
  expect(search(query)[0]).toBe(name);
});

test('a muscle finds its exercises, and nonsense finds none', () => {
  expect(search('abs')).toContain('Plank');
  expect(search('bicep curls')).toContain('Dumbbell Curl');
  expect(search('zzz')).toEqual([]);
});
