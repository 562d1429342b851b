import fc from 'fast-check';
import { deleteAllData, exportBackup } from '@/state/backup.actions';
import { liveEditor } from '@/state/draft.actions';
import { deleteActivity } from '@/state/history.actions';
import { describeRecording, pauseRun } from '@/state/recorder.actions';
import { resumeTracking } from '@/state/tracking.actions';
import { exportText, readText, restoredPhone } from '../support/backups';
import { fullPhone } from '../support/full-phone';
import { cardOf } from '../support/lifting';
import { contentsOf, derivedOf } from '../support/log-contents';
import { openPhone } from '../support/phone';
import { customExercise, manualRun, set, workout } from '../support/records';

const stateOf = ({ app }) => [contentsOf(app), derivedOf(app)];

const base = fullPhone();
let text;
beforeAll(async () => (text = await exportText(base)));

test('export then import is identical, whatever the text and the numbers', async () => {
  const awkward = fc.constantFrom(
    '\uFEFF',
    '\ud83d',
    '\udc4d',
    '\0',
    '\\',
    '"',
    '\r\n',
    '\u2028',
    '🏋️',
    '__proto__'
  );
  const anyText = fc.string({
    unit: fc.oneof(
      awkward,
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })
    ),
    minLength: 1,
    maxLength: 6
  });
  const kg = fc.double({ min: 1e-9, max: 1000, noNaN: true });
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyText, { minLength: 8, maxLength: 8 }),
      kg,
      fc.integer({ min: -720, max: 840 }),
      fc.boolean(),
      async (texts, weightKg, utcOffsetMin, paused) => {
        const phone = fullPhone();
        const { app } = phone;
        const custom = customExercise(texts[0], { deleted: paused });
        app.log.change({
          save: {
            exercises: [custom],
            workouts: [
              workout(
                '2026-03-31T23:59:59.999Z',
                { [custom.id]: [set(weightKg, 3)] },
                { notes: texts[1], fingerprint: texts[2], utcOffsetMin }
              )
            ],
            runs: [
              manualRun('2026-04-02', 1 + weightKg * 97, 1234, {
                notes: texts[2],
                treadmill: true,
                leftOutOfBests: paused
              })
            ],
            templates: [{ ...app.log.templates()[0], name: texts[3] }],
            // Long enough to be cut between the pieces that are read.
            notes: [
              {
                ...app.log.notes()[0],
                title: texts[4],
                body: texts[5].repeat(70_000 / texts[5].length)
              }
            ]
          }
        });
        cardOf(app, liveEditor(app)).type(2, { reps: texts[6] });
        describeRecording(app, { notes: texts[7], type: 'race' });
        if (paused) pauseRun(app);
        const exported = await exportText(phone);
        const restored = await restoredPhone(exported, { time: phone.time });
        expect(stateOf(restored)).toEqual(stateOf(phone));
        expect((await exportText(restored)) === exported).toBe(true);
      }
    ),
    { seed: 5, numRuns: 25 }
  );
}, 60_000);

test('the file has the flat collections', () => {
  const file = JSON.parse(text);
  expect(file.sets[0]).toEqual({
    id: expect.any(String),
    workoutExerciseId: file.workoutExercises[0].id,
    order: 0,
    ...set(90, 5)
  });
  expect(file.workouts.map(({ status }) => status)).toEqual([
    'completed',
    'completed',
    'completed',
    'draft'
  ]);
  expect(file.runs.map(({ source, status }) => `${source} ${status}`)).toEqual([
    'manual completed',
    'gps completed',
    'gps recording'
  ]);
  expect(file.personalBests).toContainEqual(
    expect.objectContaining({
      kind: 'runDistanceTime',
      distanceM: 5000,
      value: 1600,
      sourceId: file.runs[0].id
    })
  );
});

const reversed = file =>
  Object.fromEntries(
    Object.entries(file)
      .reverse()
      .map(([key, value]) => [
        key,
        Array.isArray(value) ? value.reverse() : value
      ])
  );

test.each([
  ['re-indented', () => JSON.stringify(JSON.parse(text), null, '\t')],
  ['saved with CRLF', () => text.replaceAll('\n', '\r\n')],
  ['saved with a byte-order mark', () => `\uFEFF${text}`],
  ['in another order', () => JSON.stringify(reversed(JSON.parse(text)))]
])('a backup that was %s restores the same', async (_, variant) => {
  expect(stateOf(await restoredPhone(variant()))).toEqual(stateOf(base));
});

