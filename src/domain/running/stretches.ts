import { reaches } from './efforts';
import {
  STANDARD_DISTANCES,
  type StandardDistance,
  type Stretch
} from './run.types';
import { lengthOf, secondsBetween, type Track } from './track';

/**
 * Time is linear between points, so the fastest stretch has at least one end
 * on a point. One sweep tries each point as the start, another as the end.
 */
function fastestStretch(track: Track, distanceM: StandardDistance): Stretch {
  const total = lengthOf(track);
  const span = Math.min(distanceM, total);
  const best: Stretch = {
    distanceM,
    seconds: Infinity,
    startM: 0,
    spansPauses: false
  };

  for (let i = 0, j = 1; track[i].metres + span <= total; i++) {
    const start = track[i];
    const endM = start.metres + span;
    while (track[j].metres < endM) j++;
    const seconds =
      secondsBetween(track[j - 1], track[j], endM) - start.activeSec;
    if (seconds >= best.seconds) continue;
    best.seconds = seconds;
    best.startM = start.metres;
    best.spansPauses = start.leg !== track[j].leg;
  }

  for (let j = track.length - 1, i = j - 1; track[j].metres >= span; j--) {
    const end = track[j];
    const startM = end.metres - span;
    while (track[i].metres > startM) i--;
    const seconds =
      end.activeSec - secondsBetween(track[i], track[i + 1], startM);
    if (seconds >= best.seconds) continue;
    best.seconds = seconds;
    best.startM = startM;
    best.spansPauses = track[i].leg !== end.leg;
  }
  return best;
}

/** The rolling best over each standard distance that the track reaches. */
export function fastestStretches(track: Track): Stretch[] {
  return STANDARD_DISTANCES.filter(distanceM =>
    reaches(lengthOf(track), distanceM)
  ).map(distanceM => fastestStretch(track, distanceM));
}
