import { compareRefs, refOf, type RecordRef } from '../time/stamp';
import {
  STANDARD_DISTANCES,
  type Run,
  type StandardDistance
} from './run.types';

/** A run's best time over one standard distance. The ref is the run's. */
export interface Effort extends RecordRef {
  distanceM: StandardDistance;
  seconds: number;
  /** Where on the route it begins, or null if it is from average pace. */
  startM: number | null;
  spansPauses: boolean;
  treadmill: boolean;
}

const SLACK_M = 0.001;

/** Whether a distance counts as at least the standard one. */
export function reaches(distanceM: number, standardM: number): boolean {
  return distanceM >= standardM - SLACK_M;
}

/** A run's efforts, whether or not it is left out of bests. */
export function effortsOf(run: Run): Effort[] {
  return STANDARD_DISTANCES.filter(distanceM =>
    reaches(run.distanceM, distanceM)
  ).map(distanceM => {
    const stretch = run.measured?.stretches.find(
      each => each.distanceM === distanceM
    );
    return {
      ...refOf(run),
      distanceM,
      seconds:
        stretch?.seconds ?? (run.durationSec * distanceM) / run.distanceM,
      startM: stretch?.startM ?? null,
      spansPauses: stretch?.spansPauses ?? false,
      treadmill: run.treadmill
    };
  });
}

/** The efforts that a run puts forward for bests. */
export function countedEffortsOf(run: Run): Effort[] {
  return run.leftOutOfBests ? [] : effortsOf(run);
}

/** Times are compared as they are shown, at whole seconds. */
export function secondsAhead(
  a: Pick<Effort, 'seconds'>,
  b: Pick<Effort, 'seconds'>
): number {
  return Math.round(b.seconds) - Math.round(a.seconds);
}

/** Fastest first. The earlier run keeps a tie. */
export function compareEfforts(a: Effort, b: Effort): number {
  return secondsAhead(b, a) || compareRefs(a, b);
}

/** The standard distance that a run falls short of by 1% or less. */
export function nearMissOf(
  distanceM: number
): { distanceM: StandardDistance; shortM: number } | null {
  const missed = STANDARD_DISTANCES.find(
    standardM =>
      !reaches(distanceM, standardM) && reaches(distanceM, standardM * 0.99)
  );
  return missed
    ? { distanceM: missed, shortM: Math.max(1, Math.round(missed - distanceM)) }
    : null;
}

export function fastestEffort(efforts: readonly Effort[]): Effort | null {
  let fastest: Effort | null = null;
  for (const effort of efforts) {
    if (!fastest || compareEfforts(effort, fastest) < 0) fastest = effort;
  }
  return fastest;
}
