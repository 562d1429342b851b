import { createHash } from 'node:crypto';

import { BUILT_IN_EXERCISES } from '@/domain/exercises/built-in-exercises';
import { CATEGORIES, MUSCLES } from '@/domain/exercises/exercise.types';

test('every id keeps its exercise, since stored workouts refer to them', () => {
  const pairs = BUILT_IN_EXERCISES.map(({ id, name }) => `${id} ${name}`);
  const digest = createHash('sha256').update(pairs.sort().join('\n'));
  expect(digest.digest('hex')).toBe(
    '96cd30d8e620a5bef349f739ca6f791bc675d683347abcb3d1923e57c5a9f759'
  );
});

test('ids and names are unique', () => {
  const { length } = BUILT_IN_EXERCISES;
  expect(new Set(BUILT_IN_EXERCISES.map(e => e.id)).size).toBe(length);
  expect(new Set(BUILT_IN_EXERCISES.map(e => e.name)).size).toBe(length);
});

test.each(CATEGORIES)('%s has at least ten exercises', category => {
  const group = BUILT_IN_EXERCISES.filter(e => e.category === category);
  expect(group.length).toBeGreaterThanOrEqual(10);
});

test('every muscle is the main target of some exercise', () => {
  const targeted = new Set(BUILT_IN_EXERCISES.flatMap(e => e.primaryMuscles));
  expect(targeted).toEqual(new Set(MUSCLES));
});

test('each exercise has a primary muscle and counts no muscle twice', () => {
  for (const { primaryMuscles, secondaryMuscles } of BUILT_IN_EXERCISES) {
    const muscles = [...primaryMuscles, ...secondaryMuscles];
    expect(primaryMuscles).not.toEqual([]);
    expect([...new Set(muscles)]).toEqual(muscles);
  }
});
