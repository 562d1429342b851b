import { inRange, RANGES } from '@/domain/limits';
import { toStored } from '@/domain/units/units';
import { forEachPaced, type Pacer } from '@/lib/pacer';
import { isTreadmill } from '../names/activity-words';
import { ROWS_PER_STEP } from '../pacing';
import { memoised } from '@/lib/plain-text';
import type { Findings } from './findings.types';
import { writeFingerprint } from './fingerprint';
import type { PlannedRun } from './plan.types';
import { joinNotes, type Planning } from './planning';

/** Just under the world record. A shorter run holds no best. */
const FASTEST_KM_SEC = 130;

/** A GPS run for each new track, and a manual run for each new running row. */
export async function planRuns(
  { tracks, rowRuns }: Findings,
  planning: Planning,
  pacer: Pacer
): Promise<PlannedRun[]> {
  const { choices, questions, omissions, newId } = planning;
  const onTreadmill = memoised(isTreadmill);
  const planned: PlannedRun[] = [];
  for (const { run, route, print, unusablePoints } of tracks) {
    omissions.count('points', unusablePoints);
    planned.push({
      run: { ...run, fingerprint: writeFingerprint(print) },
      route
    });
  }

  await forEachPaced(rowRuns, ROWS_PER_STEP, pacer, found => {
    const { sourceKey: key, fileName, session, row, print } = found;
    const { exercise, distance, seconds } = row;
    if (!row.distanceUnit) {
      questions.ask({
        topic: 'distanceUnits',
        key,
        fileName,
        exercise,
        largest: distance,
        unit: null
      });
    }
    // Until the user answers, the smaller unit keeps every row that could fit.
    const unit = row.distanceUnit ?? choices.distanceUnits[key] ?? 'km';
    const distanceM = toStored(distance, unit);
    if (
      !inRange(distanceM, RANGES.manualRunM) ||
      !inRange(seconds, RANGES.manualRunSeconds)
    ) {
      omissions.count('runLimits');
      return;
    }
    // Minutes typed as seconds would otherwise hold a best for ever.
    const km = distanceM / 1000;
    const isTooFast = km >= 1 && seconds / km < FASTEST_KM_SEC;
    if (isTooFast) omissions.count('tooFast');
    const sessionNotes = session.sets.length === 0 ? session.notes : [];
    planned.push({
      run: {
        id: newId(),
        startedAt: session.startedAt,
        utcOffsetMin: session.utcOffsetMin,
        durationSec: seconds,
        distanceM,
        type: 'easy',
        treadmill: onTreadmill(exercise),
        notes: joinNotes([session.title, ...sessionNotes, row.note], planning),
        leftOutOfBests: isTooFast,
        measured: null,
        fingerprint: writeFingerprint(print)
      }
    });
  });
  return planned;
}
