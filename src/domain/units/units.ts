export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** One of each shown unit, in the unit it is stored in: kg, m or cm. */
const STORED_PER_UNIT = {
  kg: 1,
  lb: 0.45359237,
  km: 1000,
  mi: 1609.344,
  cm: 1,
  in: 2.54
} as const;

export type Unit = keyof typeof STORED_PER_UNIT;

export function toStored(shown: number, unit: Unit): number {
  return shown * STORED_PER_UNIT[unit];
}

export function toShown(stored: number, unit: Unit): number {
  return stored / STORED_PER_UNIT[unit];
}
