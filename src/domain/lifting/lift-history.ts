import { dailySeries, type DayPoint } from '../time/daily-series';
import type { RecordRef } from '../time/stamp';
import { beats, MAX_ESTIMATE_REPS, type Lift } from './estimate';
import {
  markOf,
  recordSessions,
  VALUE_OF,
  type Mark,
  type Metric
} from './lift-bests';
import { topLiftsOf, type Session } from './session';

// Everything here takes one exercise's sessions, oldest first.

export function liftSeries(
  sessions: readonly Session[],
  metric: Metric
): DayPoint<Session>[] {
  return dailySeries(sessions, VALUE_OF[metric], beats);
}

/** Each best there has been, latest first, with the one that it beat. */
export function recordHistory(
  sessions: readonly Session[],
  metric: Metric
): { mark: Mark; previous: Mark | null }[] {
  return recordSessions(sessions, metric)
    .map(session => markOf(session, metric))
    .map((mark, i, marks) => ({ mark, previous: marks[i - 1] ?? null }))
    .reverse();
}

interface DatedLift {
  lift: Lift;
  workout: RecordRef;
}

/** The heaviest set, and among those the one with the most reps. */
export function bestSetOf(sessions: readonly Session[]): DatedLift | null {
  let best: DatedLift | null = null;
  for (const workout of sessions) {
    const [lift] = topLiftsOf(workout);
    if (!lift) continue;
    const better =
      !best ||
      beats(lift[0], best.lift[0]) ||
      (!beats(best.lift[0], lift[0]) && lift[1] > best.lift[1]);
    if (better) best = { lift, workout };
  }
  return best;
}

/** For 1 to 12 reps, the heaviest weight lifted for at least that many. */
export function repMaxesOf(sessions: readonly Session[]): (DatedLift | null)[] {
  const maxes = Array<DatedLift | null>(MAX_ESTIMATE_REPS).fill(null);
  for (const workout of sessions) {
    for (const lift of topLiftsOf(workout)) {
      // The weights only rise towards fewer reps, so the first miss ends it.
      let row = Math.min(lift[1], MAX_ESTIMATE_REPS) - 1;
      while (row >= 0 && beats(lift[0], maxes[row]?.lift[0] ?? 0))
        maxes[row--] = { lift, workout };
    }
  }
  return maxes;
}
