import { lengthOf, secondsBetween, type Track } from './track';

interface Split {
  metres: number;
  seconds: number;
  /** The active time from the start to the end of the split. */
  elapsedSec: number;
  partial: boolean;
}

/** A remainder shorter than this joins the split before it. */
const MIN_PARTIAL_M = 10;

/** One split per `splitM`, then the partial one. They add up to the run. */
export function splitsOf(
  track: Track,
  durationSec: number,
  splitM: number
): Split[] {
  const total = lengthOf(track);
  const splits: Split[] = [];
  let elapsed = 0;
  let index = 1;
  for (let n = 1; n * splitM + MIN_PARTIAL_M <= total; n++) {
    while (track[index].metres < n * splitM) index++;
    const at = secondsBetween(track[index - 1], track[index], n * splitM);
    splits.push({
      metres: splitM,
      seconds: at - elapsed,
      elapsedSec: at,
      partial: false
    });
    elapsed = at;
  }
  const metres = total - splits.length * splitM;
  if (metres > 0) {
    splits.push({
      metres,
      seconds: durationSec - elapsed,
      elapsedSec: durationSec,
      partial: metres < splitM - 0.5
    });
  }
  return splits;
}
