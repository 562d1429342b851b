import { z } from 'zod';
import { RANGES } from '@/domain/limits';
import { id } from '../schemas/field.schemas';
import {
  draftSetSchema,
  endsAfterStart,
  exerciseSchema,
  templateItemSchema,
  templateSchema,
  workoutSchema
} from '../schemas/lifting.schemas';
import {
  measurementSchema,
  noteSchema,
  setAsideSchema,
  settingsSchema
} from '../schemas/personal.schemas';
import {
  hasPossibleFigures,
  routeSchema,
  runSchema
} from '../schemas/running.schemas';

export const BACKUP_APP = 'chalkmile';

export const toIso = (instant: number): string =>
  new Date(instant).toISOString();

export const isoInstant = z.iso
  .datetime({ offset: true })
  .transform(text => Date.parse(text))
  .refine(
    instant => instant >= RANGES.instant.min && instant <= RANGES.instant.max,
    'expected a time from 1970 to 2199'
  );

const order = z.int().min(0);
const dated = { createdAt: isoInstant, updatedAt: isoInstant };

export const backupSettingsSchema = settingsSchema.omit({ welcomed: true });

/**
 * A backup's flat collections. Their fields share the stored records' rules,
 * so whatever the log can hold, a backup can hold too.
 */
export const ROW_SCHEMAS = {
  exercises: exerciseSchema.extend({ createdAt: isoInstant }),
  workouts: workoutSchema
    .omit({ exercises: true })
    .extend({
      startedAt: isoInstant,
      endedAt: isoInstant.nullable(),
      status: z.enum(['draft', 'completed']),
      lastTickAt: isoInstant.optional()
    })
    .refine(endsAfterStart, 'it ends before it starts'),
  workoutExercises: z.object({
    id: z.string(),
    workoutId: id,
    exerciseId: id,
    order
  }),
  sets: draftSetSchema.extend({
    id: z.string(),
    workoutExerciseId: z.string(),
    order
  }),
  templates: templateSchema.omit({ items: true }).extend(dated),
  templateItems: templateItemSchema.extend({ templateId: id, order }),
  runs: runSchema
    .extend({
      startedAt: isoInstant,
      source: z.enum(['gps', 'manual']),
      status: z.enum(['recording', 'paused', 'completed']),
      measured: runSchema.shape.measured
        .unwrap()
        .extend({ endedAt: isoInstant })
        .nullable(),
      pausedAt: isoInstant.optional(),
      silentSince: isoInstant.optional()
    })
    .refine(
      run => run.status !== 'completed' || hasPossibleFigures(run),
      'its distance or duration is out of range'
    )
    .refine(
      run => (run.status === 'paused') === (run.pausedAt !== undefined),
      'its status and pausedAt disagree'
    ),
  runPoints: routeSchema.extend({ runId: id }),
  measurements: measurementSchema.extend({ createdAt: isoInstant }),
  notes: noteSchema.extend(dated),
  setAside: setAsideSchema
};

export type Collection = keyof typeof ROW_SCHEMAS;

/** A row as it stands in the file. */
export type FileRow<Name extends Collection> = z.input<
  (typeof ROW_SCHEMAS)[Name]
>;

/** The rows once they are validated, with times in milliseconds. */
export type Rows = {
  [Name in Collection]: z.output<(typeof ROW_SCHEMAS)[Name]>[];
};
