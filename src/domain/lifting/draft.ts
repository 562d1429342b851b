import { updateById } from '@/lib/collections';
import type { Template } from '../templates/template.types';
import { HOUR_MS } from '../time/day';
import { refOf, type Stamp } from '../time/stamp';
import type { DraftExercise, DraftSet, WorkoutDraft } from './draft.types';
import { NO_VALUES } from './set-fields';
import type { LiftSet, Workout, WorkoutExercise } from './workout.types';

/** A workout left open for longer than this was forgotten, not trained. */
const MAX_IDLE_MS = 3 * HOUR_MS;

export const BLANK_SET: LiftSet = { ...NO_VALUES, done: false };

export function toDraftExercise(
  { exerciseId, sets }: WorkoutExercise,
  newId: () => string
): DraftExercise {
  return {
    id: newId(),
    exerciseId,
    sets: sets.map(set => ({ id: newId(), ...set }))
  };
}

/** What a workout starts with. Its values are real ones, and none is ticked. */
export type WorkoutPlan = Pick<
  Workout,
  'templateId' | 'templateName' | 'exercises'
>;

export const EMPTY_PLAN: WorkoutPlan = {
  templateId: null,
  templateName: null,
  exercises: []
};

export function planFromTemplate({ id, name, items }: Template): WorkoutPlan {
  return {
    templateId: id,
    templateName: name,
    exercises: items.map(item => ({
      exerciseId: item.exerciseId,
      sets: Array.from({ length: item.targetSets }, () => ({
        ...BLANK_SET,
        weightKg: item.targetWeightKg,
        reps: item.targetReps
      }))
    }))
  };
}

export function planFromWorkout({
  templateId,
  templateName,
  exercises
}: Workout): WorkoutPlan {
  return {
    templateId,
    templateName,
    exercises: exercises.map(({ exerciseId, sets }) => ({
      exerciseId,
      sets: sets.map(set => ({ ...set, done: false }))
    }))
  };
}

export function newDraft(
  stamp: Stamp,
  plan: WorkoutPlan,
  newId: () => string
): WorkoutDraft {
  return {
    id: newId(),
    ...stamp,
    templateId: plan.templateId,
    templateName: plan.templateName,
    notes: '',
    lastTickAt: null,
    exercises: plan.exercises.map(entry => toDraftExercise(entry, newId))
  };
}

export function draftOfWorkout(
  workout: Workout,
  newId: () => string
): WorkoutDraft {
  return {
    ...newDraft(refOf(workout), workout, newId),
    id: workout.id,
    notes: workout.notes
  };
}

export function withSets(
  draft: WorkoutDraft,
  entryId: string,
  update: (sets: DraftSet[]) => DraftSet[]
): WorkoutDraft {
  return {
    ...draft,
    exercises: updateById(draft.exercises, entryId, entry => ({
      ...entry,
      sets: update(entry.sets)
    }))
  };
}

export function isBlank({ weightKg, reps, durationSec }: LiftSet): boolean {
  return weightKg === null && reps === null && durationSec === null;
}

/** When a live workout that is finished now counts as having ended. */
export function endOfDraft(draft: WorkoutDraft, now: number): number {
  const lastActive = draft.lastTickAt ?? draft.startedAt;
  return Math.max(
    draft.startedAt,
    lastActive,
    now - lastActive > MAX_IDLE_MS ? lastActive : now
  );
}

/** Drops blank rows, and keeps typed but unticked ones as not done. */
export function workoutOfDraft(draft: WorkoutDraft, endedAt: number): Workout {
  return {
    ...refOf(draft),
    endedAt,
    templateId: draft.templateId,
    templateName: draft.templateName,
    notes: draft.notes,
    exercises: draft.exercises
      .map(({ exerciseId, sets }) => ({
        exerciseId,
        sets: sets
          .filter(set => !isBlank(set))
          .map(({ weightKg, reps, durationSec, done }) => ({
            weightKg,
            reps,
            durationSec,
            done
          }))
      }))
      .filter(({ sets }) => sets.length > 0),
    fingerprint: null
  };
}
