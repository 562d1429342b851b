interface Point {
  x: number;
  y: number;
}

interface Anchor extends Point {
  sharp: boolean;
}

/** The points that a closed curve passes through, in order. */
export type Shape = Anchor[];

/** Reads `x,y` pairs separated by white space. `x,y!` is a sharp corner. */
export function parseShape(points: string): Shape {
  return points.split(/\s+/).map(pair => ({
    x: parseInt(pair, 10),
    y: parseInt(pair.slice(pair.indexOf(',') + 1), 10),
    sharp: pair.endsWith('!')
  }));
}

/** Completes a half that starts and ends on the centre line. */
export function joinHalves(half: Shape): Shape {
  const mirrored = half.map(({ x, y, sharp }) => ({ x: -x, y, sharp }));
  return half.concat(mirrored.slice(1, -1).reverse());
}

const distance = (a: Point, b: Point): number =>
  Math.hypot(b.x - a.x, b.y - a.y);

/**
 * The Bézier handle that leaves `at` for `to`. Its length follows that one
 * span, so unevenly spaced points do not make the curve overshoot.
 */
function handle(from: Point, at: Anchor, to: Point): Point {
  if (at.sharp) return at;
  const scale = distance(at, to) / distance(from, to) / 3;
  return {
    x: Math.round(at.x + (to.x - from.x) * scale),
    y: Math.round(at.y + (to.y - from.y) * scale)
  };
}

/** A closed Bézier curve: the start, then two handles and an end per span. */
export function smooth(shape: Shape): Point[] {
  const count = shape.length;
  const curve: Point[] = [shape[0]];
  shape.forEach((start, index) => {
    const end = shape[(index + 1) % count];
    curve.push(
      handle(shape[(index + count - 1) % count], start, end),
      handle(shape[(index + 2) % count], end, start),
      end
    );
  });
  return curve;
}

/** The curve as an SVG path, with x running right or left from `centreX`. */
export function curvePath(
  curve: Point[],
  centreX: number,
  direction: 1 | -1
): string {
  let path = '';
  for (let index = 0; index < curve.length; index++) {
    const { x, y } = curve[index];
    const prefix = index === 0 ? 'M' : index % 3 === 1 ? 'C' : ' ';
    path += `${prefix}${centreX + x * direction} ${y}`;
  }
  return `${path}Z`;
}

function distanceToEdge(point: Point, a: Point, b: Point): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along =
    ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy);
  const share = Math.min(1, Math.max(0, along));
  return distance(point, { x: a.x + dx * share, y: a.y + dy * share });
}

/** Zero inside. Edges count as straight, which is close enough for a finger. */
export function distanceToShape(point: Point, shape: Shape): number {
  let inside = false;
  let nearest = Infinity;
  shape.forEach((a, index) => {
    const b = shape[(index + 1) % shape.length];
    const passesOnTheRight =
      a.y > point.y !== b.y > point.y &&
      point.x < a.x + ((point.y - a.y) * (b.x - a.x)) / (b.y - a.y);
    if (passesOnTheRight) inside = !inside;
    nearest = Math.min(nearest, distanceToEdge(point, a, b));
  });
  return inside ? 0 : nearest;
}
