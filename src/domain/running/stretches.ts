import { reaches } from './efforts';
import {
  STANDARD_DISTANCES,
  type StandardDistance,
  type Stretch
} from './run.types';
import { lengthOf, secondsBetween, type Track } from './track';

/** A track's distances and times, which the sweeps read many times over. */
interface Columns {
  metres: number[];
  times: number[];
}

/**
 * Time is linear between points, so the fastest stretch has at least one end
 * on a point. One sweep tries each point as the start, another as the end.
 */
function fastestStretch(
  track: Track,
  { metres, times }: Columns,
  distanceM: StandardDistance
): Stretch {
  const total = lengthOf(track);
  const span = Math.min(distanceM, total);
  let least = Infinity;
  let where = { startM: 0, spansPauses: false };

  for (
    let i = 0, j = 1, endM = span;
    endM <= total;
    endM = metres[++i] + span
  ) {
    while (metres[j] < endM) j++;
    // Nearly every candidate is too slow even without its last part-step.
    if (times[j - 1] - times[i] >= least) continue;
    const seconds = secondsBetween(track[j - 1], track[j], endM) - times[i];
    if (seconds >= least) continue;
    least = seconds;
    where = { startM: metres[i], spansPauses: track[i].leg !== track[j].leg };
  }

  for (let j = track.length - 1, i = j - 1; metres[j] >= span; j--) {
    const startM = metres[j] - span;
    while (metres[i] > startM) i--;
    if (times[j] - times[i + 1] >= least) continue;
    const seconds = times[j] - secondsBetween(track[i], track[i + 1], startM);
    if (seconds >= least) continue;
    least = seconds;
    where = { startM, spansPauses: track[i].leg !== track[j].leg };
  }
  return { distanceM, seconds: least, ...where };
}

/** The rolling best over each standard distance that the track reaches. */
export function fastestStretches(track: Track): Stretch[] {
  const columns = {
    metres: track.map(point => point.metres),
    times: track.map(point => point.activeSec)
  };
  return STANDARD_DISTANCES.filter(distanceM =>
    reaches(lengthOf(track), distanceM)
  ).map(distanceM => fastestStretch(track, columns, distanceM));
}
