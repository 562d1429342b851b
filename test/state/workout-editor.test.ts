import {
  draftOfWorkout,
  planFromTemplate,
  workoutOfDraft
} from '@/domain/lifting/draft';
import { recordSets } from '@/domain/lifting/live-bests';
import { totalsOf } from '@/domain/lifting/workout-totals';
import { itemsOfWorkout } from '@/domain/templates/templates';
import { HOUR_MS } from '@/domain/time/day';
import { finishWorkout, liveEditor, startWorkout } from '@/state/draft.actions';
import { standingFor } from '@/state/lifting.queries';
import { updateSettings } from '@/state/settings.actions';
import { runToastAction } from '@/state/toast.actions';
import { WorkoutEditor } from '@/state/workout-editor';
import { addToWorkout, cardOf, saveWorkouts } from '../support/lifting';
import { NOW, openPhone } from '../support/phone';
import { hold, idOf, manualRun, set, workout } from '../support/records';

let phone;
let app;
beforeEach(() => {
  phone = openPhone();
  ({ app } = phone);
});

const bench = (date, ...sets) => workout(date, { 'Bench Press': sets });
const editPast = saved =>
  cardOf(
    app,
    WorkoutEditor.inMemory(app, draftOfWorkout(saved, phone.services.newId))
  );

describe('placeholders', () => {
  test('come by position from last time’s done sets, then from the row above', () => {
    saveWorkouts(
      app,
      bench('2026-05-01', set(50, 5)),
      bench('2026-06-01', set(100, 5), set(200, 1, false), set(90, 8)),
      bench('2026-06-08', set(60, 1, false))
    );
    const card = addToWorkout(app, 'Bench Press');
    expect(card.placeholders()).toEqual([
      [100, 5],
      [90, 8]
    ]);
    card.type(2, { weightKg: '92,5' });
    card.addSet();
    expect(card.placeholders()[2]).toEqual([92.5, 8]);
  });

  test('of a past workout come from the one before it', () => {
    const middle = bench('2026-05-08', set(60, 5));
    saveWorkouts(
      app,
      bench('2026-05-01', set(50, 5)),
      middle,
      bench('2026-05-15', set(70, 5))
    );
    expect(editPast(middle).placeholders()).toEqual([[50, 5]]);
  });

  test('of an exercise’s second appearance follow last time’s second', () => {
    const twice = bench('2026-06-01', set(100, 3));
    twice.exercises.push({
      exerciseId: idOf('Bench Press'),
      sets: [set(70, 10), set(70, 9)]
    });
    saveWorkouts(app, twice);
    expect(addToWorkout(app, 'Bench Press').placeholders()).toEqual([[100, 3]]);
    expect(addToWorkout(app, 'Bench Press').placeholders()).toEqual([
      [70, 10],
      [70, 9]
    ]);
  });
});

describe('a tick', () => {
  test('adopts the placeholders, and can be taken back', () => {
    saveWorkouts(
      app,
      workout('2026-06-01', { 'Bench Press': [set(100, 5)], Plank: [hold(75)] })
    );
    const [card, plank] = ['Bench Press', 'Plank'].map(name =>
      addToWorkout(app, name)
    );
    expect(card.sets()).toMatchObject([set(null, null, false)]);
    card.tick(1);
    plank.tick(1);
    expect([...card.sets(), ...plank.sets()]).toMatchObject([
      set(100, 5),
      hold(75)
    ]);
    card.tick(1);
    expect(card.sets()).toMatchObject([set(100, 5, false)]);
  });

  test('needs reps or a time, and valid text, and names the field at fault', () => {
    const card = addToWorkout(app, 'Squat');
    expect(card.tick(1)).toBe('reps');
    card.type(1, { weightKg: '100abc', reps: '5' });
    expect(card.tick(1)).toBe('weightKg');
    expect(card.sets()).toMatchObject([
      { done: false, weightKg: null, refused: { weightKg: '100abc' } }
    ]);
    expect(card.editor.check()).toBe(false);
    expect(phone.toasts()[0].message).toBe('Correct set 1 of Squat first');
    expect(addToWorkout(app, 'Plank').tick(1)).toBe('durationSec');
  });

  test('gives the success haptic and a mark only for a best, which a better set takes over', () => {
    saveWorkouts(
      app,
      bench('2026-06-01', set(100, 5), set(100, 5), set(100, 5))
    );
    const card = addToWorkout(app, 'Bench Press');
    const marked = () =>
      card
        .sets()
        .map(each =>
          recordSets(
            card.sets(),
            'weightReps',
            standingFor(app.log, idOf('Bench Press'))
          ).has(each)
        );
    card.type(2, { reps: '6' });
    card.type(3, { reps: '7' });
    card.tick(1);
    card.tick(2);
    expect([
      phone.haptics.light.mock.calls.length,
      phone.haptics.success.mock.calls.length
    ]).toEqual([1, 1]);
    expect(marked()).toEqual([false, true, false]);
    card.tick(3);
    expect(marked()).toEqual([false, false, true]);
    card.tick(3);
    expect(marked()).toEqual([false, true, false]);
  });

  test('in an exercise’s first workout is never a best', () => {
    const card = addToWorkout(app, 'Squat');
    card.type(1, { weightKg: '100', reps: '5' });
    card.tick(1);
    expect(phone.haptics.light).toHaveBeenCalledTimes(1);
    expect(phone.haptics.success).not.toHaveBeenCalled();
  });
});

