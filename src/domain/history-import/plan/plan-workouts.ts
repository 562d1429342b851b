import type { Exercise } from '@/domain/exercises/exercise.types';
import type { Workout } from '@/domain/lifting/workout.types';
import { forEachPaced, stageOf, type Pacer } from '@/lib/pacer';
import { WORKOUTS_PER_STEP } from '../pacing';
import type { Session } from '../source.types';
import { matchExercises, matchKey } from './exercise-matches';
import type { Findings, Part } from './findings.types';
import { writeFingerprint } from './fingerprint';
import { MAX_WORKOUT_HOURS } from './omissions';
import { setPlanner } from './plan-sets';
import type { ExerciseMatch } from './plan.types';
import { joinNotes, type Planning } from './planning';

interface PlannedWorkouts {
  added: Workout[];
  /** Workouts from the log, edits kept, with the sets that they have gained. */
  grown: Workout[];
  matches: ExerciseMatch[];
}

export async function planWorkouts(
  pending: Findings['workouts'],
  library: readonly Exercise[],
  planning: Planning,
  pacer: Pacer
): Promise<PlannedWorkouts> {
  const matches = await matchExercises(
    pending.flatMap(({ record }) => record.parts).flatMap(part => part.rows),
    library,
    planning,
    stageOf(pacer, 0, 0.3)
  );
  const planSet = setPlanner(planning);

  /** False if none of the part's rows makes a set. */
  function addPart(workout: Workout, part: Part): boolean {
    const { title, notes } = part.session;
    const { exercises } = workout;
    const pieces = exercises.length === 0 ? [title, ...notes] : [];
    let gained = false;
    for (const row of part.rows) {
      if (row.note) pieces.push(`${row.exercise}: ${row.note}`);
      const match = matches.get(matchKey(row));
      const set = match && planSet(row, match, part);
      if (!set) continue;
      const exerciseId = match.exercise.id;
      const entry = exercises.find(each => each.exerciseId === exerciseId);
      if (entry) entry.sets.push(set);
      else exercises.push({ exerciseId, sets: [set] });
      match.sets++;
      gained = true;
    }
    workout.notes = joinNotes([workout.notes, ...pieces], planning);
    return gained;
  }

  const added: Workout[] = [];
  const grown: Workout[] = [];
  await forEachPaced(
    pending,
    WORKOUTS_PER_STEP,
    stageOf(pacer, 0.3, 1),
    ({ print, record: { stored, parts } }) => {
      const base = stored ?? emptyWorkout(parts[0].session, planning);
      const workout = {
        ...base,
        exercises: base.exercises.map(each => ({
          ...each,
          sets: [...each.sets]
        })),
        fingerprint: writeFingerprint(print)
      };
      const gains = parts.filter(part => addPart(workout, part));
      if (gains.length > 0) (stored ? grown : added).push(workout);
    }
  );
  return {
    added,
    grown,
    matches: [...matches.values()].filter(match => match.sets > 0)
  };
}

function emptyWorkout(
  { startedAt, utcOffsetMin, lengthSec }: Session,
  { newId, now, omissions }: Planning
): Workout {
  const isBelievable =
    lengthSec !== null &&
    lengthSec >= 0 &&
    lengthSec <= MAX_WORKOUT_HOURS * 3600;
  if (!isBelievable) omissions.count('length');
  return {
    id: newId(),
    startedAt,
    utcOffsetMin,
    endedAt: isBelievable
      ? Math.min(now, startedAt + Math.round(lengthSec * 1000))
      : startedAt,
    templateId: null,
    templateName: null,
    notes: '',
    exercises: [],
    fingerprint: null
  };
}
