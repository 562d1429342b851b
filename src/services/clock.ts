import type { Day } from '@/domain/time/day';
import { dayOf, stampAt } from '@/domain/time/stamp';

export interface Clock {
  /** Milliseconds since the epoch. */
  now: () => number;
  /** Minutes that the device's zone is ahead of UTC at the given instant. */
  offsetAt: (instant: number) => number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  // Subtracting from zero keeps UTC at 0, where negating would give -0.
  offsetAt: instant => 0 - Math.round(new Date(instant).getTimezoneOffset())
};

export function todayOf(clock: Clock): Day {
  return dayOf(stampAt(clock.now(), clock.offsetAt));
}
