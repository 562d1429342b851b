import { launch, prepareForBackground } from '@/state/app';
import { deleteAllData } from '@/state/backup.actions';
import { finishWorkout, liveEditor } from '@/state/draft.actions';
import { saveRecordedRun } from '@/state/recorder.actions';
import { createHeadlessServices } from '../../dev/stand-ins/headless-services';
import { copyInstances } from '../../dev/stand-ins/memory-stores';
import { exportText, restoredPhone } from '../support/backups';
import { createFakeStores } from '../support/fake-stores';
import { fullPhone } from '../support/full-phone';
import { saveWorkouts } from '../support/lifting';
import { contentsOf, derivedOf } from '../support/log-contents';
import { openPhone } from '../support/phone';
import { set, workout } from '../support/records';

const base = fullPhone();
const whole = contentsOf(base.app);

function damagedPhone(damage) {
  const instances = copyInstances(base.stores.instances);
  damage(instances);
  return openPhone({ instances, time: base.time });
}

/** What may differ once a key of each type is lost. Any other loses nothing. */
const HOLDS = {
  settings: ['settings'],
  exercises: ['exercises'],
  hidden: ['exercises'],
  templates: ['templates'],
  measurements: ['measurements'],
  notes: ['notes'],
  workouts: ['workouts'],
  runs: ['runs', 'routes'],
  route: ['routes'],
  draft: ['draft'],
  recording: ['recording'],
  fixes: ['recording']
};

const keys = [...base.stores.instances].flatMap(([name, values]) =>
  [...values.keys()].map(key => [key.split(':')[0], name, key])
);

test('the log under test has every kind of key', () => {
  const derived = [
    'bests',
    'sessions',
    'sessionYears',
    'efforts',
    'effortYears'
  ];
  expect(new Set(keys.map(([type]) => type))).toEqual(
    new Set([
      ...Object.keys(HOLDS),
      ...derived,
      'schema-version',
      'generation',
      'revision',
      'key-count'
    ])
  );
});

describe.each(['{"cut', '{"wrong":1}'])('with the text %s', text => {
  test.each([
    ...keys,
    ...['journal', 'notices', 'stale'].map(key => [key, 'g1-records', key])
  ])(
    'in %s of %s, the rest opens, the user is told, and export works',
    async (type, name, key) => {
      const phone = damagedPhone(instances =>
        instances.get(name).set(key, text)
      );
      const found = contentsOf(phone.app);
      const derived = derivedOf(phone.app);
      const lost = Object.fromEntries(
        (HOLDS[type] ?? []).map(part => [part, found[part]])
      );
      const kept = type in HOLDS || type === 'journal';
      expect(found).toEqual({
        ...whole,
        ...lost,
        setAside: kept ? [{ id: expect.any(String), key, text }] : []
      });
      expect(phone.app.log.notices()).toEqual([
        kept ? 'set-aside' : 'repaired'
      ]);

      const restored = await restoredPhone(await exportText(phone));
      expect(restored.app.log.setAside()).toEqual(found.setAside);
      expect(derivedOf(restored.app)).toEqual(derived);

      phone.app.log.dismissNotices();
      expect(contentsOf(phone.relaunch())).toEqual(found);
      expect(derivedOf(phone.app)).toEqual(derived);
      expect(phone.app.log.notices()).toEqual([]);
    }
  );
});

test.each(
  keys.filter(([type]) => type in HOLDS || /^(bests|session|effort)/.test(type))
)(
  'a vanished %s key is noticed, and bests follow what is left',
  async (_, name, key) => {
    const phone = damagedPhone(instances => instances.get(name).delete(key));
    contentsOf(phone.app);
    const derived = derivedOf(phone.app);
    expect(phone.app.log.notices()).toEqual(['rolled-back']);
    expect(derived).toEqual(
      derivedOf((await restoredPhone(await exportText(phone))).app)
    );
  }
);

test('one bad record costs only itself, and is never overwritten, even if writes fail at first', () => {
  const phone = damagedPhone(instances => {
    const records = instances.get('g1-records');
    records.set(
      'workouts:2026-05',
      records
        .get('workouts:2026-05')
        .replace('"weightKg":100', '"weightKg":"heavy"')
    );
  });
  phone.stores.reset(() => true);
  expect(phone.app.log.workouts.inMonth('2026-05')).toEqual([
    whole.workouts[2]
  ]);
  expect(
    phone.app.log.liftStandings().map(({ maxWeight }) => maxWeight?.value)
  ).toContain(95);
  phone.stores.reset();
  saveWorkouts(phone.app, workout('2026-05-20', { Squat: [set(100, 5)] }));
  expect(phone.relaunch().log.setAside()).toMatchObject([
    { key: 'workouts:2026-05', text: expect.stringContaining('"heavy"') }
  ]);
  expect(phone.app.log.workouts.all()).toHaveLength(3);
});

