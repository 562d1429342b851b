import type { DistanceUnit, WeightUnit } from './units/units';

export const SEXES = ['m', 'f', 'unspecified'] as const;

export interface Settings {
  weightUnit: WeightUnit;
  distanceUnit: DistanceUnit;
  heightCm: number | null;
  sex: (typeof SEXES)[number];
  recoveryHours: number;
  /** Whether the first-launch sheet has been answered or skipped. */
  welcomed: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  weightUnit: 'kg',
  distanceUnit: 'km',
  heightCm: null,
  sex: 'unspecified',
  recoveryHours: 72,
  welcomed: false
};
