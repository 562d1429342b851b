import type { DistanceUnit, WeightUnit } from '@/domain/units/units';
import { plainWords } from '../text';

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
