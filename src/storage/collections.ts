import { isoMonth } from '@/domain/time/day';
import { compareRefs, dayOf, type Stamp } from '@/domain/time/stamp';
import { groupBy } from '@/lib/collections';
import { compareText } from '@/lib/text';
import { keyOf, type Put, type Stored } from './keys';
import type { Vault } from './vault';

export type CollectionType =
  | 'exercises'
  | 'hidden'
  | 'templates'
  | 'measurements'
  | 'notes'
  | 'workouts'
  | 'runs'
  | 'setAside';

export type RecordOf<Type extends CollectionType> = Stored[Type][number];

interface Layout<T> {
  /** The part of the key that a record is stored under. */
  partOf: (record: T) => string;
  /** Its order within that key. */
  compare: (a: T, b: T) => number;
}

export const monthOf = (stamp: Stamp): string => isoMonth(dayOf(stamp));

const inOneKey: Layout<{ id: string }> = {
  partOf: () => '',
  compare: (a, b) => compareText(a.id, b.id)
};
const eachInItsOwnKey: Layout<{ id: string }> = {
  ...inOneKey,
  partOf: ({ id }) => id
};
const byMonth = { partOf: monthOf, compare: compareRefs };

const LAYOUTS: { [Type in CollectionType]: Layout<RecordOf<Type>> } = {
  exercises: inOneKey,
  hidden: inOneKey,
  templates: inOneKey,
  measurements: {
    partOf: ({ date }) => date.slice(0, 4),
    compare: (a, b) => compareText(a.date, b.date) || a.createdAt - b.createdAt
  },
  notes: eachInItsOwnKey,
  workouts: byMonth,
  runs: byMonth,
  setAside: eachInItsOwnKey
};

export function readPart<Type extends CollectionType>(
  vault: Vault,
  type: Type,
  part: string
): RecordOf<Type>[] {
  return vault.read(type, part) ?? [];
}

export function readAll<Type extends CollectionType>(
  vault: Vault,
  type: Type
): RecordOf<Type>[] {
  return vault.parts(type).flatMap(part => readPart(vault, type, part));
}

export interface CollectionEdit<T> {
  puts: Put[];
  saved: readonly T[];
  /** The stored records that are replaced or removed. */
  dropped: T[];
}

/**
 * The writes that save and remove records by id. A record that moves to
 * another key leaves its old one, which was loaded when the record was read.
 */
export function planEdit<Type extends CollectionType>(
  vault: Vault,
  type: Type,
  saved: readonly RecordOf<Type>[] = [],
  removed: readonly RecordOf<Type>[] = []
): CollectionEdit<RecordOf<Type>> {
  const edit: CollectionEdit<RecordOf<Type>> = { puts: [], saved, dropped: [] };
  if (saved.length + removed.length === 0) return edit;
  const { partOf, compare } = LAYOUTS[type];
  const ids = new Set([...saved, ...removed].map(({ id }) => id));
  const arriving = groupBy(saved, partOf);
  const parts = new Set([
    ...arriving.keys(),
    ...removed.map(partOf),
    ...vault.loadedParts(type)
  ]);
  for (const part of parts) {
    const before = readPart(vault, type, part);
    const dropped = before.filter(({ id }) => ids.has(id));
    if (dropped.length === 0 && !arriving.has(part)) continue;
    const records = before
      .filter(({ id }) => !ids.has(id))
      .concat(arriving.get(part) ?? [])
      .sort(compare);
    edit.dropped.push(...dropped);
    edit.puts.push({
      key: keyOf(type, part),
      value: records.length > 0 ? records : undefined
    });
  }
  return edit;
}
