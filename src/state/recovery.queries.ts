import {
  loadOfRun,
  loadOfWorkout,
  recoveryOf,
  type MuscleRecovery
} from '@/domain/recovery/recovery';
import { DAY_MS, HOUR_MS } from '@/domain/time/day';
import type { LogView } from './app.types';

/** Records are filed by their start, and one may end days later. */
const LONGEST_SESSION_DAYS = 7;

export function muscleRecovery(log: LogView, now: number): MuscleRecovery[] {
  const { recoveryHours } = log.settings();
  const from =
    Math.floor((now - recoveryHours * HOUR_MS) / DAY_MS) - LONGEST_SESSION_DAYS;
  const to = Math.ceil(now / DAY_MS);
  const loads = [
    ...log.workouts
      .between(from, to)
      .map(workout => loadOfWorkout(workout, id => log.exercises.get(id))),
    ...log.runs.between(from, to).map(loadOfRun)
  ];
  return recoveryOf(loads, now, recoveryHours);
}
