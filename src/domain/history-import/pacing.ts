/** Awaiting costs more than a row does, so rows go in batches. */
export const ROWS_PER_STEP = 200;
export const WORKOUTS_PER_STEP = 10;
