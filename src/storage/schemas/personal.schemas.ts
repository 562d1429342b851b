import { z } from 'zod';
import type { Measurement } from '@/domain/body/measurement.types';
import { MAX_LENGTH, RANGES } from '@/domain/limits';
import type { Note } from '@/domain/notes/note.types';
import { SEXES, type Settings } from '@/domain/settings';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/units/units';
import { id, instant, wholeWithin, within } from './field.schemas';

export const settingsSchema = z.object({
  weightUnit: z.enum(WEIGHT_UNITS),
  distanceUnit: z.enum(DISTANCE_UNITS),
  heightCm: within(RANGES.heightCm).nullable(),
  sex: z.enum(SEXES),
  recoveryHours: wholeWithin(RANGES.recoveryHours),
  welcomed: z.boolean()
}) satisfies z.ZodType<Settings>;

const girth = within(RANGES.girthCm).nullable();

export const measurementSchema = z.object({
  id,
  date: z.iso.date(),
  weightKg: within(RANGES.bodyWeightKg).nullable(),
  bodyFatPct: within(RANGES.bodyFatPct).nullable(),
  waistCm: girth,
  chestCm: girth,
  armCm: girth,
  thighCm: girth,
  createdAt: instant
}) satisfies z.ZodType<Measurement>;

export const noteSchema = z.object({
  id,
  title: z.string().max(MAX_LENGTH.noteTitle),
  body: z.string().max(MAX_LENGTH.noteBody),
  createdAt: instant,
  updatedAt: instant
}) satisfies z.ZodType<Note>;

/** The raw text of something that could not be read, and the key it was in. */
export const setAsideSchema = z.object({
  id,
  key: z.string(),
  text: z.string()
});
