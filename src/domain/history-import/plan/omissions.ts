import { MAX_LENGTH, RANGES } from '@/domain/limits';
import { countOf, formatWhole } from '@/lib/numbers';

/** A longer workout was a timer left running, and would show as fatigue. */
export const MAX_WORKOUT_HOURS = 12;

const { weightKg, reps } = RANGES;

/** What is counted, with # for the count and its noun, and why it stays out. */
// prettier-ignore
const OMISSIONS = {
  future: ['#', 'row', 'Dated in the future, or before 1970.'],
  setLimits: ['#', 'set', `Outside the limits of 0–${weightKg.max} kg, 0–${reps.max} whole reps and 24 hours.`],
  runLimits: ['#', 'run', 'Outside the limits of 1 m to 1,000 km, and under 100 hours.'],
  blank: ['#', 'row', 'Neither reps nor a time was logged.'],
  nameless: ['#', 'row', 'No exercise is named.'],
  rest: ['#', 'rest timer', 'A rest is not a set.'],
  points: ['#', 'GPS point', 'No time or no position was recorded.'],
  tooFast: ['The bests of #', 'run', 'Faster than the 1 km world record, so the distance or time is wrong. The run comes in, left out of bests.'],
  assistance: ['The assistance on #', 'set', 'Assistance is not load. The reps come in.'],
  ownWeight: ['Your body weight on #', 'set', 'It is not added load. The reps come in.'],
  timedWeight: ['The weight on #', 'timed set', 'A timed set keeps only its time.'],
  repsTime: ['The time on #', 'set', 'A set with reps keeps its weight and reps.'],
  distance: ['The distance on #', 'set', 'Only runs keep a distance.'],
  rpe: ['The RPE on #', 'set', 'Chalkmile does not record RPE.'],
  tag: ['The tag on #', 'set', 'Warm-up, drop and failure sets come in as ordinary sets.'],
  superset: ['The superset link on #', 'set', 'Their exercises come in one after the other.'],
  length: ['The duration of #', 'workout', `Over ${MAX_WORKOUT_HOURS} hours, or not readable. The sets come in.`],
  longNotes: ['The end of #', 'note', `Notes hold ${formatWhole(MAX_LENGTH.notes)} characters.`]
} as const;

export type OmissionKind = keyof typeof OMISSIONS;

export interface Omission {
  kind: OmissionKind;
  what: string;
  why: string;
}

export interface Omissions {
  count(kind: OmissionKind, more?: number): void;
  /** Whole rows first, then the details that a row loses. */
  list(): Omission[];
}

export function createOmissions(
  initial: Partial<Record<OmissionKind, number>>
): Omissions {
  const counts = { ...initial };
  return {
    count(kind, more = 1) {
      counts[kind] = (counts[kind] ?? 0) + more;
    },
    list: () =>
      (Object.keys(OMISSIONS) as OmissionKind[]).flatMap(kind => {
        const [what, noun, why] = OMISSIONS[kind];
        const count = counts[kind];
        return count
          ? { kind, what: what.replace('#', countOf(count, noun)), why }
          : [];
      })
  };
}