test('a run whose recording key is damaged carries on from its fixes', () => {
  const phone = damagedPhone(instances =>
    instances.get('g1-live').set(`recording:${whole.recording.id}`, '?')
  );
  expect(saveRecordedRun(phone.app)).toMatchObject({
    distanceM: expect.closeTo(1200, 1),
    leftOutOfBests: true
  });
});

describe('an instance that went back to an older state', () => {
  function rolledBack(name, change) {
    const phone = damagedPhone(() => {});
    const older = new Map(phone.stores.instances.get(name));
    return Promise.resolve(change(phone.app)).then(() => {
      phone.stores.instances.set(name, older);
      phone.relaunch();
      return phone;
    });
  }

  test.each([
    ['g1-records', finishWorkout],
    ['g1-routes-2026', saveRecordedRun],
    [
      'g1-live',
      app => [liveEditor(app).setNotes('Heavy'), prepareForBackground(app)]
    ]
  ])('is noticed in %s, and told once', async (name, change) => {
    const phone = await rolledBack(name, change);
    contentsOf(phone.app);
    expect(phone.relaunch().log.notices()).toEqual(['rolled-back']);
    phone.app.log.dismissNotices();
    contentsOf(phone.relaunch());
    expect(phone.app.log.notices()).toEqual([]);
  });

  test('does not bring back a draft or a recording that was saved since', async () => {
    const phone = await rolledBack('g1-live', app => [
      finishWorkout(app),
      saveRecordedRun(app)
    ]);
    expect(contentsOf(phone.app)).toMatchObject({
      draft: null,
      recording: null,
      workouts: { length: 4 },
      runs: { length: 3 }
    });
  });

  test('is found again if its notice could not be stored', async () => {
    const phone = damagedPhone(instances =>
      instances.get('g1-routes-2026').set('revision', '0')
    );
    phone.stores.reset(
      n => phone.stores.writes[n - 1].instance === 'g1-records'
    );
    contentsOf(phone.app);
    phone.stores.reset();
    contentsOf(phone.relaunch());
    expect(phone.app.log.notices()).toEqual(['rolled-back']);
  });

  test.each(['root', 'root-copy'])(
    'cannot make %s point at a retired log',
    async name => {
      const saved = workout('2026-06-01', { Squat: [set(100, 5)] });
      const phone = await rolledBack(name, async app => {
        await deleteAllData(app);
        saveWorkouts(app, saved);
      });
      expect(phone.relaunch().log.workouts.all()).toEqual([saved]);
    }
  );
});

test.each(['root', 'g1-records', 'g1-live'])(
  'a newer schema version in %s leaves everything untouched',
  name => {
    const stores = createFakeStores(copyInstances(base.stores.instances));
    stores.instances.get(name).set('schema-version', '2');
    expect(launch(createHeadlessServices({ stores }))).toEqual({
      failure: 'newer-data'
    });
    expect(stores.writes).toEqual([]);
  }
);

test('every instance has the schema version, and never only one key', () => {
  for (const values of base.stores.instances.values()) {
    expect(values.get('schema-version')).toBe('1');
    expect(values.has('revision') || values.has('generation')).toBe(true);
  }
});

test.each(['workouts:2026-0u', 'workoutz:2026-05'])(
  'a key garbled into %s is set aside',
  key => {
    const text = base.stores.instances
      .get('g1-records')
      .get('workouts:2026-05');
    const { app } = damagedPhone(instances =>
      instances.get('g1-records').set(key, text).delete('workouts:2026-05')
    );
    expect(app.log.workouts.months()).toEqual(['2025-12']);
    expect(app.log.setAside()).toMatchObject([{ key, text }]);
  }
);

test('a wrong version on routes alone is damage, and locks nothing', () => {
  const { app } = damagedPhone(instances =>
    instances.get('g1-routes-2026').set('schema-version', '3')
  );
  expect(contentsOf(app)).toEqual(whole);
  expect(app.log.notices()).toEqual(['repaired']);
});

test('a damaged pointer beside an outdated copy still leads to the log', async () => {
  const phone = await restoredPhone(await exportText(base), {
    time: base.time
  });
  phone.stores.instances.get('root').set('generation', '?');
  phone.stores.instances.get('root-copy').set('generation', '1');
  expect(contentsOf(phone.relaunch())).toEqual(whole);
});

test('a wipe does not inherit a restore that the root has forgotten', async () => {
  const phone = damagedPhone(instances =>
    instances.set('g2-records', new Map(instances.get('g1-records')))
  );
  await deleteAllData(phone.app);
  expect(contentsOf(phone.relaunch())).toMatchObject({
    workouts: [],
    notes: []
  });
  expect(phone.app.log.notices()).toEqual([]);
});

test('a wipe that could not clear the old log says so', async () => {
  const { app, stores, toasts } = damagedPhone(() => {});
  stores.reset(n => stores.writes[n - 1].instance === 'g1-records');
  await deleteAllData(app);
  expect(toasts()).toMatchObject([
    { failure: true, message: expect.stringContaining('not deleted yet') }
  ]);
});
