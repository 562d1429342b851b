import { buildGpsRun } from '@/domain/running/gps-run';
import {
  lastTapAt,
  liveRunOf,
  paused,
  resumed,
  withFixes,
  type LiveRun
} from '@/domain/running/live-run';
import type { Recording } from '@/domain/running/recording.types';
import type { Run } from '@/domain/running/run.types';
import { captureFixes } from '@/domain/running/track';
import { MINUTE_MS } from '@/domain/time/day';
import { stampAt } from '@/domain/time/stamp';
import type { Clock } from '@/services/clock';
import type { RawFix } from '@/services/location-source';
import type { Log } from '@/storage/log';
import type { App, RecorderState } from './app.types';
import { attempt, saveChange } from './saving';
import { stopTracking } from './tracking.actions';

const MAX_SILENCE_MS = 30 * MINUTE_MS;

const NO_RUN: RecorderState = {
  run: null,
  tracking: null,
  signal: null
};

function newRecording(id: string, at: number, clock: Clock): Recording {
  return {
    id,
    ...stampAt(at, clock.offsetAt),
    pauses: [],
    pausedAt: null,
    silentSince: null,
    leftOutOfBests: false,
    type: 'easy',
    notes: ''
  };
}

export function loadRecorder(log: Log, clock: Clock): RecorderState {
  const stored = log.live.readRecording();
  if (!stored || (!stored.recording && stored.fixes.length === 0))
    return NO_RUN;
  // Made from its fixes alone, it has lost its pauses, so it cannot vouch for a best.
  const recording = stored.recording ?? {
    ...newRecording(stored.id, stored.fixes[0].t, clock),
    leftOutOfBests: true
  };
  const run = liveRunOf(recording, stored.fixes);
  const lastSign = Math.max(run.track.latest, lastTapAt(recording));
  const silent =
    recording.pausedAt === null && clock.now() - lastSign > MAX_SILENCE_MS;
  if (silent)
    run.recording = {
      ...recording,
      silentSince: recording.silentSince ?? lastSign
    };
  return { ...NO_RUN, run };
}

/** A failed write loses nothing: memory has it, and the next one catches up. */
export function persistRecording(app: App): boolean {
  const { run } = app.recorderStore.getState();
  if (!run) return true;
  return attempt(
    app,
    () => app.log.live.saveRecording(run.recording, run.fixes),
    () => persistRecording(app)
  );
}

export function startRun(app: App): void {
  if (app.recorderStore.getState().run) return;
  const { clock, newId } = app.services;
  app.recorderStore.setState({
    run: liveRunOf(newRecording(newId(), clock.now(), clock), [])
  });
  persistRecording(app);
}

export function receiveFixes(app: App, batch: RawFix[]): void {
  const { run, tracking } = app.recorderStore.getState();
  if (!run && !tracking) {
    void stopTracking(app);
    return;
  }
  const fixes = captureFixes(batch);
  app.recorderStore.setState({
    run: run && withFixes(run, fixes),
    signal: { at: app.services.clock.now(), usable: fixes.length > 0 }
  });
  persistRecording(app);
}

/** Never before the last kept fix, so that setting the clock back loses none. */
function timeOfTap(app: App, { track }: LiveRun): number {
  return Math.max(app.services.clock.now(), track.points.at(-1)?.t ?? 0);
}

function changeTimeline(app: App, change: (run: LiveRun) => Recording): void {
  const { run } = app.recorderStore.getState();
  if (!run) return;
  app.recorderStore.setState({
    run: liveRunOf({ ...change(run), silentSince: null }, run.fixes)
  });
  persistRecording(app);
}

/** `at` is earlier than now when a silent run is finished at its last fix. */
export function pauseRun(app: App, at?: number): void {
  changeTimeline(app, run => paused(run.recording, at ?? timeOfTap(app, run)));
}

/** Also answers "keep going" for a silent run, whose clock never stopped. */
export function resumeRun(app: App): void {
  changeTimeline(app, run => resumed(run.recording, timeOfTap(app, run)));
}

export function describeRecording(
  app: App,
  details: Partial<Pick<Recording, 'type' | 'notes'>>
): void {
  const { run } = app.recorderStore.getState();
  if (!run) return;
  app.recorderStore.setState({
    run: { ...run, recording: { ...run.recording, ...details } }
  });
  persistRecording(app);
}

function endRecording(app: App): void {
  app.recorderStore.setState(NO_RUN);
  void stopTracking(app);
}

/** Saves the run as it stood when it was paused, or as it stands now. */
export function saveRecordedRun(app: App): Run | null {
  const live = app.recorderStore.getState().run;
  if (!live) return null;
  const recording = paused(live.recording, timeOfTap(app, live));
  const { run, route } = buildGpsRun({
    ...recording,
    endedAt: lastTapAt(recording),
    fixes: live.fixes
  });
  const saved = saveChange(app, {
    save: { runs: [run] },
    routes: new Map([[run.id, route]]),
    closeRecording: run.id
  });
  if (saved) endRecording(app);
  return saved ? run : null;
}

export function discardRecording(app: App): boolean {
  const { run } = app.recorderStore.getState();
  const closed = !run || saveChange(app, { closeRecording: run.recording.id });
  if (closed) endRecording(app);
  return closed;
}
