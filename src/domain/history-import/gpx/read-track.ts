import { MAX_LENGTH, RANGES } from '@/domain/limits';
import { buildGpsRun } from '@/domain/running/gps-run';
import type { Fix, Pause } from '@/domain/running/run.types';
import { Refusal } from '@/lib/refusal';
import { isRunning } from '../names/activity-words';
import type { ImportContext, TrackSource } from '../source.types';
import { quoted, shorten } from '@/lib/plain-text';
import type { Track } from './parse-tracks';
import { sportOf } from './track-sport';

/** Measures a track by the recorder's rules, or refuses it. */
export function readTrack(
  fileName: string,
  track: Track,
  { now, offsetAt, newId }: ImportContext
): TrackSource {
  const { start, segments, unusablePoints } = track;
  const sport = sportOf(track);
  if (sport && !isRunning(sport)) {
    throw new Refusal(`The track is marked as ${quoted(sport)}, not as a run.`);
  }
  if (!start) {
    throw new Refusal(
      'The track has no times with its positions. It may be a planned route.'
    );
  }
  const { pauses, endedAt } = pausesBetween(segments, start.t);
  if (endedAt > now) throw new Refusal('The track is dated in the future.');
  const seconds = (endedAt - start.t) / 1000;
  if (seconds < RANGES.manualRunSeconds.min) {
    throw new Refusal('The times in the track span less than a second.');
  }
  if (start.t < RANGES.instant.min)
    throw new Refusal('The track is dated before 1970.');
  if (seconds > RANGES.manualRunSeconds.max) {
    throw new Refusal('The times in the track span 100 hours or more.');
  }

  const notes = [...new Set([track.name, track.description])].filter(Boolean);
  const { run, route } = buildGpsRun({
    id: newId(),
    startedAt: start.t,
    utcOffsetMin: start.utcOffsetMin ?? offsetAt(start.t),
    endedAt,
    pauses,
    fixes: segments.flat(),
    type: 'easy',
    notes: shorten(notes.join('\n'), MAX_LENGTH.notes)
  });
  return { app: 'GPX', fileName, run, route, unusablePoints };
}

/** The times that no segment covers, in whatever order the file has them. */
function pausesBetween(
  segments: Fix[][],
  startedAt: number
): { pauses: Pause[]; endedAt: number } {
  const spans = segments
    .filter(fixes => fixes.length > 0)
    .map(fixes => ({
      from: fixes.reduce((least, fix) => Math.min(least, fix.t), Infinity),
      to: fixes.reduce((most, fix) => Math.max(most, fix.t), -Infinity)
    }))
    .sort((a, b) => a.from - b.from);
  const pauses: Pause[] = [];
  let endedAt = startedAt;
  for (const { from, to } of spans) {
    if (from > endedAt) pauses.push({ from: endedAt, to: from });
    endedAt = Math.max(endedAt, to);
  }
  return { pauses, endedAt };
}
