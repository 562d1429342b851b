import { Refusal } from '@/lib/refusal';
import type { LiftingApp } from '../source.types';
import { plainWords } from '@/lib/plain-text';
import {
  COLUMN_NAMES,
  FIELDS,
  STRONG_ORDERS,
  type Field
} from './column-names.data';
import { distanceScaleNamed, weightUnitNamed } from './unit-names';

export const AMOUNTS = ['weight', 'reps', 'distance', 'seconds'] as const;
const NEEDED: Field[] = ['start', 'exercise', 'setLabel', ...AMOUNTS];
/** With fewer of an app's columns than this, a row is not its header. */
const MIN_KNOWN_COLUMNS = 5;

export interface Layout {
  app: LiftingApp;
  /** The column of each field, or -1. */
  at: Record<Field, number>;
  /** FitNotes on the iPhone has a weight column for each unit. */
  weights: { column: number; unit: string }[];
  /** The unit that the header names, or empty. */
  distanceUnit: string;
}

interface Column {
  field: Field | undefined;
  unit: string;
}

const APPS = (Object.keys(COLUMN_NAMES) as LiftingApp[]).map(app => ({
  app,
  fieldNamed: new Map(
    FIELDS.flatMap(field =>
      (COLUMN_NAMES[app][field] ?? []).map(
        name => [plainWords(name).join(''), field] as const
      )
    )
  )
}));

/** Null if the row is no app's header. Refuses one that lacks a column. */
export function layoutOf(header: string[], firstRow: string[]): Layout | null {
  const names = header.map(plainWords);
  while (names.at(-1)?.length === 0) names.pop();

  const { app, columns, fields, known } = APPS.map(({ app, fieldNamed }) => {
    const columns = names.map(
      words =>
        (app === 'Strong' && unitColumn(words)) || columnOf(words, fieldNamed)
    );
    const named = columns.map(column => column.field);
    const fields = (app === 'Strong' && strongOrder(named, firstRow)) || named;
    return { app, columns, fields, known: fields.filter(Boolean).length };
  }).reduce((best, next) => (next.known > best.known ? next : best));
  if (known < MIN_KNOWN_COLUMNS) return null;

  for (const field of NEEDED) {
    const name = COLUMN_NAMES[app][field]?.[0];
    if (name && !fields.includes(field)) {
      // Any lifting log has some of these names. Most must be this app's.
      if (known * 2 <= names.length) return null;
      throw new Refusal(
        `This looks like a ${app} export, but it has no “${name}” column.`
      );
    }
  }
  const at = Object.fromEntries(
    FIELDS.map(field => [field, fields.indexOf(field)])
  ) as Layout['at'];
  return {
    app,
    at,
    weights: columns.flatMap(({ field, unit }, column) =>
      column === at.weight || (app === 'FitNotes' && field === 'weight' && unit)
        ? { column, unit }
        : []
    ),
    distanceUnit: columns[at.distance].unit
  };
}

/** Early versions of Strong head these two columns with only their unit. */
function unitColumn(words: string[]): Column | undefined {
  const unit = words.join('');
  if (weightUnitNamed(unit)) return { field: 'weight', unit };
  return distanceScaleNamed(unit) ? { field: 'distance', unit } : undefined;
}

function columnOf(words: string[], fieldNamed: Map<string, Field>): Column {
  const unit = words.at(-1) ?? '';
  const field = fieldNamed.get(words.slice(0, -1).join(''));
  return (field === 'weight' && weightUnitNamed(unit)) ||
    (field === 'distance' && distanceScaleNamed(unit))
    ? { field, unit }
    : { field: fieldNamed.get(words.join('')), unit: '' };
}

/**
 * Reads a header in any language by position, provided that every name that
 * is known stands in its place and the first row has the matching shape.
 */
function strongOrder(
  named: (Field | undefined)[],
  firstRow: string[]
): Field[] | undefined {
  if (!named.includes('rpe') && !named.includes('weight')) return undefined;
  return STRONG_ORDERS.find(order => {
    const cell = (field: Field): string => firstRow[order.indexOf(field)] ?? '';
    const isAmount = (field: Field): boolean => !/[^-\d.,\s]/.test(cell(field));
    return (
      order.length === named.length &&
      named.every((field, i) => !field || field === order[i]) &&
      /\d:\d\d/.test(cell('start')) &&
      /^\s*(\d|$)/.test(cell('length')) &&
      !/^\s*(\d+\D{0,4})?$/.test(cell('exercise')) &&
      AMOUNTS.every(isAmount)
    );
  });
}
