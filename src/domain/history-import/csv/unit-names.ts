import type { DistanceUnit, WeightUnit } from '@/domain/units/units';
import { memoised, plainWords } from '@/lib/plain-text';
import { CellError } from './cell-error';

/** A file's distance unit, as so many to one of ours. */
interface DistanceScale {
  unit: DistanceUnit;
  per: number;
}

const WEIGHTS: [RegExp, WeightUnit][] = [
  [/^(kg|kilo|kilogram)s?$/, 'kg'],
  [/^(lb|pound)s?$/, 'lb']
];

const DISTANCES: [RegExp, DistanceScale][] = [
  [/^(km|kilometer|kilometre)s?$/, { unit: 'km', per: 1 }],
  [/^(m|meters?|metres?)$/, { unit: 'km', per: 1000 }],
  [/^(mi|miles?)$/, { unit: 'mi', per: 1 }],
  [/^(yd|yard)s?$/, { unit: 'mi', per: 1760 }],
  [/^(ft|foot|feet)$/, { unit: 'mi', per: 5280 }]
];

function lookUp<T>(units: [RegExp, T][], text: string): T | null {
  const name = plainWords(text).join('');
  return units.find(([pattern]) => pattern.test(name))?.[1] ?? null;
}

export function weightUnitNamed(text: string): WeightUnit | null {
  return lookUp(WEIGHTS, text);
}

export function distanceScaleNamed(text: string): DistanceScale | null {
  return lookUp(DISTANCES, text);
}

/** Makes a reader for a unit cell. A blank one takes the header's unit. */
export function unitReader<T>(
  named: (text: string) => T | null,
  inHeader: string,
  column: string
): (cell: string) => T | null {
  return memoised(cell => {
    const text = cell.trim() || inHeader;
    const unit = named(text);
    if (text && !unit) throw new CellError(text, column, 'is not known.');
    return unit;
  });
}
