import { MINUTE_MS } from '@/domain/time/day';
import { groupBy } from '@/lib/collections';
import { roundTo, sumOf } from '@/lib/numbers';
import type { Session, SourceRow, TrackSource } from '../source.types';
import { digest } from '@/lib/plain-text';

/**
 * What a record was in the other app's file. It depends on nothing that the
 * user chooses in the preview or edits afterwards.
 */
export interface Fingerprint {
  app: string;
  /** The start as written, to the minute, since spreadsheets drop seconds. */
  minute: number;
  /** A digest of the title, reps and times, which no setting changes. */
  shape: string;
  /** The total weight or the distance, in the file's own unit. */
  amount: number;
  /** A digest of each set, under a digest of its exercise's name. */
  sets: Map<string, string[]>;
}

const setDigest = (row: SourceRow): string =>
  digest(`${Math.round(row.weight * 100)} ${row.reps} ${row.seconds}`, 4);

function byExercise(rows: SourceRow[]): [name: string, rows: SourceRow[]][] {
  const groups = groupBy(rows, row => row.exerciseKey);
  return [...groups].map(([name, group]) => [digest(name, 4), group]);
}

export function workoutFingerprint(app: string, session: Session): Fingerprint {
  const { title, wallMinute, sets } = session;
  const efforts = sets.map(row => row.reps || -row.seconds);
  return {
    app,
    minute: wallMinute,
    shape: digest(`${title} ${efforts.join()}`, 6),
    amount: sumOf(sets, row => row.weight),
    sets: new Map(
      byExercise(sets).map(([name, rows]) => [name, rows.map(setDigest)])
    )
  };
}

function runFingerprint(
  app: string,
  minute: number,
  seconds: number,
  amount: number
): Fingerprint {
  return {
    app,
    minute,
    shape: String(Math.round(seconds)),
    amount,
    sets: new Map()
  };
}

export function rowFingerprint(
  app: string,
  session: Session,
  row: SourceRow
): Fingerprint {
  return runFingerprint(app, session.wallMinute, row.seconds, row.distance);
}

export function trackFingerprint({ app, run }: TrackSource): Fingerprint {
  const minute = Math.floor(run.startedAt / MINUTE_MS);
  return runFingerprint(app, minute, run.durationSec, run.distanceM);
}

export function writeFingerprint(print: Fingerprint): string {
  const { app, minute, shape, amount } = print;
  const sets = [...print.sets].map(
    ([name, digests]) => name + digests.join('')
  );
  return [app, minute, shape, roundTo(amount, 3), ...sets].join(' ');
}

export function readFingerprint(text: string): Fingerprint {
  const [app, minute, shape, amount, ...sets] = text.split(' ');
  return {
    app,
    minute: Number(minute),
    shape,
    amount: Number(amount),
    sets: new Map(
      sets.map(each => [each.slice(0, 4), each.slice(4).match(/.{4}/g) ?? []])
    )
  };
}

/**
 * The rows that a workout has gained since it was added, and a fingerprint
 * that covers them too. A corrected set or a renamed exercise is no gain.
 */
export function gainSince(
  before: Fingerprint,
  now: Fingerprint,
  allRows: SourceRow[]
): { rows: SourceRow[]; print: Fingerprint } {
  if (before.app !== now.app || before.shape === now.shape) {
    return { rows: [], print: before };
  }
  const sets = new Map(before.sets);
  const vanished = new Set(
    [...before.sets]
      .filter(([name]) => !now.sets.has(name))
      .map(([, old]) => old)
  );
  const rows = byExercise(allRows).flatMap(([name, group]) => {
    const digests = group.map(setDigest);
    const old =
      before.sets.get(name) ??
      [...vanished].find(lost => lost.every(each => digests.includes(each))) ??
      [];
    vanished.delete(old);
    const unmatched = [...old];
    const gained = group
      .filter((_, i) => {
        const at = unmatched.indexOf(digests[i]);
        if (at >= 0) unmatched.splice(at, 1);
        return at < 0;
      })
      .slice(unmatched.length);
    sets.set(name, [...old, ...gained.map(setDigest)]);
    return gained;
  });
  return { rows, print: { ...now, sets } };
}
