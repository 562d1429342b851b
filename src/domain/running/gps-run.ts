import { refOf, type RecordRef } from '../time/stamp';
import { packFixes, unpackFixes } from './fix-packing';
import type { Fix, PackedRoute, Run, RunType } from './run.types';
import { fastestStretches } from './stretches';
import {
  activeSeconds,
  captureFixes,
  lengthOf,
  TrackBuilder,
  type Timeline,
  type Track
} from './track';

interface GpsRunSource extends RecordRef, Timeline {
  /** In the order they arrived, rounded or not. */
  fixes: readonly Fix[];
  type: RunType;
  notes: string;
  leftOutOfBests?: boolean;
}

/** Turns fixes into a finished run, for the recorder and for files alike. */
export function buildGpsRun(source: GpsRunSource): {
  run: Run;
  route: PackedRoute;
} {
  const track = new TrackBuilder(source, captureFixes(source.fixes)).points;
  const distanceM = lengthOf(track);
  const durationSec = Math.round(activeSeconds(source));
  return {
    run: {
      ...refOf(source),
      durationSec,
      distanceM,
      type: source.type,
      treadmill: false,
      notes: source.notes,
      leftOutOfBests: source.leftOutOfBests ?? false,
      measured: {
        distanceM,
        durationSec,
        endedAt: source.endedAt,
        stretches: fastestStretches(track)
      },
      fingerprint: null
    },
    route: { points: packFixes(track), pauses: [...source.pauses] }
  };
}

export function trackOfRoute(run: Run, { points, pauses }: PackedRoute): Track {
  const timeline = { startedAt: run.startedAt, pauses, endedAt: Infinity };
  return new TrackBuilder(timeline, unpackFixes(points)).points;
}
