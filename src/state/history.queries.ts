import type { Workout } from '@/domain/lifting/workout.types';
import type { Run } from '@/domain/running/run.types';
import { compareRefs, dayOf } from '@/domain/time/stamp';
import type { LogView } from './app.types';

export type Activity = Workout | Run;

export type HistoryFilter = 'all' | 'lifts' | 'runs';

interface HistoryPage {
  /** Newest first, as are the activities within each. */
  months: { month: string; activities: Activity[] }[];
  complete: boolean;
}

export function isWorkout(activity: Activity): activity is Workout {
  return 'exercises' in activity;
}

/** The latest whole months that together hold at least `count` activities. */
export function historyPage(
  log: LogView,
  filter: HistoryFilter,
  count: number
): HistoryPage {
  const sources = {
    all: [log.workouts, log.runs],
    lifts: [log.workouts],
    runs: [log.runs]
  }[filter];
  const all = [...new Set(sources.flatMap(source => source.months()))]
    .sort()
    .reverse();
  const months: HistoryPage['months'] = [];
  let found = 0;
  for (const month of all) {
    if (found >= count) break;
    const activities = sources
      .flatMap<Activity>(source => source.inMonth(month))
      .sort((a, b) => dayOf(b) - dayOf(a) || compareRefs(b, a));
    months.push({ month, activities });
    found += activities.length;
  }
  return { months, complete: months.length === all.length };
}
