import type { WeekTotal } from '@/domain/time/weeks';
import type { Plot } from './date-chart';

// Many marks make one SVG path, so that 800 of them cost one drawing call.

const px = (value: number): number => Math.round(value * 10) / 10;

export type Position = [x: number, y: number];

export function linePath(points: Position[]): string {
  return `M${points.map(([x, y]) => `${px(x)} ${px(y)}`).join('L')}`;
}

/** Level from each point to the next, and from the last to `endX`. */
export function stepPath(points: Position[], endX: number): string {
  return (
    points
      .map(([x, y], i) =>
        i === 0 ? `M${px(x)} ${px(y)}` : `H${px(x)}V${px(y)}`
      )
      .join('') + `H${px(endX)}`
  );
}

/** Drawn with round caps, each is a dot as wide as the stroke. */
export function dotsPath(points: Position[]): string {
  return points.map(([x, y]) => `M${px(x)} ${px(y)}h0.01`).join('') || 'M0 0';
}

/** A bar up from `baseY` for each week. */
export function weekBarsPath(
  weeks: readonly WeekTotal[],
  x: Plot['x'],
  baseY: number,
  topY: (total: number) => number
): string {
  const bars = weeks.map(
    ({ monday, total }) =>
      `M${px(x(monday + 0.5))} ${px(baseY)}V${px(topY(total))}H${px(x(monday + 5.5))}V${px(baseY)}Z`
  );
  return bars.join('');
}
