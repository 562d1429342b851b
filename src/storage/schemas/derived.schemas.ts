import { z } from 'zod';
import type { LiftStanding } from '@/domain/lifting/lift-bests';
import type { Session } from '@/domain/lifting/session';
import type { Effort } from '@/domain/running/efforts';
import { amount, id, refFields } from './field.schemas';
import { standardDistance } from './running.schemas';

const count = z.int().min(1);

export const yearFields = { year: z.int(), count };

const lift = z.tuple([amount, amount]);

/** Read by the thousand, and made from records whose ranges were checked. */
export const sessionSchema = z.object({
  id: z.string(),
  startedAt: z.number(),
  utcOffsetMin: z.number(),
  weightKg: z.number(),
  reps: z.number(),
  top: z.string(),
  holdSec: z.number()
}) satisfies z.ZodType<Session>;

export const effortSchema = z.object({
  ...refFields,
  distanceM: standardDistance,
  seconds: amount,
  startM: amount.nullable(),
  spansPauses: z.boolean(),
  treadmill: z.boolean()
}) satisfies z.ZodType<Effort>;

const mark = z
  .object({ ...refFields, value: amount, lift: lift.nullable() })
  .nullable();

const standingSchema = z.object({
  exerciseId: id,
  count,
  last: z.object(refFields),
  e1rm: mark,
  maxWeight: mark,
  mostReps: mark,
  longestHold: mark
}) satisfies z.ZodType<LiftStanding>;

/** The counts show when a month or a series has gone missing. */
export const bestsSchema = z.object({
  monthKeyCount: z.int(),
  lifts: z.array(standingSchema),
  runs: z.array(z.object({ count, fastest: effortSchema }))
});
