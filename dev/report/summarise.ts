import { totalsOf } from '@/domain/lifting/workout-totals';
import { isoDay } from '@/domain/time/day';
import { dayOf } from '@/domain/time/stamp';
import { roundTo, sumOf } from '@/lib/numbers';
import type { LogView } from '@/state/app.types';

/** What a log holds, in the report's shape. */
export function summarise(log: LogView): object {
  const workouts = log.workouts.all();
  const runs = log.runs.all();
  const totals = workouts.map(totalsOf);
  const days = [...workouts, ...runs]
    .map(record => isoDay(dayOf(record)))
    .sort();
  return {
    workouts: workouts.length,
    totalReps: sumOf(totals, ({ reps }) => reps),
    volumeKg: roundTo(
      sumOf(totals, ({ volumeKg }) => volumeKg),
      2
    ),
    runs: runs.length,
    distanceM: roundTo(
      sumOf(runs, ({ distanceM }) => distanceM),
      1
    ),
    durationSec: sumOf(runs, ({ durationSec }) => durationSec),
    firstDay: days.at(0) ?? null,
    lastDay: days.at(-1) ?? null,
    liftBests: Object.fromEntries(
      log
        .liftStandings()
        .flatMap(({ exerciseId, e1rm, maxWeight }) =>
          maxWeight
            ? [
                [
                  log.exercises.get(exerciseId).name,
                  {
                    e1rmKg: e1rm && roundTo(e1rm.value, 2),
                    maxWeightKg: roundTo(maxWeight.value, 2)
                  }
                ]
              ]
            : []
        )
        .sort()
    ),
    runBests: Object.fromEntries(
      log
        .runBests()
        .map(({ distanceM, seconds }) => [distanceM, roundTo(seconds, 1)])
    )
  };
}
