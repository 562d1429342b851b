import type { Effort } from './efforts';
import type { RunType, StandardDistance } from './run.types';

export const RUN_TYPE_LABELS: Record<RunType, string> = {
  easy: 'Easy',
  tempo: 'Tempo',
  intervals: 'Intervals',
  race: 'Race'
};

export const DISTANCE_LABELS: Record<StandardDistance, string> = {
  1000: '1 km',
  5000: '5 km',
  10000: '10 km',
  21097.5: 'Half marathon',
  42195: 'Marathon'
};

/** How an effort was worked out, such as "GPS stretch · spans pauses". */
export function describeEffort(effort: Effort): string {
  return [
    effort.startM === null ? 'from average pace' : 'GPS stretch',
    effort.treadmill && 'treadmill',
    effort.spansPauses && 'spans pauses'
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Such as "15 m short of a half marathon". */
export function describeNearMiss({
  distanceM,
  shortM
}: {
  distanceM: StandardDistance;
  shortM: number;
}): string {
  const label = DISTANCE_LABELS[distanceM].toLowerCase();
  return `${shortM} m short of ${label.endsWith('km') ? label : `a ${label}`}`;
}

export function runTitle({ type }: { type: RunType }): string {
  return type === 'easy' || type === 'tempo'
    ? `${RUN_TYPE_LABELS[type]} run`
    : RUN_TYPE_LABELS[type];
}
