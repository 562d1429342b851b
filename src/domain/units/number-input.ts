import { roundTo } from '@/lib/numbers';
import { inRange, RANGES, type Range } from '../limits';
import { formatAmount } from './unit-format';
import { toShown, toStored, type Unit, type WeightUnit } from './units';

/** What a number field takes. Its range is in stored units. */
export interface NumberRule {
  range: Range;
  /** The unit that the user types in, if it needs converting or naming. */
  unit?: Unit;
  whole?: boolean;
  required?: boolean;
}

/** A field's value in stored units (null if blank), or why it is refused. */
export type Entered =
  | { value: number | null; error?: undefined }
  | { value?: undefined; error: string };

export const REPS_RULE: NumberRule = { range: RANGES.reps, whole: true };

export function loadRule(unit: WeightUnit): NumberRule {
  return { range: RANGES.weightKg, unit };
}

/** A plain decimal with a point or a comma as its mark, or else null. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  return /^(\d+([.,]\d*)?|[.,]\d+)$/.test(trimmed)
    ? Number(trimmed.replace(',', '.'))
    : null;
}

/** The text that a field starts with for a stored value. */
export function numberText(stored: number | null, rule: NumberRule): string {
  if (stored === null) return '';
  return rule.unit
    ? formatAmount(stored, rule.unit)
    : String(roundTo(stored, 2));
}

/** Such as "0–2204.62 lb", rounded inwards so that both ends are accepted. */
export function describeRange({ range, unit }: NumberRule): string {
  if (!unit) return `${range.min}–${range.max}`;
  const scale = toShown(range.min, unit) >= 1 ? 1 : 100;
  const min = Math.ceil(toShown(range.min, unit) * scale) / scale;
  const max = Math.floor(toShown(range.max, unit) * scale) / scale;
  return `${min}–${max} ${unit}`;
}

/**
 * Reads any number field. Where the text is still what `stored` was shown as,
 * the result is `stored` itself, so that rounding for display changes nothing.
 */
export function readNumber(
  text: string,
  rule: NumberRule,
  stored: number | null = null
): Entered {
  if (text.trim() === '') {
    return rule.required
      ? { error: `Enter ${describeRange(rule)}` }
      : { value: null };
  }
  if (text.trim() === numberText(stored, rule)) return { value: stored };
  const typed = parseDecimal(text);
  if (typed === null || (rule.whole && !Number.isInteger(typed))) {
    return {
      error: rule.whole ? 'Enter a whole number' : 'Enter a number, like 62.5'
    };
  }
  const value = rule.unit ? toStored(typed, rule.unit) : typed;
  return inRange(value, rule.range)
    ? { value }
    : { error: `Enter ${describeRange(rule)}` };
}
