import { deleteAllData, restoreBackup } from '@/state/backup.actions';
import {
  discardWorkout,
  finishWorkout,
  liveEditor
} from '@/state/draft.actions';
import { deleteExercise } from '@/state/exercise.actions';
import { deleteActivity } from '@/state/history.actions';
import { saveNote } from '@/state/note.actions';
import {
  discardRecording,
  pauseRun,
  saveRecordedRun
} from '@/state/recorder.actions';
import { saveChange } from '@/state/saving';
import { updateSettings } from '@/state/settings.actions';
import { runToastAction } from '@/state/toast.actions';
import { expectAllOrNothing } from '../support/any-failure';
import { exportText, readText } from '../support/backups';
import { fullPhone } from '../support/full-phone';
import { addToWorkout, cardOf } from '../support/lifting';
import { contentsOf, derivedOf } from '../support/log-contents';
import { fixAt } from '../support/records';

const tapToast = label => phone =>
  runToastAction(
    phone.app,
    phone.toasts().find(({ action }) => action?.label === label).id
  );
const recordHolder = app => app.log.workouts.all()[1];
const recordedRun = app => app.log.runs.all().find(({ measured }) => measured);

const ACTIONS = {
  tick: {
    act: ({ app }) => cardOf(app, liveEditor(app)).tick(2),
    retry: tapToast('Retry')
  },
  fix: {
    act: ({ services, time }) => services.location.deliver([fixAt(time, 1200)]),
    retry: tapToast('Retry')
  },
  pause: { act: ({ app }) => pauseRun(app), retry: tapToast('Retry') },
  'finish a workout': { act: ({ app }) => finishWorkout(app) },
  'discard a workout': { act: ({ app }) => discardWorkout(app) },
  'finish a run': { act: ({ app }) => saveRecordedRun(app) },
  'discard a run': { act: ({ app }) => discardRecording(app) },
  'edit a workout into another year': {
    act: ({ app }) =>
      saveChange(app, {
        save: {
          workouts: [{ ...recordHolder(app), startedAt: Date.UTC(2024, 1, 1) }]
        }
      })
  },
  'edit a run': {
    act: ({ app }) =>
      saveChange(app, {
        save: { runs: [{ ...recordedRun(app), leftOutOfBests: true }] }
      })
  },
  'delete a workout': {
    act: ({ app }) => deleteActivity(app, recordHolder(app))
  },
  'delete a run': { act: ({ app }) => deleteActivity(app, recordedRun(app)) },
  'undo a workout’s delete': {
    prepare: ({ app }) => deleteActivity(app, recordHolder(app)),
    act: tapToast('Undo')
  },
  'undo a run’s delete': {
    prepare: ({ app }) => deleteActivity(app, recordedRun(app)),
    act: tapToast('Undo')
  },
  'delete an exercise': {
    act: ({ app }) =>
      deleteExercise(
        app,
        app.log.exercises.all().find(({ name }) => name === 'Sled March')
      )
  },
  'save a note': {
    act: ({ app }) => saveNote(app, { ...app.log.notes()[0], body: 'New' })
  },
  'change a setting': {
    act: ({ app }) => updateSettings(app, { weightUnit: 'lb' })
  },
  wipe: { act: ({ app }) => deleteAllData(app) }
};

test.each(Object.keys(ACTIONS))(
  '%s is all or nothing, whichever write fails',
  name => expectAllOrNothing(fullPhone(), ACTIONS[name]),
  60_000
);

test('restore is all or nothing, whichever write fails', async () => {
  const backup = await readText(await exportText(fullPhone()));
  await expectAllOrNothing(fullPhone(), {
    act: ({ app }) => restoreBackup(app, backup)
  });
}, 120_000);

test('work goes on correctly on top of a change that is only half copied into place', () => {
  const phone = fullPhone();
  const { app, stores } = phone;
  // Only the journal can be written.
  stores.reset(n => stores.writes[n - 1].key !== 'journal');
  const finished = finishWorkout(app);
  addToWorkout(app, 'Squat').type(1, { reps: '5' });
  deleteActivity(app, finished);
  const expected = [contentsOf(app), derivedOf(app)];
  expect(phone.toasts().filter(({ failure }) => failure)).toEqual([]);

  for (const fails of [() => true, () => false, () => false]) {
    stores.reset(fails);
    phone.relaunch();
    expect([contentsOf(phone.app), derivedOf(phone.app)]).toEqual(expected);
  }
});
