import type { Exercise } from '@/domain/exercises/exercise.types';
import { MAX_LENGTH } from '@/domain/limits';
import { forEachPaced, stageOf, type Pacer } from '@/lib/pacer';
import { sameBuiltIn } from '@/domain/exercises/names/built-in-names';
import { ROWS_PER_STEP } from '../pacing';
import type { SourceRow } from '../source.types';
import { digest, shorten, textKey } from '@/lib/plain-text';
import { customExercise, type Usage } from './custom-exercise';
import type { ExerciseMatch } from './plan.types';
import type { Planning } from './planning';

const isTimed = (row: SourceRow): boolean => !row.reps && row.seconds !== 0;

const measure = (timed: boolean): string => (timed ? 'time:' : 'reps:');
const keyOf = (name: string, timed: boolean): string =>
  measure(timed) + textKey(name);

export function matchKey(row: SourceRow): string {
  return measure(isTimed(row)) + row.exerciseKey;
}

/** Whether an exercise can hold timed sets, or else sets with reps. */
export function canHold(exercise: Exercise, timed: boolean): boolean {
  return !exercise.deleted && (exercise.kind === 'time') === timed;
}

/** Two long names that begin alike must not become one exercise. */
function fitName(name: string): string {
  return name.length > MAX_LENGTH.name
    ? `${shorten(name, MAX_LENGTH.name - 5)} ${digest(textKey(name), 4)}`
    : name;
}

/**
 * Finds each name its exercise: the user's choice, their own exercise of that
 * name, the same built-in, or else a new custom exercise.
 */
export async function matchExercises(
  rows: SourceRow[],
  library: readonly Exercise[],
  planning: Planning,
  pacer: Pacer
): Promise<Map<string, ExerciseMatch>> {
  const usages = new Map<string, Usage>();
  await forEachPaced(rows, ROWS_PER_STEP, stageOf(pacer, 0, 0.5), row => {
    const key = matchKey(row);
    const weighted = row.weight > 0;
    const usage = usages.get(key);
    if (usage) usage.weighted ||= weighted;
    else
      usages.set(key, {
        name: row.exercise,
        group: row.group,
        timed: isTimed(row),
        weighted
      });
  });

  const byId = new Map(library.map(exercise => [exercise.id, exercise]));
  const byName = new Map(
    library
      .filter(exercise => !exercise.deleted)
      .map(each => [keyOf(each.name, each.kind === 'time'), each])
  );

  function matchOf(key: string, usage: Usage): ExerciseMatch {
    const { name, timed } = usage;
    const fits = (exercise?: Exercise): boolean =>
      exercise !== undefined && canHold(exercise, timed);
    const plain = fitName(name);
    const marked = fitName(`${name} (${timed ? 'timed' : 'reps'})`);
    const chosen = [byId.get(planning.choices.exerciseIds[key] ?? '')].find(
      fits
    );
    const known = [
      byName.get(keyOf(plain, timed)),
      sameBuiltIn(plain),
      byName.get(keyOf(marked, timed))
    ].find(fits);
    const isTaken =
      byName.has(keyOf(plain, !timed)) ||
      (timed && usages.has(keyOf(name, false)));
    return {
      key,
      name,
      timed,
      sets: 0,
      exercise:
        chosen ??
        known ??
        customExercise(isTaken ? marked : plain, usage, planning),
      known: Boolean(known),
      chosen: Boolean(chosen)
    };
  }

  const matches = new Map<string, ExerciseMatch>();
  await forEachPaced([...usages], 1, stageOf(pacer, 0.5, 1), ([key, usage]) =>
    matches.set(key, matchOf(key, usage))
  );
  return matches;
}
