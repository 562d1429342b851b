import { cachedPerObject } from '@/lib/collections';
import { compareText } from '@/lib/text';
import { matcherFor, wordsOf } from '@/lib/text-search';
import { listMuscles } from './exercise-labels';
import type { Exercise } from './exercise.types';
import { namesOf } from './names/built-in-names';
import { nameWords } from './names/name-words';

const keyOf = cachedPerObject(({ name }: Exercise) => wordsOf(name).join(' '));

const aliasesOf = cachedPerObject((exercise: Exercise) =>
  namesOf(exercise).map(name => nameWords(name).key.split(' '))
);

/** A letter or two is the start of a name, and not yet a word of its own. */
const MIN_ALIAS_LENGTH = 3;
/** Puts what is found by a muscle or another name after the rest. */
const INDIRECT_RANK = 1e6;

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
  const meant =
    query.length < MIN_ALIAS_LENGTH ? [] : nameWords(query).key.split(' ');
  const goesBy = (exercise: Exercise): boolean =>
    meant.length > 0 &&
    aliasesOf(exercise).some(words =>
      meant.every(
        part => part !== '' && words.some(word => word.startsWith(part))
      )
    );
  const wanted = wordsOf(query);
  const rankOf = (exercise: Exercise): number => {
    const words = keyOf(exercise).split(' ');
    if (words.join('') === wanted.join('')) return -2;
    if (
      meant.length > 0 &&
      aliasesOf(exercise).some(alias => alias.join() === meant.join())
    )
      return -1;
    const recency = recentIds.indexOf(exercise.id);
    const rank = recency >= 0 ? recency : recentIds.length + words.length;
    return matches(exercise.name) ? rank : rank + INDIRECT_RANK;
  };
  return exercises
    .filter(
      exercise =>
        matches(`${exercise.name} ${listMuscles(exercise.primaryMuscles)}`) ||
        goesBy(exercise)
    )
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
