import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  useEntry,
  useNumberEntry,
  type Entry,
  type NumberEntry
} from '@/components/forms/use-entry';
import { useApp } from '@/components/hooks/use-app';
import {
  draftOfWorkout,
  EMPTY_PLAN,
  newDraft,
  workoutOfDraft
} from '@/domain/lifting/draft';
import { totalsOf } from '@/domain/lifting/workout-totals';
import type { Workout } from '@/domain/lifting/workout.types';
import { MINUTE_MS, type Day } from '@/domain/time/day';
import {
  dayOf,
  minuteOf,
  moveStamp,
  stampAtWallTime,
  type Stamp
} from '@/domain/time/stamp';
import { formatTimeOfDay } from '@/domain/time/time-format';
import { readTimeOfDay } from '@/domain/units/duration-input';
import { todayOf } from '@/services/clock';
import { saveChange } from '@/state/saving';
import { showProblem } from '@/state/toast.actions';
import { WorkoutEditor } from '@/state/workout-editor';

const MINUTES_RULE = {
  range: { min: 0, max: 24 * 60 },
  whole: true,
  required: true
};
const USUAL = { minuteOfDay: 18 * 60, minutes: 60 };

interface PastWorkoutForm {
  editor: WorkoutEditor;
  day: Day;
  setDay: (day: Day) => void;
  time: Entry;
  minutes: NumberEntry;
  changed: boolean;
  save: () => boolean;
}

/** Edits a saved workout, or without one, enters one that starts yesterday. */
export function usePastWorkoutForm(
  workout: Workout | undefined
): PastWorkoutForm {
  const app = useApp();
  const { clock, newId } = app.services;
  const [initial] = useState(() =>
    workout
      ? draftOfWorkout(workout, newId)
      : newDraft(
          stampAtWallTime(
            todayOf(clock) - 1,
            USUAL.minuteOfDay,
            clock.offsetAt
          ),
          EMPTY_PLAN,
          newId
        )
  );
  const [editor] = useState(() => WorkoutEditor.inMemory(app, initial));
  const edited = useStore(
    editor.store,
    ({ draft }) =>
      draft?.exercises !== initial.exercises || draft.notes !== initial.notes
  );

  const [day, setDay] = useState(dayOf(initial));
  const stampFor = (minute: number): Stamp =>
    moveStamp(initial, day, minute, clock.offsetAt);
  const time = useEntry(formatTimeOfDay(minuteOf(initial)), text => {
    const entered = readTimeOfDay(text);
    const inFuture =
      typeof entered.value === 'number' &&
      stampFor(entered.value).startedAt >
        Math.max(clock.now(), initial.startedAt);
    return inFuture ? { error: 'That is in the future' } : entered;
  });
  const lengthMs = workout
    ? workout.endedAt - workout.startedAt
    : USUAL.minutes * MINUTE_MS;
  const minutes = useNumberEntry(
    Math.round(lengthMs / MINUTE_MS),
    MINUTES_RULE
  );

  // Placeholders and marks follow the date, so the draft has to know it.
  const { startedAt, utcOffsetMin } = stampFor(time.value ?? minuteOf(initial));
  useEffect(
    () => editor.update(draft => ({ ...draft, startedAt, utcOffsetMin })),
    [editor, startedAt, utcOffsetMin]
  );

  function save(): boolean {
    const { draft } = editor.store.getState();
    if (time.error || minutes.error)
      return showProblem(app, 'Correct the start time or the duration first');
    if (!draft || !editor.check()) return false;
    const endedAt =
      draft.startedAt +
      (minutes.changed ? (minutes.value ?? 0) * MINUTE_MS : lengthMs);
    if (endedAt > Math.max(clock.now() + MINUTE_MS, workout?.endedAt ?? 0))
      return showProblem(app, 'With that duration it would end in the future');
    const saved = {
      ...workoutOfDraft(draft, endedAt),
      fingerprint: workout?.fingerprint ?? null
    };
    if (!workout && totalsOf(saved).doneSets === 0)
      return showProblem(app, 'Tick at least one set as done first');
    return saveChange(app, { save: { workouts: [saved] } });
  }

  const changed =
    edited || day !== dayOf(initial) || time.changed || minutes.changed;
  return { editor, day, setDay, time, minutes, changed, save };
}
