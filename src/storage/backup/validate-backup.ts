import { z } from 'zod';
import { entriesOf } from '@/lib/collections';
import type { Pacer } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import { currentVersion, migrate } from '../migrations';
import { compiled } from '../validation';
import {
  BACKUP_APP,
  backupSettingsSchema,
  isoInstant,
  ROW_SCHEMAS,
  type Collection,
  type Rows
} from './backup-format';
import { NOT_A_BACKUP } from './parse-backup-file';

interface ValidBackup {
  exportedAt: number;
  settings: z.infer<typeof backupSettingsSchema>;
  rows: Rows;
}

const headSchema = z.looseObject({ app: z.literal(BACKUP_APP) });

export function damaged(what: string): Refusal {
  return new Refusal(`This backup is damaged: ${what}.`);
}

function check<T>(
  schema: z.ZodType<T>,
  value: unknown,
  where: () => string
): T {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw damaged(`${[where(), ...path].join(', ')} is not valid (${message})`);
}

type Reference = {
  [Name in Collection]: [
    from: Name,
    field: keyof Rows[Name][number] & string,
    to: Collection
  ];
}[Collection];

const REFERENCES: Reference[] = [
  ['workoutExercises', 'workoutId', 'workouts'],
  ['workoutExercises', 'exerciseId', 'exercises'],
  ['sets', 'workoutExerciseId', 'workoutExercises'],
  ['templateItems', 'templateId', 'templates'],
  ['templateItems', 'exerciseId', 'exercises'],
  ['runPoints', 'runId', 'runs']
];

/** Checks the version, then every field, id and reference. */
export async function validateBackup(
  document: unknown,
  pace: Pacer
): Promise<ValidBackup> {
  const head = headSchema.safeParse(document).data;
  if (!head) throw new Refusal(NOT_A_BACKUP);
  const version = check(
    z.int().min(1),
    head.schemaVersion,
    () => 'schemaVersion'
  );
  if (version > currentVersion()) {
    throw new Refusal(
      'This backup is from a newer version of Chalkmile. Update the app to import it.'
    );
  }

  const schemas = entriesOf<Collection, z.ZodType<Record<string, unknown>>>(
    ROW_SCHEMAS
  );
  const rows = {} as Record<Collection, Record<string, unknown>[]>;
  const ids = {} as Record<Collection, Set<unknown>>;
  for (const [position, [name, schema]] of schemas.entries()) {
    const list = head[name];
    if (!Array.isArray(list)) throw damaged(`the list of ${name} is missing`);
    rows[name] = [];
    ids[name] = new Set();
    for (const [index, raw] of list.entries()) {
      const row = check(
        compiled(schema),
        migrate('backupRecord', version, name, raw),
        () => `${name} entry ${index + 1}`
      );
      const id = row.id ?? row.runId;
      if (ids[name].has(id))
        throw damaged(`${name} entry ${index + 1} repeats an earlier id`);
      ids[name].add(id);
      rows[name].push(row);
      await pace((position + index / list.length) / schemas.length);
    }
  }

  for (const [from, field, to] of REFERENCES) {
    const index = rows[from].findIndex(row => !ids[to].has(row[field]));
    if (index >= 0)
      throw damaged(
        `the ${field} of ${from} entry ${index + 1} is not among the ${to}`
      );
  }
  return {
    exportedAt: check(isoInstant, head.exportedAt, () => 'exportedAt'),
    settings: check(
      backupSettingsSchema,
      migrate('backupRecord', version, 'settings', head.settings),
      () => 'settings'
    ),
    rows: rows as Rows
  };
}
