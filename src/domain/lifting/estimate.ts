import { roundTo } from '@/lib/numbers';

export const MAX_ESTIMATE_REPS = 12;

/** A weight (0 for none) lifted for at least one rep. */
export type Lift = [weightKg: number, reps: number];

/** Epley's multiplier. A single is its own maximum. */
function repFactor(reps: number): number {
  return reps === 1 ? 1 : 1 + reps / 30;
}

/** The estimated one-rep max, or null without weight or outside 1–12 reps. */
export function estimateOneRepMax(
  weightKg: number,
  reps: number
): number | null {
  return weightKg > 0 && reps >= 1 && reps <= MAX_ESTIMATE_REPS
    ? weightKg * repFactor(reps)
    : null;
}

/** The weight that an estimate predicts for a number of reps. */
export function predictWeight(estimateKg: number, reps: number): number {
  return estimateKg / repFactor(reps);
}

/** Compares at hundredths, so that float noise is a tie and never a best. */
export function beats(value: number, holder: number): boolean {
  return (
    value > holder &&
    (value - holder > 0.02 || roundTo(value, 2) > roundTo(holder, 2))
  );
}
