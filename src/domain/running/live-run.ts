import type { Recording } from './recording.types';
import type { Fix } from './run.types';
import { activeSeconds, TrackBuilder, type Timeline } from './track';

const PACE_WINDOW_MS = 30_000;
/** A live pace over less than this is only GPS drift. */
export const MIN_PACE_M = 10;

/**
 * A recording with its fixes. `fixes` and `track` grow in place, so that a
 * fix costs the same in hour four as in minute one.
 */
export interface LiveRun {
  recording: Recording;
  /** Every usable fix, in the order of arrival. */
  fixes: Fix[];
  track: TrackBuilder;
}

/** The recording's timeline if it ended at `now`, or at its current pause. */
function timelineOf(
  { startedAt, pauses, pausedAt }: Recording,
  now: number
): Timeline {
  return { startedAt, pauses, endedAt: pausedAt ?? now };
}

export function liveRunOf(recording: Recording, fixes: Fix[]): LiveRun {
  return {
    recording,
    fixes,
    track: new TrackBuilder(timelineOf(recording, Infinity), fixes)
  };
}

export function withFixes(run: LiveRun, batch: readonly Fix[]): LiveRun {
  let inOrder = true;
  for (const fix of batch) {
    if (fix.t < run.recording.startedAt) continue;
    run.fixes.push(fix);
    inOrder &&= fix.t >= run.track.latest;
    if (inOrder) run.track.add(fix);
  }
  return inOrder ? { ...run } : liveRunOf(run.recording, run.fixes);
}

/** When Start, Pause or Resume was last tapped. */
export function lastTapAt({ startedAt, pauses, pausedAt }: Recording): number {
  return pausedAt ?? pauses.at(-1)?.to ?? startedAt;
}

// The phone's clock can be set back, so no tap is dated before the last one.

export function paused(recording: Recording, at: number): Recording {
  if (recording.pausedAt !== null) return recording;
  return { ...recording, pausedAt: Math.max(at, lastTapAt(recording)) };
}

export function resumed(recording: Recording, at: number): Recording {
  const from = recording.pausedAt;
  if (from === null) return recording;
  const pauses = [...recording.pauses, { from, to: Math.max(at, from) }];
  return { ...recording, pauses, pausedAt: null };
}

export function elapsedSeconds(recording: Recording, now: number): number {
  return activeSeconds(
    timelineOf(recording, Math.max(now, lastTapAt(recording)))
  );
}

/** The instant from which a clock that was never paused would read the same. */
export function clockZeroOf(recording: Recording): number {
  const at = lastTapAt(recording);
  return at - Math.round(elapsedSeconds(recording, at) * 1000);
}

/** The ground covered in about the last half minute. None while paused. */
export function recentProgress(
  { recording, track }: LiveRun,
  now: number
): { metres: number; seconds: number } {
  const { points } = track;
  const last = points.at(-1);
  const moving =
    last &&
    recording.pausedAt === null &&
    last.leg === recording.pauses.length &&
    now - last.t <= PACE_WINDOW_MS;
  if (!moving) return { metres: 0, seconds: 0 };
  let first = points.length - 1;
  while (
    points[first - 1]?.leg === last.leg &&
    last.t - points[first].t < PACE_WINDOW_MS
  )
    first--;
  const metres = last.metres - points[first].metres;
  return {
    metres: metres < MIN_PACE_M ? 0 : metres,
    seconds: last.activeSec - points[first].activeSec
  };
}
