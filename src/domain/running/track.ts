import { roundFix } from './fix-packing';
import type { Fix, Pause } from './run.types';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
const MAX_ACCURACY_M = 30;
const MAX_SPEED_M_PER_S = 12;
const FLOAT_SLACK_M = 1e-6;
const PROVISIONAL_FIXES = 10;
const MIN_CHALLENGERS = 3;

/** When a run's clock was running. */
export interface Timeline {
  startedAt: number;
  pauses: readonly Pause[];
  /** Infinity while the run goes on. */
  endedAt: number;
}

/** A kept fix, placed along the run. */
export interface TrackPoint extends Fix {
  metres: number;
  activeSec: number;
  /** How many pauses came before it. Points join only within one leg. */
  leg: number;
}

export type Track = readonly TrackPoint[];

export function metresBetween(a: Fix, b: Fix): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const haversine =
    north * north +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isRunnable(metres: number, ms: number): boolean {
  return metres <= (MAX_SPEED_M_PER_S * ms) / 1000 + FLOAT_SLACK_M;
}

/** The reported fixes that are accurate enough to use, rounded for storage. */
export function captureFixes(
  reported: readonly (Omit<Fix, 'accuracyM'> & { accuracyM?: number | null })[]
): Fix[] {
  const fixes: Fix[] = [];
  for (const { t, lat, lon, accuracyM } of reported) {
    const accurate =
      typeof accuracyM === 'number' &&
      accuracyM >= 0 &&
      accuracyM <= MAX_ACCURACY_M;
    const onGlobe = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    if (accurate && onGlobe && Number.isFinite(t)) {
      fixes.push(roundFix({ t, lat, lon, accuracyM }));
    }
  }
  return fixes;
}

/** Applies the GPS rules one fix at a time, so a live run never starts over. */
export class TrackBuilder {
  readonly points: TrackPoint[] = [];
  /** The time of the latest fix seen. `add` takes none that is earlier. */
  latest = -Infinity;
  private leg = 0;
  private legStart = 0;
  private pausedMs = 0;
  /** Jumps in a row that agree with each other. */
  private challengers: Fix[] = [];

  /** The fixes may be in any order. */
  constructor(
    private readonly timeline: Timeline,
    fixes: readonly Fix[]
  ) {
    for (const fix of [...fixes].sort((a, b) => a.t - b.t)) this.add(fix);
  }

  add(fix: Fix): void {
    this.latest = fix.t;
    if (!this.clockRunsAt(fix.t)) return;
    const { points } = this;
    if (points.length > 0 && points[points.length - 1].t === fix.t) return;
    if (!this.keep(fix)) this.challenge(fix);
    else if (this.challengers.length > 0) this.challengers = [];
  }

  private clockRunsAt(t: number): boolean {
    const { startedAt, pauses, endedAt } = this.timeline;
    while (this.leg < pauses.length && t > pauses[this.leg].from) {
      const { from, to } = pauses[this.leg];
      if (t < to) return false;
      this.pausedMs += to - from;
      this.leg += 1;
      this.legStart = this.points.length;
      this.challengers = [];
    }
    return t >= startedAt && t <= endedAt;
  }

  /** False for a jump. */
  private keep(fix: Fix): boolean {
    const { points } = this;
    let metres = 0;
    if (points.length > 0) {
      const last = points[points.length - 1];
      const step = last.leg === this.leg ? metresBetween(last, fix) : 0;
      if (!isRunnable(step, fix.t - last.t)) return false;
      metres = last.metres + step;
    }
    points.push({
      t: fix.t,
      lat: fix.lat,
      lon: fix.lon,
      accuracyM: fix.accuracyM,
      metres,
      activeSec: (fix.t - this.timeline.startedAt - this.pausedMs) / 1000,
      leg: this.leg
    });
    return true;
  }

  /** A receiver often opens far off, so enough agreeing jumps overrule it. */
  private challenge(fix: Fix): void {
    const kept = this.points.length - this.legStart;
    if (kept >= PROVISIONAL_FIXES) return;
    const last = this.challengers.at(-1);
    if (last?.t === fix.t) return;
    const agrees = last && isRunnable(metresBetween(last, fix), fix.t - last.t);
    this.challengers = agrees ? [...this.challengers, fix] : [fix];
    if (this.challengers.length < Math.max(MIN_CHALLENGERS, kept + 1)) return;
    this.points.length = this.legStart;
    for (const challenger of this.challengers) this.keep(challenger);
    this.challengers = [];
  }
}

export function lengthOf(track: Track): number {
  return track.at(-1)?.metres ?? 0;
}

export function activeSeconds({
  startedAt,
  pauses,
  endedAt
}: Timeline): number {
  const pausedMs = pauses.reduce((sum, { from, to }) => sum + to - from, 0);
  return Math.max(0, endedAt - startedAt - pausedMs) / 1000;
}

/** The active time at a distance that lies between two neighbouring points. */
export function secondsBetween(
  a: TrackPoint,
  b: TrackPoint,
  metres: number
): number {
  const share = (metres - a.metres) / (b.metres - a.metres);
  return a.activeSec + share * (b.activeSec - a.activeSec);
}
