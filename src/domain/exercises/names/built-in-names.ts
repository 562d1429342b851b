import { BUILT_IN_EXERCISES } from '@/domain/exercises/built-in-exercises';
import type { Category, Exercise } from '@/domain/exercises/exercise.types';
import { sumOf } from '@/lib/numbers';
import { nameWords, type NameWords } from './name-words';
import { OTHER_NAMES, UNSPOKEN_EQUIPMENT } from './other-names.data';

/** Words that vary a movement without changing what it works. */
const MINOR = new Set(
  'seated standing lying incline decline single arm close grip bar low weighted bodyweight assisted'.split(
    ' '
  )
);
/** Actions that say nothing about the muscles without a second word. */
const VAGUE = new Set(
  'press raise extension pull push hold sit hang rope ball trainer'.split(' ')
);

/** Said as often of dumbbells or a machine as of the barbell lift. */
const ANY_EQUIPMENT = /shoulder\W+press|press de hombro/i;

interface KnownName extends NameWords {
  exercise: Exercise;
}

let known: Map<string, KnownName> | undefined;

/** Built on first use, so that it costs nothing at launch. */
function knownNames(): Map<string, KnownName> {
  return (known ??= new Map(
    BUILT_IN_EXERCISES.flatMap(exercise =>
      namesOf(exercise)
        .map(nameWords)
        .map(words => [words.key, { ...words, exercise }] as const)
    )
  ));
}

/** Every name that an exercise goes by. */
export function namesOf({ name, kind }: Exercise): string[] {
  const prefixes =
    kind === 'bodyweightReps'
      ? name.startsWith('Assisted')
        ? ['Machine']
        : ['Weighted', 'Bodyweight']
      : Object.keys(UNSPOKEN_EQUIPMENT).filter(equipment =>
          UNSPOKEN_EQUIPMENT[equipment].includes(name)
        );
  return [name, ...(OTHER_NAMES[name] ?? [])].flatMap(each =>
    ['', ...prefixes].map(prefix => `${prefix} ${each}`)
  );
}

/** The built-in exercise with the same movement and the same equipment. */
export function sameBuiltIn(name: string): Exercise | undefined {
  const { key, equipment } = nameWords(name);
  if (!equipment && ANY_EQUIPMENT.test(name)) return undefined;
  return knownNames().get(key)?.exercise;
}

/** The built-in exercise with the same action and most else in common. */
export function nearestBuiltIn(
  name: string,
  group?: Category
): Exercise | undefined {
  const { movement, equipment } = nameWords(name);
  const words = new Set(movement);
  let nearest: Exercise | undefined;
  let best = 0;
  for (const other of knownNames().values()) {
    const action = other.movement[other.movement.length - 1];
    if (!words.has(action)) continue;
    const shared = other.movement.filter(word => words.has(word));
    const isWhole = shared.length === other.movement.length;
    const major = shared.filter(word => !MINOR.has(word));
    if (VAGUE.has(action) && major.length < 2 && !isWhole) continue;
    const score =
      sumOf(
        other.movement,
        word => (words.has(word) ? 10 : -4) * (MINOR.has(word) ? 0.3 : 1)
      ) +
      (other.exercise.category === group ? 2 : 0) +
      (other.equipment === equipment ? 1 : 0);
    if (score > best) [nearest, best] = [other.exercise, score];
  }
  return nearest;
}
