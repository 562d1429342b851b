import fc from 'fast-check';

/** What the system holds. As in expo-location, a task outlives the app. */
let mockPhone;

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasStartedLocationUpdatesAsync: async name => mockPhone.task?.name === name,
  async startLocationUpdatesAsync(name, options) {
    await mockPhone.respond();
    if (!mockPhone.inFront) {
      throw Object.assign(new Error("Couldn't start the foreground service."), {
        code: 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED'
      });
    }
    mockPhone.task = { name, options, hasService: true };
  },
  async stopLocationUpdatesAsync(name) {
    if (mockPhone.task?.name !== name) throw new Error('Task not found');
    mockPhone.task = null;
  },
  async watchPositionAsync(options, onLocation, onError) {
    await mockPhone.respond();
    const watch = { options, onLocation, onError };
    mockPhone.watches.add(watch);
    return { remove: () => mockPhone.watches.delete(watch) };
  }
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, executor) => mockPhone.executors.set(name, executor)
}));
jest.mock('react-native', () => ({
  AppState: {
    addEventListener: (_, listener) => (mockPhone.onAppState = listener)
  }
}));

const tick = () => new Promise(resolve => setImmediate(resolve));

function launch({ inFront = true } = {}) {
  const task = mockPhone?.task;
  mockPhone = {
    inFront,
    task: task ? { ...task, hasService: false } : null,
    watches: new Set(),
    executors: new Map(),
    respond: jest.fn(tick)
  };
  jest.resetModules();
  jest.requireActual('@/device/location-task').defineLocationTask();
  return {
    ...jest.requireActual('@/device/location-updates').createLocationUpdates(),
    onFixes: jest.requireActual('@/device/fix-feed').onFixes
  };
}

async function relaunchMidRun(options) {
  await launch().start('background');
  return launch(options);
}

async function comeToFront() {
  mockPhone.inFront = true;
  mockPhone.onAppState('active');
  await tick();
  await tick();
}

function runTask(data, error = null) {
  const taskName = mockPhone.task.name;
  const executionInfo = { eventId: 'event', taskName };
  return mockPhone.executors.get(taskName)({ data, error, executionInfo });
}

function listen(location) {
  const batches = [];
  location.onFixes(fixes => batches.push(fixes));
  return batches;
}

const running = () => [
  ...(mockPhone.task ? ['background'] : []),
  ...[...mockPhone.watches].map(() => 'foreground')
];

const position = (timestamp, accuracy = 4.5) => ({
  timestamp,
  coords: {
    latitude: 51.5,
    longitude: -0.12,
    accuracy,
    altitude: 20,
    altitudeAccuracy: 3,
    heading: 90,
    speed: 3
  }
});
const fix = (t, accuracyM = 4.5) => ({ t, lat: 51.5, lon: -0.12, accuracyM });

beforeEach(() => {
  mockPhone = undefined;
});

describe('in the background', () => {
  it('asks for every fix, never paused or deferred', async () => {
    await launch().start('background');
    expect(mockPhone.task.options).toEqual({
      accuracy: 6,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
      activityType: 3,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({
        killServiceOnDestroy: false
      })
    });
  });

  it('delivers a batch as it came, with no screen and no start', async () => {
    const batches = listen(await relaunchMidRun({ inFront: false }));
    await runTask({
      locations: [position(2000.25), position(1000), position(1000)]
    });
    expect(batches).toEqual([[fix(2000.25), fix(1000), fix(1000)]]);
  });

  it('never passes an unknown accuracy off as a good one', async () => {
    const batches = listen(await relaunchMidRun());
    await runTask({
      locations: [position(1, 0), position(2, null), position(3, -1)]
    });
    expect(batches).toEqual([[fix(1, null), fix(2, null), fix(3, -1)]]);
  });

  it('holds batches while nobody listens, and delivers them once', async () => {
    const location = await relaunchMidRun();
    const gone = jest.fn();
    location.onFixes(gone)();
    await runTask({ locations: [position(1)] });
    await runTask({ locations: [position(2)] });
    expect(listen(location)).toEqual([[fix(1), fix(2)]]);
    expect(listen(location)).toEqual([]);
    expect(gone).not.toHaveBeenCalled();
  });

  it.each([[null], [undefined], [{}]])(
    'carries on after an error with data %p',
    async data => {
      const batches = listen(await relaunchMidRun());
      await runTask(data, { code: 0, message: 'kCLErrorDomain' });
      await runTask({ locations: [position(1)] });
      expect(batches).toEqual([[fix(1)]]);
    }
  );
});

describe('after the app was killed', () => {
  it('stops the orphaned task', async () => {
    const location = await relaunchMidRun({ inFront: false });
    await location.stop();
    expect(running()).toEqual([]);
  });

  it('brings the service back when started in front', async () => {
    const location = await relaunchMidRun();
    await location.start('background');
    expect(mockPhone.task.hasService).toBe(true);
  });

  it('keeps the task in a headless launch, and adds the service once in front', async () => {
    const location = await relaunchMidRun({ inFront: false });
    await location.start('background');
    expect(mockPhone.task.hasService).toBe(false);
    await comeToFront();
    expect(mockPhone.task.hasService).toBe(true);

    const { task } = mockPhone;
    await comeToFront();
    expect(mockPhone.task).toBe(task);
  });

  it('does not revive a run that was stopped before coming to the front', async () => {
    const location = await relaunchMidRun({ inFront: false });
    await location.start('background');
    await location.stop();
    await comeToFront();
    expect(running()).toEqual([]);
  });
});

describe('in the foreground', () => {
  it('delivers each fix of a watch', async () => {
    const location = launch();
    const batches = listen(location);
    await location.start('foreground');
    const [watch] = mockPhone.watches;
    watch.onLocation(position(1));
    expect(batches).toEqual([[fix(1)]]);
    expect(watch.options).toMatchObject({ accuracy: 6, timeInterval: 1000 });
  });

  it('replaces a watch that ended in an error, as soon as it can', async () => {
    await launch().start('foreground');
    const [ended] = mockPhone.watches;
    ended.onError('Location is unavailable');
    mockPhone.respond.mockRejectedValueOnce(new Error('Location is off'));
    await comeToFront();
    await comeToFront();
    expect(running()).toEqual(['foreground']);
    expect(mockPhone.watches.has(ended)).toBe(false);
  });
});

it.each(['background', 'foreground'])(
  'reports a failed %s start, and can start again',
  async mode => {
    const location = launch();
    mockPhone.respond.mockRejectedValueOnce(new Error('Not authorized'));
    await expect(location.start(mode)).rejects.toThrow('Not authorized');
    await location.start(mode);
    expect(running()).toEqual([mode]);
  }
);

it('runs only what the last of any overlapping calls asked for', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('background', 'foreground', 'stop'), {
        minLength: 1
      }),
      async calls => {
        const location = launch();
        await Promise.all(
          calls.map(call =>
            call === 'stop' ? location.stop() : location.start(call)
          )
        );
        expect(running()).toEqual(
          calls.slice(-1).filter(call => call !== 'stop')
        );
      }
    ),
    { seed: 1, numRuns: 50 }
  ));
