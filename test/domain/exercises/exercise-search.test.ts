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
