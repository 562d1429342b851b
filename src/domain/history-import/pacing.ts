import type { Pacer } from '@/lib/pacer';

/** Awaiting costs more than a row does, so rows go in batches. */
export const ROWS_PER_STEP = 200;
export const WORKOUTS_PER_STEP = 10;

/** A pacer for the stage of a job that lies between two of its fractions. */
export function stageOf(pacer: Pacer, from: number, to: number): Pacer {
  return fraction => pacer(from + (to - from) * fraction);
}

export async function forEachPaced<T>(
  items: readonly T[],
  perStep: number,
  pacer: Pacer,
  visit: (item: T, index: number) => void
): Promise<void> {
  for (let i = 0; i < items.length; i++) {
    if (i % perStep === 0) await pacer(i / items.length);
    visit(items[i], i);
  }
}
