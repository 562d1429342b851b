import { countOf, roundTo } from '@/lib/numbers';
import type { ExerciseKind } from '../exercises/exercise.types';
import { formatDuration } from '../time/time-format';
import { formatAmount, formatEstimate, formatLoad } from '../units/unit-format';
import { toShown, toStored, type WeightUnit } from '../units/units';
import {
  beats,
  estimateOneRepMax,
  MAX_ESTIMATE_REPS,
  type Lift
} from './estimate';
import type { Metric } from './lift-bests';
import type { SetValues } from './set-fields';
import type { LiftSet } from './workout.types';

export const TOO_MANY_REPS = `No estimate above ${MAX_ESTIMATE_REPS} reps`;

const METRIC_LABELS: Record<Metric, string> = {
  e1rm: 'Estimated 1RM',
  maxWeight: 'Heaviest weight',
  mostReps: 'Most reps',
  longestHold: 'Longest hold'
};

const ADDED_LOAD_LABELS: Partial<Record<Metric, string>> = {
  e1rm: 'Estimated 1RM of added load',
  maxWeight: 'Heaviest added load'
};

export function metricLabel(metric: Metric, kind: ExerciseKind): string {
  return (
    (kind === 'bodyweightReps' && ADDED_LOAD_LABELS[metric]) ||
    METRIC_LABELS[metric]
  );
}

export function formatMetric(
  metric: Metric,
  value: number,
  unit: WeightUnit
): string {
  switch (metric) {
    case 'e1rm':
      return formatEstimate(value, unit);
    case 'maxWeight':
      return formatLoad(value, unit);
    case 'mostReps':
      return countOf(value, 'rep');
    case 'longestHold':
      return formatDuration(value);
  }
}

/**
 * A signed difference, such as +2.5 kg. Between estimates it is that of the
 * two figures as shown, so that they add up, unless that would hide it.
 */
export function formatChange(
  metric: Metric,
  from: number,
  to: number,
  unit: WeightUnit
): string {
  if (!beats(to, from) && !beats(from, to)) return 'No change';
  const sign = to < from ? '−' : '+';
  const size = Math.abs(to - from);
  if (metric !== 'e1rm') return sign + formatMetric(metric, size, unit);
  const shown = Math.abs(
    roundTo(toShown(to, unit), 1) - roundTo(toShown(from, unit), 1)
  );
  return (
    sign +
    (shown > 0
      ? formatEstimate(toStored(shown, unit), unit)
      : formatLoad(Math.abs(roundTo(to, 2) - roundTo(from, 2)), unit))
  );
}

/** Such as 100 kg × 5, +10 kg × 8, 12 reps or 1:30. `brief` drops the unit. */
export function formatSet(
  { weightKg, reps, durationSec }: SetValues,
  kind: ExerciseKind,
  unit: WeightUnit,
  brief = false
): string {
  const load = weightKg
    ? (kind === 'bodyweightReps' ? '+' : '') +
      (brief ? formatAmount : formatLoad)(weightKg, unit)
    : null;
  if (durationSec !== null && (kind === 'time' || reps === null))
    return formatDuration(durationSec);
  if (reps === null) return load ?? '—';
  return load ? `${load} × ${reps}` : countOf(reps, 'rep');
}

export function formatLift(
  [weightKg, reps]: Lift,
  kind: ExerciseKind,
  unit: WeightUnit
): string {
  return formatSet({ weightKg, reps, durationSec: null }, kind, unit);
}

/** A set's estimate, or why it has none. Blank where none is to be expected. */
export function describeEstimate(
  { done, weightKg, reps }: LiftSet,
  kind: ExerciseKind,
  unit: WeightUnit
): string {
  if (!done) return 'Not done';
  if (kind === 'time' || (kind === 'bodyweightReps' && !weightKg)) return '';
  const estimate = estimateOneRepMax(weightKg ?? 0, reps ?? 0);
  if (estimate !== null) return `Est. ${formatEstimate(estimate, unit)}`;
  if (!weightKg) return 'No estimate without weight';
  return reps ? TOO_MANY_REPS : 'No estimate without a rep';
}

/** How an estimate follows from its set. */
export function explainEstimate(
  [weightKg, reps]: Lift,
  unit: WeightUnit
): string {
  return reps === 1
    ? 'A single is its own estimate'
    : `Epley: ${formatAmount(weightKg, unit)} × (1 + ${reps} ÷ 30)`;
}
