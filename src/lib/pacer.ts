/** Told how much of a long job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Awaited between the steps of a long job, with the fraction that is done. */
export type Pacer = (fraction: number) => Promise<void>;

const SLICE_MS = 30;

/** Reports progress and lets the screen draw once every slice of work. */
export function createPacer(onProgress?: OnProgress): Pacer {
  let sliceStart = performance.now();
  return async fraction => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    onProgress?.(fraction);
    await new Promise(resume => setTimeout(resume, 0));
    sliceStart = performance.now();
  };
}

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
