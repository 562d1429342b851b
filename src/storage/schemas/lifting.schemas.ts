import { z } from 'zod';
import {
  CATEGORIES,
  EXERCISE_KINDS,
  MUSCLES,
  type Exercise
} from '@/domain/exercises/exercise.types';
import type { WorkoutDraft } from '@/domain/lifting/draft.types';
import type { Workout } from '@/domain/lifting/workout.types';
import { RANGES } from '@/domain/limits';
import type { Template } from '@/domain/templates/template.types';
import {
  fingerprint,
  id,
  instant,
  name,
  notes,
  refFields,
  wholeWithin,
  within
} from './field.schemas';

const muscles = z.array(z.enum(MUSCLES));
const weightKg = within(RANGES.weightKg).nullable();
const reps = wholeWithin(RANGES.reps).nullable();

export const exerciseSchema = z.object({
  id,
  name,
  category: z.enum(CATEGORIES),
  primaryMuscles: muscles,
  secondaryMuscles: muscles,
  kind: z.enum(EXERCISE_KINDS),
  builtIn: z.boolean(),
  hidden: z.boolean(),
  deleted: z.boolean(),
  createdAt: instant
}) satisfies z.ZodType<Exercise>;

const setSchema = z.object({
  weightKg,
  reps,
  durationSec: wholeWithin(RANGES.setSeconds).nullable(),
  done: z.boolean()
});

export const workoutSchema = z.object({
  ...refFields,
  endedAt: instant,
  templateId: id.nullable(),
  templateName: name.nullable(),
  notes,
  exercises: z.array(z.object({ exerciseId: id, sets: z.array(setSchema) })),
  fingerprint
}) satisfies z.ZodType<Workout>;

export function endsAfterStart({
  startedAt,
  endedAt
}: {
  startedAt: number;
  endedAt: number | null;
}): boolean {
  return endedAt === null || endedAt >= startedAt;
}

const typed = z.string().optional();

export const draftSetSchema = z.object({
  id,
  ...setSchema.shape,
  refused: z
    .object({ weightKg: typed, reps: typed, durationSec: typed })
    .optional()
});

export const draftSchema = z.object({
  ...refFields,
  templateId: id.nullable(),
  templateName: name.nullable(),
  notes,
  lastTickAt: instant.nullable(),
  exercises: z.array(
    z.object({ id, exerciseId: id, sets: z.array(draftSetSchema) })
  )
}) satisfies z.ZodType<WorkoutDraft>;

export const templateItemSchema = z.object({
  id,
  exerciseId: id,
  targetSets: wholeWithin(RANGES.targetSets),
  targetReps: reps,
  targetWeightKg: weightKg
});

export const templateSchema = z.object({
  id,
  name,
  items: z.array(templateItemSchema),
  createdAt: instant,
  updatedAt: instant
}) satisfies z.ZodType<Template>;
