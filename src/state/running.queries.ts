import {
  compareEfforts,
  effortsOf,
  secondsAhead,
  type Effort
} from '@/domain/running/efforts';
import type { Run } from '@/domain/running/run.types';
import type { LogView } from './app.types';

interface RankedEffort {
  effort: Effort;
  /** From 1, or null for a run that is left out of bests. */
  rank: number | null;
  outOf: number;
}

export function rankedEfforts(log: LogView, run: Run): RankedEffort[] {
  return effortsOf(run).map(effort => {
    const all = log.efforts(effort.distanceM);
    const faster = all.filter(other => compareEfforts(other, effort) < 0);
    return {
      effort,
      rank: run.leftOutOfBests ? null : faster.length + 1,
      outOf: all.length
    };
  });
}

interface NewRunBest {
  effort: Effort;
  /** Null for a first result. */
  previous: Effort | null;
}

/** The bests that a run holds, each with the best without it. */
export function runBestsHeldBy(log: LogView, run: Run): NewRunBest[] {
  return log
    .runBests()
    .filter(({ id }) => id === run.id)
    .map(effort => ({
      effort,
      previous: log.runBestWithout(effort)
    }))
    .filter(
      ({ effort, previous }) => !previous || secondsAhead(effort, previous) > 0
    );
}
