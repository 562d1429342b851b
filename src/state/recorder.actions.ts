import { buildGpsRun } from '@/domain/running/gps-run';
import {
  lastTapAt,
  liveRunOf,
  paused,
  resumed,
  withFixes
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
  signal: null,
  silentSince: null
};

function newRecording(id: string, at: number, clock: Clock): Recording {
  return {
    id,
    ...stampAt(at, clock.offsetAt),
    pauses: [],
    pausedAt: null,
    type: 'easy',
    notes: ''
  };
}

export function loadRecorder(log: Log, clock: Clock): RecorderState {
  const stored = log.live.readRecording();
  if (!stored || (!stored.recording && stored.fixes.length === 0))
    return NO_RUN;
  const recording =
    stored.recording ?? newRecording(stored.id, stored.fixes[0].t, clock);
  const run = liveRunOf(recording, stored.fixes);
  const lastSign = Math.max(run.track.latest, lastTapAt(recording));
  const silent =
    recording.pausedAt === null && clock.now() - lastSign > MAX_SILENCE_MS;
  return { ...NO_RUN, run, silentSince: silent ? lastSign : null };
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
  if (persistRecording(app)) app.log.live.checkpoint();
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

function changeTimeline(
  app: App,
  change: (recording: Recording) => Recording
): void {
  const { run } = app.recorderStore.getState();
  if (!run) return;
  app.recorderStore.setState({
    run: liveRunOf(change(run.recording), run.fixes),
    silentSince: null
  });
  persistRecording(app);
}

/** `at` is earlier than now when a silent run is finished at its last fix. */
export function pauseRun(app: App, at = app.services.clock.now()): void {
  changeTimeline(app, recording => paused(recording, at));
}

/** Also answers "keep going" for a silent run, whose clock never stopped. */
export function resumeRun(app: App): void {
  changeTimeline(app, recording =>
    resumed(recording, app.services.clock.now())
  );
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
  const recording = paused(live.recording, app.services.clock.now());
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