test('template targets are real values, and nothing starts ticked', () => {
  startWorkout(
    app,
    planFromTemplate({
      id: 't',
      name: 'Legs',
      items: [
        {
          exerciseId: idOf('Squat'),
          targetSets: 2,
          targetReps: 5,
          targetWeightKg: 13.75
        }
      ]
    })
  );
  expect(cardOf(app, liveEditor(app)).sets()).toMatchObject([
    set(13.75, 5, false),
    set(13.75, 5, false)
  ]);
});

test('two ticked sets and a typed one all reopen after the app is killed', () => {
  const card = addToWorkout(app, 'Squat');
  card.type(1, { weightKg: '100', reps: '5' });
  card.addSet();
  card.addSet();
  card.tick(1);
  card.tick(2);
  card.type(3, { weightKg: '105', reps: '3' });
  phone.relaunch();
  expect(phone.draft().exercises[0].sets).toMatchObject([
    set(100, 5),
    set(100, 5),
    set(105, 3, false)
  ]);
});

test('nothing overwrites a draft: not a new start, a past edit or a run', () => {
  const past = bench('2026-06-01', set(100, 5));
  saveWorkouts(app, past);
  addToWorkout(app, 'Bench Press').tick(1);
  const draft = phone.draft();
  expect(startWorkout(app)).toBe(false);
  const edit = editPast(past);
  edit.type(1, { reps: '9' });
  saveWorkouts(
    app,
    workoutOfDraft(edit.editor.store.getState().draft, past.endedAt)
  );
  app.log.change({ save: { runs: [manualRun('2026-06-14', 5000, 1500)] } });
  phone.relaunch();
  expect(phone.draft()).toEqual(draft);
});

test('editing only the reps in lb mode keeps 100 kg', () => {
  updateSettings(app, { weightUnit: 'lb' });
  const past = bench('2026-06-01', set(100, 5));
  const card = editPast(past);
  card.type(1, { reps: '6' });
  expect(
    workoutOfDraft(card.editor.store.getState().draft, past.endedAt)
  ).toEqual({ ...past, exercises: bench('2026-06-01', set(100, 6)).exercises });
});

test('a deleted set comes back in its place with Undo', () => {
  saveWorkouts(app, bench('2026-06-01', set(100, 5), set(90, 8)));
  const card = addToWorkout(app, 'Bench Press');
  card.tick(1);
  const before = card.sets();
  card.removeSet(1);
  expect(card.sets()).toHaveLength(1);
  runToastAction(app, phone.toasts()[0].id);
  expect(card.sets()).toEqual(before);
});

test('undoing a set brings back its removed exercise too, once', () => {
  saveWorkouts(app, bench('2026-06-01', set(100, 5), set(90, 8)));
  const card = addToWorkout(app, 'Bench Press');
  card.tick(1);
  card.tick(2);
  const { exercises } = phone.draft();
  card.removeSet(1);
  card.editor.removeExercise(exercises[0].id);
  for (const { id } of phone.toasts()) runToastAction(app, id);
  expect(phone.draft().exercises).toEqual(exercises);
});

test('targets that a timed exercise has no field for are left behind', () => {
  startWorkout(
    app,
    planFromTemplate({
      id: 't',
      name: 'Legs',
      items: [
        {
          exerciseId: idOf('Plank'),
          targetSets: 1,
          targetReps: 10,
          targetWeightKg: 40
        }
      ]
    })
  );
  expect(cardOf(app, liveEditor(app)).tick(1)).toBe('durationSec');
});

describe('Finish', () => {
  test('drops blank rows, keeps typed ones as not done, and saves once', () => {
    const card = addToWorkout(app, 'Squat');
    card.addSet();
    card.addSet();
    card.type(1, { weightKg: '100', reps: '5' });
    card.tick(1);
    card.type(3, { weightKg: '200', reps: '3' });
    addToWorkout(app, 'Plank');
    const saved = finishWorkout(app);
    expect(saved.exercises).toEqual([
      { exerciseId: idOf('Squat'), sets: [set(100, 5), set(200, 3, false)] }
    ]);
    expect(totalsOf(saved)).toEqual({
      doneSets: 1,
      notDoneSets: 1,
      reps: 5,
      volumeKg: 500
    });
    expect(finishWorkout(app)).toBeNull();
    expect(phone.relaunch().log.workouts.all()).toEqual([saved]);
    expect(phone.draft()).toBeNull();
  });

  test.each([
    [3 * HOUR_MS, 4 * HOUR_MS],
    [3 * HOUR_MS + 1, HOUR_MS],
    [-HOUR_MS, HOUR_MS]
  ])('%i ms after the last tick makes it %i ms long', (idle, length) => {
    const card = addToWorkout(app, 'Push-Up');
    card.type(1, { reps: '20' });
    phone.time += HOUR_MS;
    card.tick(1);
    phone.time += idle;
    expect(finishWorkout(app).endedAt).toBe(NOW + length);
  });
});

test('a template made from a workout aims at its best sets', () => {
  const past = workout('2026-06-01', {
    Squat: [set(60, 10), set(100, 5), set(120, 1, false)],
    Plank: [hold(60)]
  });
  expect(itemsOfWorkout(past, phone.services.newId)).toMatchObject([
    { targetSets: 3, targetReps: 5, targetWeightKg: 100 },
    { targetSets: 1, targetReps: null, targetWeightKg: null }
  ]);
});
