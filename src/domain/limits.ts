export interface Range {
  min: number;
  max: number;
}

/** The range of each stored number, in metric. Forms and schemas share it. */
export const RANGES = {
  weightKg: { min: 0, max: 1000 },
  reps: { min: 0, max: 999 },
  setSeconds: { min: 0, max: 24 * 3600 },
  targetSets: { min: 1, max: 20 },
  manualRunM: { min: 1, max: 1_000_000 },
  manualRunSeconds: { min: 1, max: 100 * 3600 - 1 },
  bodyWeightKg: { min: 10, max: 700 },
  bodyFatPct: { min: 1, max: 80 },
  girthCm: { min: 5, max: 400 },
  heightCm: { min: 50, max: 280 },
  recoveryHours: { min: 12, max: 336 },
  /** From 1970 to the end of 2199, in milliseconds. */
  instant: { min: 0, max: Date.UTC(2200, 0) - 1 },
  utcOffsetMin: { min: -18 * 60, max: 18 * 60 }
} as const satisfies Record<string, Range>;

/** The most characters that each kind of text may have. */
export const MAX_LENGTH = {
  name: 60,
  noteTitle: 120,
  noteBody: 100_000,
  /** The notes on a workout or a run. */
  notes: 20_000
} as const;

export function inRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}
