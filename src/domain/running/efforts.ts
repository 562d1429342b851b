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

/** Fastest first, at whole seconds; the earlier run keeps a tie. */
export function compareEfforts(a: Effort, b: Effort): number {
  return Math.round(a.seconds) - Math.round(b.seconds) || compareRefs(a, b);
}

export function fastestEffort(efforts: readonly Effort[]): Effort | null {
  let fastest: Effort | null = null;
  for (const effort of efforts) {
    if (!fastest || compareEfforts(effort, fastest) < 0) fastest = effort;
  }
  return fastest;
}
