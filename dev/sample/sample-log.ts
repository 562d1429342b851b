import { DEFAULT_SETTINGS } from '@/domain/settings';
import { DAY_MS, isoDay } from '@/domain/time/day';
import { stampAtWallTime, type Stamp } from '@/domain/time/stamp';
import { roundTo } from '@/lib/numbers';
import { todayOf, type Clock } from '@/services/clock';
import type { StoreProvider } from '@/services/key-value-store';
import { openApp } from '@/state/app';
import { restoreBackup, type Backup } from '@/state/backup.actions';
import { createHeadlessServices } from '../stand-ins/headless-services';
import { createRandom } from './random';
import { sampleLifting } from './sample-lifting';
import { sampleRunning } from './sample-running';

export const SAMPLES = ['hybrid', 'month', 'decade'] as const;

export interface SampleSize {
  days: number;
  workouts: number;
  runs: number;
  /** For timing: 25 sets a workout, 60 lifts, a fix a second, and a marathon. */
  dense: boolean;
}

export const SAMPLE_SIZES: Record<(typeof SAMPLES)[number], SampleSize> = {
  hybrid: { days: 182, workouts: 82, runs: 70, dense: false },
  month: { days: 30, workouts: 17, runs: 12, dense: true },
  decade: { days: 3652, workouts: 2000, runs: 1500, dense: true }
};

const NOTES = [
  [
    'Squat cues',
    'Brace before unracking.\nKnees out, chest and hips rise together.\nFilm the last set from the side.'
  ],
  [
    'Half marathon plan',
    'Long run up to 18 km, one tempo a week.\nDrop Lower B in the last ten days.'
  ],
  ['Next block', 'Keep bench twice a week. Try pauses on the back-off sets.']
];

/** A hybrid athlete's log up to yesterday. The same seed gives the same log. */
export function sampleLog(size: SampleSize, clock: Clock, seed = 1): Backup {
  const random = createRandom(seed);
  const yesterday = todayOf(clock) - 1;
  const spread = (count: number, hour: number): Stamp[] =>
    Array.from({ length: count }, (_, n) =>
      stampAtWallTime(
        yesterday - Math.round(((count - 1 - n) * size.days) / count),
        Math.round(hour * 60 + random.between(0, 50)),
        clock.offsetAt
      )
    );
  const { templates, workouts } = sampleLifting(
    spread(size.workouts, 18),
    size.dense,
    random
  );
  const { runs, routes } = sampleRunning(
    spread(size.runs, 7),
    size.dense ? { everySec: 1, raceKm: 42.4 } : { everySec: 5, raceKm: 21.2 },
    random
  );
  const measurements = Array.from(
    { length: Math.ceil(size.days / 7) },
    (_, weeksAgo) => {
      const drift = 1.5 - 1.5 * Math.cos(weeksAgo / 9);
      const taped = weeksAgo % 4 === 0;
      return {
        id: random.id(),
        date: isoDay(yesterday - weeksAgo * 7),
        weightKg: roundTo(78.4 + drift + random.between(-0.35, 0.35), 1),
        bodyFatPct: taped ? roundTo(15 + drift, 1) : null,
        waistCm: taped ? roundTo(82 + drift, 1) : null,
        chestCm: null,
        armCm: taped ? 37 : null,
        thighCm: null,
        createdAt: (yesterday - weeksAgo * 7) * DAY_MS
      };
    }
  );
  const notes = NOTES.map(([title, body], n) => {
    const at = clock.now() - (25 - n * 11) * DAY_MS;
    return { id: random.id(), title, body, createdAt: at, updatedAt: at };
  });
  return {
    exportedAt: clock.now(),
    settings: { ...DEFAULT_SETTINGS, heightCm: 180, welcomed: true },
    records: {
      exercises: [],
      templates,
      measurements,
      notes,
      workouts,
      runs,
      setAside: []
    },
    routes,
    draft: null,
    run: null
  };
}

/** Leaves storage alone once it has been filled, so that edits survive a reload. */
export async function fillWithSample(
  stores: StoreProvider,
  clock: Clock,
  sample: keyof typeof SAMPLE_SIZES
): Promise<void> {
  const app = openApp(createHeadlessServices({ stores, clock }));
  if (app.log.settings().welcomed) return;
  if (!(await restoreBackup(app, sampleLog(SAMPLE_SIZES[sample], clock)))) {
    throw new Error('The sample could not be stored.');
  }
}
