import type { ImportPlan } from '@/domain/history-import/plan/plan.types';
import { countOf } from '@/lib/numbers';

/** Such as "Strong, Hevy and GPX". */
export function listOf(items: string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** Such as "3 workouts and 1 run". Empty if every count is 0. */
export function countsOf(counts: Record<string, number>): string {
  return listOf(
    Object.entries(counts).flatMap(([noun, count]) =>
      count > 0 ? countOf(count, noun) : []
    )
  );
}

/** What a plan adds, or empty. Sets are named only where nothing else says it. */
export function additionsOf({ counts, runs }: ImportPlan): string {
  return countsOf({
    workout: counts.workouts,
    set: counts.workouts === 0 ? counts.sets : 0,
    run: runs.length
  });
}
