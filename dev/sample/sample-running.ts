import { buildGpsRun } from '@/domain/running/gps-run';
import type { PackedRoute, Run, RunType } from '@/domain/running/run.types';
import { dayOf, type Stamp } from '@/domain/time/stamp';
import { courseFixes } from './course';
import type { Random } from './random';

interface Outing {
  type: RunType;
  km: [number, number];
  secPerKm: number;
  treadmill?: boolean;
  notes?: string;
}

/** Two runs in three are recorded, and the third is on a treadmill. */
const ROTATION: Outing[] = [
  { type: 'easy', km: [5, 8], secPerKm: 352 },
  { type: 'tempo', km: [6, 9], secPerKm: 305 },
  { type: 'easy', km: [5, 7], secPerKm: 345, treadmill: true },
  { type: 'easy', km: [12, 18], secPerKm: 362, notes: 'Long and slow.' },
  { type: 'easy', km: [8, 11], secPerKm: 350 },
  {
    type: 'intervals',
    km: [5, 8],
    secPerKm: 318,
    treadmill: true,
    notes: '6 × 800 m.'
  }
];

interface Options {
  everySec: number;
  /** The length of the one race, which is the third-latest run. */
  raceKm: number;
}

export function sampleRunning(
  stamps: Stamp[],
  { everySec, raceKm }: Options,
  random: Random
): { runs: Run[]; routes: Map<string, PackedRoute> } {
  const routes = new Map<string, PackedRoute>();
  const race: Outing = {
    type: 'race',
    km: [raceKm, raceKm],
    secPerKm: 322,
    notes: 'Even pace, strong finish.'
  };
  const runs = stamps.map((stamp, n): Run => {
    const {
      type,
      km,
      secPerKm,
      treadmill,
      notes = ''
    } = n === stamps.length - 3 ? race : ROTATION[n % ROTATION.length];
    const age = dayOf(stamp) - dayOf(stamps[0]);
    const pace =
      secPerKm *
      (1 - 0.14 * (age / (age + 250))) *
      random.between(0.975, 1.025);
    const distanceM = treadmill
      ? Math.round(random.between(...km)) * 1000
      : random.between(...km) * 1000;
    const durationSec = Math.round((pace * distanceM) / 1000);
    const run = { id: random.id(), ...stamp, type, notes };
    if (treadmill)
      return {
        ...run,
        distanceM,
        durationSec,
        treadmill,
        leftOutOfBests: false,
        measured: null,
        fingerprint: null
      };

    const fixes = courseFixes(
      { ...stamp, distanceM, durationSec, everySec },
      random
    );
    const timeAt = (share: number): number =>
      fixes[Math.floor((fixes.length - 1) * share)].t;
    const pauses =
      n % 6 === 3 && type !== 'race'
        ? [{ from: timeAt(0.6), to: timeAt(0.625) }]
        : [];
    const recorded = buildGpsRun({ ...run, endedAt: timeAt(1), pauses, fixes });
    routes.set(run.id, recorded.route);
    return recorded.run;
  });
  return { runs, routes };
}
