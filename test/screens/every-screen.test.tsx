import { screen, within } from '@testing-library/react-native';
import { SCREENS } from '@/app/screens';
import { refOf } from '@/domain/time/stamp';
import { startWorkout } from '@/state/draft.actions';
import { historyPage } from '@/state/history.queries';
import { startRun } from '@/state/recorder.actions';
import { hosts } from '../support/native/layout';
import {
  emptyPhone,
  mount,
  open,
  samplePhone,
  startUpperA
} from '../support/native/mount';
import { NOW } from '../support/phone';

const DELETED = { id: 'deleted', startedAt: NOW, utcOffsetMin: 0 };

const latest = (log, filter) =>
  refOf(historyPage(log, filter, 1).months[0]?.activities[0] ?? DELETED);
const workout = log => ({ workout: latest(log, 'lifts') });
const run = log => ({ run: latest(log, 'runs') });
const bench = log => ({
  exerciseId: log.exercises.all().find(({ name }) => name === 'Bench Press').id
});
const first = (key, [record]) => record && { [key]: record.id };

/** What each screen shows of the sample and of an empty log, and how it opens. */
const CASES = {
  Today: { sample: 'Lower B', empty: 'No training logged yet' },
  History: { sample: 'June 2026', empty: 'No history yet' },
  Progress: { sample: 'Front Squat', empty: 'No bests yet' },
  Body: { sample: '59.9–80.7 kg', empty: 'No measurements yet' },
  More: { sample: 'Templates', empty: 'Settings' },
  ActiveWorkout: {
    sample: '0 of 16',
    empty: 'No exercises yet',
    prepare: (phone, log) =>
      log === 'sample' ? startUpperA(phone) : startWorkout(phone.app)
  },
  EditWorkout: {
    sample: 'Deadlift',
    empty: 'No exercises yet',
    params: log => (log.templates().length > 0 ? workout(log) : undefined)
  },
  WorkoutSummary: {
    sample: 'New bests',
    empty: 'This workout was deleted',
    params: workout
  },
  WorkoutDetail: {
    sample: 'Deadlift',
    empty: 'This workout was deleted',
    params: workout
  },
  RunRecorder: {
    sample: 'Pause',
    empty: 'Start',
    prepare: ({ app }, log) => log === 'sample' && startRun(app)
  },
  ManualRun: { sample: 'Distance (km)', empty: 'Treadmill' },
  RunSummary: { sample: 'Splits', empty: 'This run was deleted', params: run },
  RunDetail: { sample: 'Splits', empty: 'This run was deleted', params: run },
  ExerciseDetail: {
    sample: 'Best estimated 1RM',
    empty: 'No sets yet',
    params: bench
  },
  RunDistance: {
    sample: 'Fastest efforts',
    empty: 'No 5 km yet',
    params: () => ({ distanceM: 5000 })
  },
  Library: { sample: 'Arnold Press', empty: 'Arnold Press' },
  ExerciseEditor: {
    sample: 'Primary muscles',
    empty: 'Primary muscles',
    params: () => ({ name: 'Sled Drag' })
  },
  Templates: { sample: 'Upper A', empty: 'No templates yet' },
  TemplateEditor: {
    sample: 'Sets',
    empty: 'No exercises yet',
    params: log => first('templateId', log.templates())
  },
  MeasurementEditor: {
    sample: 'Delete',
    empty: 'Weight (kg)',
    params: log => first('measurementId', log.measurements())
  },
  Notebook: { sample: 'Squat cues', empty: 'No notes yet' },
  NoteEditor: {
    sample: 'Title',
    empty: 'Title',
    params: log => first('noteId', log.notes())
  },
  AddHistory: { sample: 'Choose files', empty: 'Where to get the files' },
  Settings: { sample: '180 cm', empty: 'Not set' }
};

test('every screen has a case', () => {
  expect(Object.keys(CASES).sort()).toEqual(Object.keys(SCREENS).sort());
});

describe.each(Object.keys(CASES))('%s', name => {
  const { params, prepare, ...shows } = CASES[name];

  test.each(['sample', 'empty'])('draws the %s log', async log => {
    const phone = log === 'sample' ? await samplePhone() : emptyPhone();
    prepare?.(phone, log);
    await mount(phone);
    await open(name, params?.(phone.app.log));

    const root = screen.UNSAFE_getByType(SCREENS[name].component);
    expect(within(root).getAllByText(shows[log])[0]).toBeVisible();
    // A class name that reaches a native view was never turned into a style.
    const leftOver = hosts(
      ({ type }) => !type.startsWith('RNSVG'),
      root
    ).flatMap(({ props }) => props.className ?? []);
    expect(leftOver).toEqual([]);
  });
});
