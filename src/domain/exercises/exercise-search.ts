import { cachedPerObject } from '@/lib/collections';
import { compareText } from '@/lib/text';
import { matcherFor, wordsOf } from '@/lib/text-search';
import type { Exercise } from './exercise.types';

const keyOf = cachedPerObject(({ name }: Exercise) => wordsOf(name).join(' '));

export function compareNames(a: Exercise, b: Exercise): number {
  return compareText(keyOf(a), keyOf(b));
}

/** The exact name first, then recently used ones, then the shortest names. */
export function searchExercises(
  exercises: readonly Exercise[],
  query: string,
  recentIds: readonly string[]
): Exercise[] {
  const matches = matcherFor(query);
  const wanted = wordsOf(query);
  const rankOf = (exercise: Exercise): number => {
    const words = keyOf(exercise).split(' ');
    if (words.join('') === wanted.join('')) return -2;
    if (words.every(word => wanted.includes(word))) return -1;
    const recency = recentIds.indexOf(exercise.id);
    return recency >= 0 ? recency : recentIds.length + words.length;
  };
  return exercises
    .filter(({ name }) => matches(name))
    .map(exercise => ({ exercise, rank: rankOf(exercise) }))
    .sort((a, b) => a.rank - b.rank || compareNames(a.exercise, b.exercise))
    .map(({ exercise }) => exercise);
}

/** Another exercise in the library with that name, in any case. */
export function namesakeOf(
  exercises: readonly Exercise[],
  id: string,
  name: string
): Exercise | undefined {
  const wanted = name.toLowerCase();
  return exercises.find(
    other =>
      other.id !== id && !other.deleted && other.name.toLowerCase() === wanted
  );
}
