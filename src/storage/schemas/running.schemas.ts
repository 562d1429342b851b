import { z } from 'zod';
import { inRange, RANGES } from '@/domain/limits';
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

/** Each figure is what GPS measured or what a form takes, and no best takes no time. */
export function hasPossibleFigures(
  run: Pick<Run, 'distanceM' | 'durationSec' | 'measured'>
): boolean {
  const { distanceM, measured } = run;
  const asMeasured = distanceM === measured?.distanceM;
  if (!asMeasured && !inRange(distanceM, RANGES.manualRunM)) return false;
  if (run.durationSec === 0)
    return asMeasured && distanceM < STANDARD_DISTANCES[0];
  return (
    run.durationSec === measured?.durationSec ||
    inRange(run.durationSec, RANGES.manualRunSeconds)
  );
}

export const routeSchema = z.object({
  points: packedFixes,
  pauses
}) satisfies z.ZodType<PackedRoute>;

export const recordingSchema = z.object({
  ...refFields,
  pauses,
  pausedAt: instant.nullable(),
  silentSince: instant.nullable(),
  leftOutOfBests: z.boolean(),
  type,
  notes
}) satisfies z.ZodType<Recording>;
