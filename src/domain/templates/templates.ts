import { shorten } from '@/lib/plain-text';
import { peaksOf, topLiftsOf } from '../lifting/session';
import type { Workout } from '../lifting/workout.types';
import { MAX_LENGTH, RANGES } from '../limits';
import type { Template, TemplateItem } from './template.types';

const COPY = ' copy';

/** Each exercise with its number of sets, and its best set as the target. */
export function itemsOfWorkout(
  workout: Workout,
  newId: () => string
): TemplateItem[] {
  const { min, max } = RANGES.targetSets;
  return workout.exercises.map(({ exerciseId, sets }) => {
    const [weightKg, reps] = topLiftsOf(peaksOf(sets))[0] ?? [];
    return {
      id: newId(),
      exerciseId,
      targetSets: Math.min(max, Math.max(min, sets.length)),
      targetReps: reps ?? null,
      targetWeightKg: weightKg || null
    };
  });
}

export function copyOfTemplate(
  template: Template,
  now: number,
  newId: () => string
): Template {
  return {
    id: newId(),
    name: shorten(template.name, MAX_LENGTH.name - COPY.length) + COPY,
    items: template.items.map(item => ({ ...item, id: newId() })),
    createdAt: now,
    updatedAt: now
  };
}

/** In the order they were made, which is usually that of the programme. */
export function inListOrder(templates: readonly Template[]): Template[] {
  return [...templates].sort((a, b) => a.createdAt - b.createdAt);
}
