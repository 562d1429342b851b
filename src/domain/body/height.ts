import { roundTo } from '@/lib/numbers';
import { inRange, RANGES } from '../limits';
import {
  describeRange,
  numberText,
  parseDecimal,
  readNumber,
  type Entered,
  type NumberRule
} from '../units/number-input';
import { toShown, toStored, type WeightUnit } from '../units/units';

const CM_RULE: NumberRule = { range: RANGES.heightCm, unit: 'cm' };

/** People who weigh in pounds measure in feet and inches. */
export function lengthUnitOf(weightUnit: WeightUnit): 'cm' | 'in' {
  return weightUnit === 'lb' ? 'in' : 'cm';
}

/** A height as its fields show it: centimetres, or feet and inches. */
export function heightTexts(
  heightCm: number | null,
  unit: 'cm' | 'in'
): string[] {
  if (unit === 'cm') return [numberText(heightCm, CM_RULE)];
  if (heightCm === null) return ['', ''];
  const inches = roundTo(toShown(heightCm, 'in'), 1);
  return [String(Math.floor(inches / 12)), String(roundTo(inches % 12, 1))];
}

export function formatHeight(heightCm: number, unit: 'cm' | 'in'): string {
  const [first, inches] = heightTexts(heightCm, unit);
  return unit === 'cm' ? `${first} cm` : `${first} ft ${inches} in`;
}

export function describeHeightRange(unit: 'cm' | 'in'): string {
  const { min, max } = RANGES.heightCm;
  const feet = (cm: number): number => toShown(cm, 'in') / 12;
  return unit === 'cm'
    ? describeRange(CM_RULE)
    : `${Math.ceil(feet(min))}–${Math.floor(feet(max))} ft`;
}

/** Untouched fields give the stored height, and blank ones give none. */
export function readHeight(
  texts: string[],
  unit: 'cm' | 'in',
  stored: number | null
): Entered {
  if (unit === 'cm') return readNumber(texts[0], CM_RULE, stored);
  if (texts.every(text => text.trim() === '')) return { value: null };
  if (texts.join() === heightTexts(stored, unit).join())
    return { value: stored };
  const [feet, inches] = texts.map(text => parseDecimal(text.trim() || '0'));
  // 5.11 in the feet field means 5 ft 11 in to many, so it is never read as 5.11 ft.
  if (feet === null || inches === null || !Number.isInteger(feet)) {
    return { error: 'Enter whole feet, then inches' };
  }
  const value = toStored(feet * 12 + inches, 'in');
  return inRange(value, RANGES.heightCm)
    ? { value }
    : { error: `Enter ${describeHeightRange(unit)}` };
}
