import { lengthUnitOf } from '@/domain/body/height';
import type { Measurement } from '@/domain/body/measurement.types';
import { RANGES } from '@/domain/limits';
import { numberText, type NumberRule } from '@/domain/units/number-input';
import type { WeightUnit } from '@/domain/units/units';

type MeasurementKey = Exclude<keyof Measurement, 'id' | 'date' | 'createdAt'>;

interface MeasurementField {
  key: MeasurementKey;
  name: string;
  rule: NumberRule;
}

/** Weight first, then the optional ones. */
export function measurementFields(weightUnit: WeightUnit): MeasurementField[] {
  const girth = { range: RANGES.girthCm, unit: lengthUnitOf(weightUnit) };
  return [
    {
      key: 'weightKg',
      name: 'Weight',
      rule: { range: RANGES.bodyWeightKg, unit: weightUnit, required: true }
    },
    { key: 'bodyFatPct', name: 'Body fat', rule: { range: RANGES.bodyFatPct } },
    { key: 'waistCm', name: 'Waist', rule: girth },
    { key: 'chestCm', name: 'Chest', rule: girth },
    { key: 'armCm', name: 'Arm', rule: girth },
    { key: 'thighCm', name: 'Thigh', rule: girth }
  ];
}

/** Such as "Body fat 15% · Waist 82 cm". */
export function describeExtras(
  measurement: Measurement,
  weightUnit: WeightUnit
): string {
  return measurementFields(weightUnit)
    .filter(({ key }) => key !== 'weightKg' && measurement[key] !== null)
    .map(({ key, name, rule }) =>
      `${name} ${numberText(measurement[key], rule)}${rule.unit ? ` ${rule.unit}` : '%'}`.replaceAll(
        ' ',
        '\u00a0'
      )
    )
    .join(' · ');
}
