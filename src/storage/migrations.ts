/** Takes data from one format version to the next. */
interface Migration {
  /** Gives the new value of one stored key. */
  storedValue(key: string, value: unknown): unknown;
  /** Gives the new form of one record in a backup. */
  backupRecord(collection: string, record: unknown): unknown;
}

/** Append only: entry 0 leads from version 1 to version 2, and so on. */
export const MIGRATIONS: Migration[] = [];

export function currentVersion(): number {
  return MIGRATIONS.length + 1;
}

export function migrate(
  step: keyof Migration,
  fromVersion: number,
  name: string,
  value: unknown
): unknown {
  return MIGRATIONS.slice(fromVersion - 1).reduce(
    (upgraded, migration) => migration[step](name, upgraded),
    value
  );
}