const edited = edit => () => {
  const file = JSON.parse(text);
  edit(file);
  return JSON.stringify(file);
};

test.each([
  ['is empty', () => ''],
  ['not a Chalkmile backup', () => 'Date,Exercise\n2026-05-01,Squat'],
  ['not a Chalkmile backup', () => '{"workouts":[]}'],
  ['not UTF-8', () => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['cut short', () => text.slice(0, text.length / 2)],
  ['cut short', () => text.trimEnd().slice(0, -1)],
  [
    'not valid JSON',
    () => text.replace('"sets":[', `"sets":[,${'1,'.repeat(200_000)}`)
  ],
  ['damaged', () => text.replace('"sets":[', '"sets":[,')],
  ['not valid JSON', () => text + text],
  [
    'newer version',
    edited(file => Object.assign(file, { schemaVersion: 2, sets: 'moved' }))
  ],
  ['schemaVersion is not valid', edited(file => delete file.schemaVersion)],
  ['the list of sets is missing', edited(file => delete file.sets)],
  [
    'sets entry 2, weightKg is not valid',
    edited(file => (file.sets[1].weightKg = 1001))
  ],
  [
    'workouts entry 1, startedAt is not valid',
    edited(file => (file.workouts[0].startedAt = '2024-13-45T10:00:00Z'))
  ],
  [
    'measurements entry 1, date is not valid',
    edited(file => (file.measurements[0].date = '2026-02-30'))
  ],
  [
    'runPoints entry 1, points is not valid',
    edited(file => (file.runPoints[0].points += ',1'))
  ],
  [
    'settings, weightUnit is not valid',
    edited(file => (file.settings.weightUnit = 'stone'))
  ],
  ['duration is out of range', edited(file => (file.runs[0].durationSec = 0))],
  ['duration is out of range', edited(file => (file.runs[1].distanceM = 1e12))],
  [
    'status and pausedAt disagree',
    edited(file => (file.runs[2].status = 'paused'))
  ],
  [
    'ends before it starts',
    edited(file => (file.workouts[0].endedAt = '2020-01-01T00:00:00Z'))
  ],
  [
    'runs entry 2 repeats an earlier id',
    edited(file => (file.runs[1].id = file.runs[0].id))
  ],
  [
    'the exerciseId of workoutExercises entry 1 is not among the exercises',
    edited(file => (file.workoutExercises[0].exerciseId = 'gone'))
  ],
  [
    'more than one workout in progress',
    edited(file => (file.workouts[0].status = 'draft'))
  ]
])('a bad file is refused with "%s"', async (cause, content) => {
  await expect(readText(content())).rejects.toThrow(cause);
});

test('an export that cannot be written leaves no file, and says so', async () => {
  const phone = fullPhone();
  const writer = {
    write: jest.fn(() => {
      throw new Error('Disk full');
    }),
    finish: jest.fn(),
    abandon: jest.fn()
  };
  phone.services.files.createExport = () => writer;
  await expect(exportBackup(phone.app)).rejects.toThrow('free space');
  expect([
    writer.finish.mock.calls.length,
    writer.abandon.mock.calls.length
  ]).toEqual([0, 1]);
});

test('deleting all data removes routes, drafts, exports and undos, and stops location updates', async () => {
  const phone = fullPhone();
  await resumeTracking(phone.app);
  await exportBackup(phone.app);
  deleteActivity(phone.app, phone.app.log.runs.all()[0]);
  await deleteAllData(phone.app);

  const fresh = contentsOf(openPhone().app);
  expect(contentsOf(phone.app)).toEqual({
    ...fresh,
    settings: { ...fresh.settings, welcomed: true }
  });
  expect(phone.services.location.mode).toBeNull();
  expect(phone.services.files.exports.size).toBe(0);
  expect(phone.toasts().filter(({ action }) => action)).toEqual([]);
  const retired = () =>
    [...phone.stores.instances]
      .filter(([name]) => name.startsWith('g1-'))
      .map(([, values]) => values.size);
  expect(retired()).toEqual([0, 0, 0]);
  phone.relaunch();
  expect(retired()).toEqual([]);
});
