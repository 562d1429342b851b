import type { Track } from './track';

/** A track point on a flat picture, with north up. */
export interface ShapePoint {
  x: number;
  y: number;
  metres: number;
  leg: number;
}

interface Box {
  width: number;
  height: number;
  margin: number;
}

/** Points closer together than this add nothing to a drawn line. */
const MIN_STEP_PX = 1;

/** Centres a track in a box, with a metre the same length in every direction. */
export function projectTrack(
  track: Track,
  { width, height, margin }: Box
): ShapePoint[] {
  if (track.length === 0) return [];
  const origin = track[0];
  const squeeze = Math.cos((origin.lat * Math.PI) / 180);
  let [left, right, top, bottom] = [0, 0, 0, 0];
  const points = track.map(({ lat, lon, metres, leg }) => {
    // Measured the short way round, for a run across the date line.
    const x = (((lon - origin.lon + 540) % 360) - 180) * squeeze;
    const y = origin.lat - lat;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
    return { x, y, metres, leg };
  });
  const extent = Math.max(
    (right - left) / (width - 2 * margin),
    (bottom - top) / (height - 2 * margin),
    1e-9
  );
  for (const point of points) {
    point.x = width / 2 + (point.x - (left + right) / 2) / extent;
    point.y = height / 2 + (point.y - (top + bottom) / 2) / extent;
  }
  return points;
}

function pointAt(a: ShapePoint, b: ShapePoint, metres: number): ShapePoint {
  const share = (metres - a.metres) / (b.metres - a.metres);
  return {
    x: a.x + (b.x - a.x) * share,
    y: a.y + (b.y - a.y) * share,
    metres,
    leg: a.leg
  };
}

/** The lines to draw for all or a stretch of a route. A pause breaks them. */
export function linesOf(
  points: readonly ShapePoint[],
  fromM = 0,
  toM = Infinity
): ShapePoint[][] {
  const lines: ShapePoint[][] = [];
  let line: ShapePoint[] = [];
  for (let i = 1; i < points.length; i++) {
    const a = points[i - 1];
    const b = points[i];
    if (a.leg !== b.leg || b.metres <= fromM || a.metres >= toM) continue;
    if (line[0]?.leg !== a.leg) {
      line = [a.metres < fromM ? pointAt(a, b, fromM) : a];
      lines.push(line);
    }
    const [before, last] = [line[line.length - 2], line[line.length - 1]];
    if (
      before &&
      Math.abs(last.x - before.x) + Math.abs(last.y - before.y) < MIN_STEP_PX
    )
      line.pop();
    line.push(b.metres > toM ? pointAt(a, b, toM) : b);
  }
  return lines;
}
