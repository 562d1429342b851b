import type { Fix } from '@/domain/running/run.types';
import type { Random } from './random';

const HOME = { lat: 52, lon: 0 };
const METRES_PER_DEGREE = 111_195.08;
const CORNERS = 240;

interface Outing {
  startedAt: number;
  distanceM: number;
  durationSec: number;
  everySec: number;
}

/** A winding closed loop, with the distance along it to each corner. */
function loop(random: Random): { x: number; y: number; along: number }[] {
  const waves = [2, 3, 5, 9, 17].map(turns => ({
    turns,
    size: random.between(0.2, 0.6) / turns,
    phase: random.between(0, 7)
  }));
  const corners = [];
  for (let i = 0; i <= CORNERS; i++) {
    const angle = (i / CORNERS) * 2 * Math.PI;
    const radius = waves.reduce(
      (sum, { turns, size, phase }) =>
        sum + size * Math.sin(turns * angle + phase),
      1
    );
    const [x, y] = [1.4 * radius * Math.cos(angle), radius * Math.sin(angle)];
    const last: { x: number; y: number; along: number } = corners.at(-1) ?? {
      x,
      y,
      along: 0
    };
    corners.push({
      x,
      y,
      along: last.along + Math.hypot(x - last.x, y - last.y)
    });
  }
  return corners;
}

/** One lap of a loop of about that length, at a pace that drifts a little. */
export function courseFixes(
  { startedAt, distanceM, durationSec, everySec }: Outing,
  random: Random
): Fix[] {
  const corners = loop(random);
  const length = corners[CORNERS].along;
  const degrees = distanceM / length / METRES_PER_DEGREE;
  const eastward = degrees / Math.cos((HOME.lat * Math.PI) / 180);
  const surges = 2 * Math.PI * Math.ceil(random.between(0, 3));
  const steps = Math.round(durationSec / everySec);
  const fixes: Fix[] = [];
  for (let step = 0, next = 1; step <= steps; step++) {
    const time = step / steps;
    const along = length * (time - (0.04 * Math.sin(surges * time)) / surges);
    while (next < CORNERS && corners[next].along < along) next++;
    const a = corners[next - 1];
    const b = corners[next];
    const share = (along - a.along) / (b.along - a.along);
    fixes.push({
      t: startedAt + step * everySec * 1000,
      lat: HOME.lat + (a.y + (b.y - a.y) * share) * degrees,
      lon: HOME.lon + (a.x + (b.x - a.x) * share) * eastward,
      accuracyM: random.between(4, 6)
    });
  }
  return fixes;
}
