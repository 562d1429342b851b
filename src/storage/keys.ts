import { z } from 'zod';
import { NOTICES } from '@/domain/notices';
import {
  bestsSchema,
  effortSchema,
  sessionSchema,
  yearFields
} from './schemas/derived.schemas';
import { id } from './schemas/field.schemas';
import {
  draftSchema,
  endsAfterStart,
  exerciseSchema,
  templateSchema,
  workoutSchema
} from './schemas/lifting.schemas';
import {
  measurementSchema,
  noteSchema,
  setAsideSchema,
  settingsSchema
} from './schemas/personal.schemas';
import {
  hasPossibleFigures,
  packedFixes,
  recordingSchema,
  routeSchema,
  runSchema
} from './schemas/running.schemas';

/** A key is `type` or `type:part`, and its value is JSON of that type. */
export const SCHEMAS = {
  draft: draftSchema,
  recording: recordingSchema,
  fixes: packedFixes,

  settings: settingsSchema,
  exercises: z.array(exerciseSchema),
  hidden: z.array(z.object({ id })),
  templates: z.array(templateSchema),
  measurements: z.array(measurementSchema),
  notes: z.array(noteSchema),
  workouts: z.array(workoutSchema.refine(endsAfterStart)),
  runs: z.array(runSchema.refine(hasPossibleFigures)),
  setAside: z.array(setAsideSchema),
  notices: z.array(z.enum(NOTICES)),

  sessions: z.array(sessionSchema),
  sessionYears: z.array(
    z.object({ ...yearFields, leaders: z.array(sessionSchema).min(1) })
  ),
  efforts: z.array(effortSchema),
  effortYears: z.array(
    z.object({ ...yearFields, leaders: z.array(effortSchema).min(1) })
  ),
  bests: bestsSchema,
  stale: z.literal(true),

  route: routeSchema
};

export type KeyType = keyof typeof SCHEMAS;
export type Stored = { [Type in KeyType]: z.infer<(typeof SCHEMAS)[Type]> };

/** One instance of a generation. */
export type Area = 'live' | 'records' | `routes-${string}`;

/** A typed value to store under a key. Undefined removes the key. */
export interface Put {
  key: string;
  value: unknown;
  /** Its JSON, where the caller has a quicker way to it. */
  text?: string;
}

export function keyOf(type: KeyType, part = ''): string {
  return part ? `${type}:${part}` : type;
}

export function put<Type extends KeyType>(
  type: Type,
  part: string,
  value: Stored[Type] | undefined
): Put {
  return { key: keyOf(type, part), value };
}

export function typeOf(key: string): KeyType {
  const end = key.indexOf(':');
  return (end < 0 ? key : key.slice(0, end)) as KeyType;
}

/** Damage can strike a key's name as well as its value. */
export function isWellFormed(key: string): boolean {
  const type = typeOf(key);
  return type === 'workouts' || type === 'runs'
    ? /:\d{4}-(0[1-9]|1[0-2])$/.test(key)
    : type in SCHEMAS;
}

/** A route's part is `year:runId`. */
export function areaOf(key: string): Area {
  const type = typeOf(key);
  if (type === 'route') return `routes-${key.split(':')[1]}`;
  return type === 'draft' || type === 'recording' || type === 'fixes'
    ? 'live'
    : 'records';
}

/** These can be worked out again from workouts and runs. */
export const DERIVED_TYPES: KeyType[] = [
  'sessions',
  'sessionYears',
  'efforts',
  'effortYears',
  'bests'
];

export function isDerived(key: string): boolean {
  return DERIVED_TYPES.includes(typeOf(key));
}
