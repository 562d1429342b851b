import { z } from 'zod';
import { isPackedFixes } from '@/domain/running/fix-packing';
import type { Recording } from '@/domain/running/recording.types';
import {
  RUN_TYPES,
  STANDARD_DISTANCES,
  type PackedRoute,
  type Run
} from '@/domain/running/run.types';
import {
  amount,
  fingerprint,
  instant,
  notes,
  refFields
} from './field.schemas';

export const standardDistance = z.literal(STANDARD_DISTANCES);

export const packedFixes = z
  .string()
  .refine(isPackedFixes, 'expected packed GPS points');

const pauses = z
  .array(z.object({ from: instant, to: instant }))
  .refine(
    all =>
      all.every(
        ({ from, to }, i) => from <= to && (i === 0 || all[i - 1].to <= from)
      ),
    'expected pauses in order'
  );

const type = z.enum(RUN_TYPES);
const durationSec = z.int().min(0);

export const runSchema = z.object({
  ...refFields,
  durationSec,
  distanceM: amount,
  type,
  treadmill: z.boolean(),
  notes,
  leftOutOfBests: z.boolean(),
  measured: z
    .object({
      distanceM: amount,
      durationSec,
      endedAt: instant,
      stretches: z.array(
        z.object({
          distanceM: standardDistance,
          seconds: amount,
          startM: amount,
          spansPauses: z.boolean()
        })
      )
    })
    .nullable(),
  fingerprint
}) satisfies z.ZodType<Run>;

export const routeSchema = z.object({
  points: packedFixes,
  pauses
}) satisfies z.ZodType<PackedRoute>;

export const recordingSchema = z.object({
  ...refFields,
  pauses,
  pausedAt: instant.nullable(),
  type,
  notes
}) satisfies z.ZodType<Recording>;
