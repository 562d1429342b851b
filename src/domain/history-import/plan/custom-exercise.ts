import type {
  Category,
  Exercise,
  ExerciseKind,
  MuscleId
} from '@/domain/exercises/exercise.types';
import { isAssisted } from '../names/activity-words';
import { nearestBuiltIn } from '@/domain/exercises/names/built-in-names';
import { nameWords } from '@/domain/exercises/names/name-words';
import type { ImportContext } from '../source.types';

/** What the sets under one name are like. */
export interface Usage {
  name: string;
  group: string;
  timed: boolean;
  weighted: boolean;
}

/** The categories that FitNotes comes with, and two that people often add. */
const GROUPS = new Map<string, [Category, MuscleId[]]>([
  ['chest', ['chest', ['chest']]],
  ['back', ['back', ['upperBack', 'lats']]],
  ['shoulders', ['shoulders', ['frontDelts', 'sideDelts']]],
  ['biceps', ['arms', ['biceps']]],
  ['triceps', ['arms', ['triceps']]],
  ['legs', ['legs', ['quads', 'glutes']]],
  ['abs', ['core', ['abs']]],
  ['core', ['core', ['abs']]],
  ['forearms', ['arms', ['forearms']]]
]);

/** With nothing to go by it gets no muscles: a guess would tire the wrong ones. */
export function customExercise(
  name: string,
  usage: Usage,
  { newId, now }: ImportContext
): Exercise {
  const [group, muscles = []] =
    GROUPS.get(usage.group.trim().toLowerCase()) ?? [];
  const nearest = nearestBuiltIn(name, group);
  const { equipment } = nameWords(name);
  const isBodyweight =
    !usage.weighted ||
    isAssisted(name) ||
    (nearest?.kind === 'bodyweightReps' && !equipment);
  const withReps: ExerciseKind = isBodyweight ? 'bodyweightReps' : 'weightReps';
  return {
    id: newId(),
    name,
    category:
      equipment === 'kettlebell'
        ? equipment
        : (nearest?.category ?? group ?? 'conditioning'),
    primaryMuscles: nearest?.primaryMuscles ?? muscles,
    secondaryMuscles: nearest?.secondaryMuscles ?? [],
    kind: usage.timed ? 'time' : withReps,
    builtIn: false,
    hidden: false,
    deleted: false,
    createdAt: now
  };
}
