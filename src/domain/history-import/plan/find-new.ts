import type { Workout } from '@/domain/lifting/workout.types';
import { RANGES } from '@/domain/limits';
import type { Run } from '@/domain/running/run.types';
import type { Stamp } from '@/domain/time/stamp';
import { forEachPaced, stageOf, type Pacer } from '@/lib/pacer';
import { ROWS_PER_STEP, WORKOUTS_PER_STEP } from '../pacing';
import type { CsvSource, Source } from '../source.types';
import type { Findings, Origin, PendingWorkout } from './findings.types';
import {
  gainSince,
  readFingerprint,
  rowFingerprint,
  trackFingerprint,
  workoutFingerprint,
  type Fingerprint
} from './fingerprint';
import { createLedger, type Entry } from './ledger';

/** Sets aside what is in the log already, or in an earlier one of the files. */
export async function findNew(
  sources: readonly Source[],
  log: { workouts: readonly Workout[]; runs: readonly Run[] },
  now: number,
  pacer: Pacer
): Promise<Findings> {
  const found: Findings = {
    workouts: [],
    rowRuns: [],
    tracks: [],
    knownWorkouts: [],
    knownRuns: [],
    skipped: { future: 0, nameless: 0, blank: 0, rest: 0 }
  };
  const workouts = createLedger<PendingWorkout>();
  const runs = createLedger<null>();
  await forEachPaced(
    log.workouts,
    WORKOUTS_PER_STEP,
    stageOf(pacer, 0, 0.15),
    stored => {
      if (!stored.fingerprint) return;
      workouts.add({
        print: readFingerprint(stored.fingerprint),
        record: { stored, parts: [] }
      });
    }
  );
  await forEachPaced(
    log.runs,
    ROWS_PER_STEP,
    stageOf(pacer, 0.15, 0.2),
    ({ fingerprint }) => {
      if (!fingerprint) return;
      runs.add({ print: readFingerprint(fingerprint), record: null });
    }
  );

  function newRuns<T extends { print: Fingerprint }>(
    all: T[],
    stampOf: (run: T) => Stamp
  ): T[] {
    const entries = runs.match(all.map(run => run.print));
    return all.filter((run, i) => {
      if (entries[i]) found.knownRuns.push(stampOf(run));
      else runs.add({ print: run.print, record: null });
      return !entries[i];
    });
  }

  function addWorkout(
    origin: Origin,
    print: Fingerprint,
    known?: Entry<PendingWorkout>
  ): void {
    const { sets } = origin.session;
    const gain = known
      ? gainSince(known.print, print, sets)
      : { rows: sets, print };
    if (gain.rows.length === 0) {
      found.knownWorkouts.push(origin.session);
      return;
    }
    const entry = known ?? { print, record: { stored: null, parts: [] } };
    entry.print = gain.print;
    if (entry.record.parts.length === 0) found.workouts.push(entry);
    entry.record.parts.push({ ...origin, rows: gain.rows });
    workouts.add(entry);
  }

  async function addCsv(
    source: CsvSource,
    sourceKey: string,
    pace: Pacer
  ): Promise<void> {
    const { app, fileName, sessions, skipped } = source;
    const lifted: Origin[] = [];
    const prints: Fingerprint[] = [];
    const ran: Findings['rowRuns'] = [];
    found.skipped.nameless += skipped.nameless;
    found.skipped.blank += skipped.blank;
    found.skipped.rest += skipped.rest;
    await forEachPaced(sessions, WORKOUTS_PER_STEP, pace, session => {
      if (session.startedAt > now || session.startedAt < RANGES.instant.min) {
        found.skipped.future += session.sets.length + session.runs.length;
        return;
      }
      const origin = { sourceKey, fileName, session };
      for (const row of session.runs) {
        ran.push({ ...origin, row, print: rowFingerprint(app, session, row) });
      }
      if (session.sets.length === 0) return;
      lifted.push(origin);
      prints.push(workoutFingerprint(app, session));
    });
    const entries = workouts.match(prints);
    lifted.forEach((origin, i) => addWorkout(origin, prints[i], entries[i]));
    newRuns(ran, run => run.session).forEach(run => found.rowRuns.push(run));
  }

  const rest = stageOf(pacer, 0.2, 1);
  for (const [i, source] of sources.entries()) {
    const pace = stageOf(rest, i / sources.length, (i + 1) / sources.length);
    if (source.app === 'GPX') {
      const track = { ...source, print: trackFingerprint(source) };
      found.tracks.push(...newRuns([track], each => each.run));
      await pace(1);
    } else {
      await addCsv(source, String(i), pace);
    }
  }
  return found;
}
