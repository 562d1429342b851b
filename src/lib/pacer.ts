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
