import type { LiftSet } from '@/domain/lifting/workout.types';
import { inRange, RANGES } from '@/domain/limits';
import { toStored } from '@/domain/units/units';
import { isAssisted } from '../names/activity-words';
import type { SourceRow } from '../source.types';
import { memoised } from '@/lib/plain-text';
import type { Origin } from './findings.types';
import type { OmissionKind } from './omissions';
import type { ExerciseMatch } from './plan.types';
import type { Planning } from './planning';

type SetPlanner = (
  row: SourceRow,
  match: ExerciseMatch,
  origin: Origin
) => LiftSet | null;

/** Makes rows into done sets, or null outside the limits, counting each loss. */
export function setPlanner({
  choices,
  questions,
  omissions
}: Planning): SetPlanner {
  const assisted = memoised(isAssisted);

  function whyNotLoad(
    row: SourceRow,
    match: ExerciseMatch,
    origin: Origin
  ): OmissionKind | null {
    const { key, name, exercise } = match;
    if (match.timed) return 'timedWeight';
    if (assisted(name) || assisted(exercise.name)) return 'assistance';
    if (exercise.kind !== 'bodyweightReps') return null;
    // In an app with no assisted type, people log the help as a minus.
    if (row.weight < 0) return 'assistance';
    questions.ask({
      topic: 'weightMeanings',
      key,
      fileName: origin.fileName,
      exercise: name,
      largest: row.weight,
      unit: row.weightUnit ?? choices.weightUnits[origin.sourceKey] ?? null
    });
    return choices.weightMeanings[key] === 'bodyweight' ? 'ownWeight' : null;
  }

  function loadKg(
    row: SourceRow,
    { sourceKey: key, fileName }: Origin
  ): number {
    const { exercise, weight, weightUnit } = row;
    if (!weightUnit) {
      questions.ask({
        topic: 'weightUnits',
        key,
        fileName,
        exercise,
        largest: weight,
        unit: null
      });
    }
    // Until the user answers, the smaller unit keeps every row that could fit.
    return toStored(weight, weightUnit ?? choices.weightUnits[key] ?? 'lb');
  }

  return (row, match, origin) => {
    const { weight, reps, seconds } = row;
    const notLoad = weight ? whyNotLoad(row, match, origin) : null;
    const weightKg = weight && !notLoad ? loadKg(row, origin) : null;
    if (
      !inRange(weightKg ?? 0, RANGES.weightKg) ||
      !inRange(seconds, RANGES.setSeconds) ||
      !inRange(reps, RANGES.reps) ||
      !Number.isInteger(reps)
    ) {
      omissions.count('setLimits');
      return null;
    }
    if (notLoad) omissions.count(notLoad);
    if (seconds && !match.timed) omissions.count('repsTime');
    if (row.distance) omissions.count('distance');
    if (row.hasRpe) omissions.count('rpe');
    if (row.hasTag) omissions.count('tag');
    if (row.inSuperset) omissions.count('superset');
    return match.timed
      ? { weightKg, reps: null, durationSec: seconds, done: true }
      : { weightKg, reps, durationSec: null, done: true };
  };
}
