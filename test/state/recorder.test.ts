import fc from 'fast-check';
import { elapsedSeconds, recentProgress } from '@/domain/running/live-run';
import { lengthOf } from '@/domain/running/track';
import { MINUTE_MS } from '@/domain/time/day';
import { formatPace } from '@/domain/units/unit-format';
import {
  discardRecording,
  pauseRun,
  resumeRun,
  saveRecordedRun,
  startRun
} from '@/state/recorder.actions';
import { prepareTracking, resumeTracking } from '@/state/tracking.actions';
import { createScriptedLocation } from '../../dev/stand-ins/scripted-location';
import { NOW, openPhone } from '../support/phone';
import { fixAt, steadyFixes } from '../support/records';

const recorder = ({ app }) => app.recorderStore.getState();

function runningPhone(metres) {
  const phone = openPhone({ newId: () => 'run' });
  startRun(phone.app);
  if (metres)
    for (const fix of steadyFixes(NOW, metres))
      phone.services.location.deliver([fix]);
  phone.time += metres * 300;
  return phone;
}

test('locked at 5:00 for ten minutes, the timer reads 15:00 and the distance stays', () => {
  const phone = runningPhone(1000);
  const { run } = recorder(phone);
  const pace = () => {
    const { seconds, metres } = recentProgress(run, phone.time);
    return formatPace(seconds, metres, 'km');
  };
  expect(pace()).toBe('5:00/km');
  phone.time += 10 * MINUTE_MS;
  expect(elapsedSeconds(run.recording, phone.time)).toBe(900);
  expect(lengthOf(run.track.points)).toBeCloseTo(1000, 1);
  expect(pace()).toBe('—');
});

test('a run with no fix can be saved, once, and has no bests', () => {
  const phone = runningPhone(0);
  phone.time += 20 * MINUTE_MS;
  expect(saveRecordedRun(phone.app)).toMatchObject({
    durationSec: 1200,
    distanceM: 0,
    type: 'easy'
  });
  expect(saveRecordedRun(phone.app)).toBeNull();
  expect(phone.relaunch().log.runs.all()).toHaveLength(1);
  expect(phone.app.log.runBests()).toEqual([]);
});

test('a recording survives the app being closed, and has no bests until it is saved', () => {
  const phone = runningPhone(1100);
  phone.relaunch();
  phone.services.location.deliver(
    steadyFixes(phone.time, 1100, { fromM: 1100 })
  );
  phone.time += 330_000;
  phone.relaunch();
  expect(recorder(phone).run.recording.silentSince).toBeNull();
  expect(phone.app.log.runBests()).toEqual([]);
  expect(saveRecordedRun(phone.app)).toMatchObject({
    durationSec: 660,
    distanceM: expect.closeTo(2200, 1)
  });
});

describe('a cold launch after a long silence', () => {
  function reopenedAfter(minutes, before = () => {}) {
    const phone = runningPhone(1000);
    before(phone.app);
    phone.time += minutes * MINUTE_MS;
    phone.relaunch();
    return phone;
  }

  test('asks only after more than 30 minutes, and not about a paused run', () => {
    expect(recorder(reopenedAfter(30)).run.recording.silentSince).toBeNull();
    expect(
      recorder(reopenedAfter(90, app => pauseRun(app))).run.recording
        .silentSince
    ).toBeNull();
    expect(recorder(reopenedAfter(31)).run.recording.silentSince).toBe(
      NOW + 300_000
    );
  });

  test('can finish at the last fix', () => {
    const phone = reopenedAfter(31);
    pauseRun(phone.app, recorder(phone).run.recording.silentSince);
    expect(saveRecordedRun(phone.app).durationSec).toBe(300);
  });

  test('still asks after new fixes and another launch, and starts no tracking by itself', async () => {
    const phone = reopenedAfter(600);
    phone.services.location.deliver([fixAt(phone.time, 18_000)]);
    await resumeTracking(phone.relaunch());
    expect(recorder(phone).run.recording.silentSince).toBe(NOW + 300_000);
    expect(phone.services.location.mode).toBeNull();
  });

  test('can keep going with that time counted', () => {
    const phone = reopenedAfter(31);
    resumeRun(phone.app);
    expect(recorder(phone).run.recording.silentSince).toBeNull();
    expect(saveRecordedRun(phone.app).durationSec).toBe(36 * 60);
  });
});

test('the saved run depends on neither the order nor the batching of fixes', () => {
  const fixes = [
    fixAt(NOW + 1, 0, 500),
    ...steadyFixes(NOW + 3000, 1200),
    fixAt(NOW + 100_001, 0, 900)
  ];
  const record = batches => {
    const phone = runningPhone(0);
    for (const batch of batches) phone.services.location.deliver(batch);
    phone.time += 400_000;
    const live = lengthOf(recorder(phone).run.track.points);
    const run = saveRecordedRun(phone.app);
    return { live, run, route: phone.app.log.route(run) };
  };
  const expected = record([fixes]);
  expect(expected.live).toBeCloseTo(1200, 1);
  fc.assert(
    fc.property(
      fc.shuffledSubarray(fixes, { minLength: fixes.length }),
      fc.subarray(fixes),
      fc.integer({ min: 1, max: 9 }),
      (shuffled, repeated, size) => {
        const all = [...shuffled, ...repeated];
        expect(
          record(
            all.flatMap((_, i) =>
              i % size === 0 ? [all.slice(i, i + size)] : []
            )
          )
        ).toEqual(expected);
      }
    ),
    { seed: 3, numRuns: 30 }
  );
});

describe('tracking', () => {
  function phoneWith(permission) {
    const release = jest.fn();
    const keepAwake = jest.fn(() => release);
    const location = createScriptedLocation(permission);
    return {
      ...openPhone({ location, keepAwake }),
      location,
      keepAwake,
      release
    };
  }

  test.each(['denied', 'approximate', 'off'])(
    'does not start when location is %s',
    async permission => {
      const { app, location } = phoneWith(permission);
      expect(await prepareTracking(app, () => true)).toBe(permission);
      expect(location.mode).toBeNull();
    }
  );

  test('says so when the GPS will not start', async () => {
    const { app, location } = phoneWith('granted');
    location.start = () => Promise.reject(new Error('No provider'));
    expect(await prepareTracking(app, () => true)).toBe('failed');
  });

  test('does not start if the recorder was closed while the system asked', async () => {
    const { app, location } = phoneWith('granted');
    await prepareTracking(app, () => false);
    expect(location.mode).toBeNull();
  });

  test.each([
    ['granted', 'background', 0],
    ['foreground', 'foreground', 1]
  ])(
    'with permission %s runs in the %s, and stops with the run',
    async (permission, mode, holds) => {
      const { app, location, keepAwake, release } = phoneWith(permission);
      await prepareTracking(app, () => true);
      startRun(app);
      expect(location.mode).toBe(mode);
      expect(keepAwake).toHaveBeenCalledTimes(holds);
      discardRecording(app);
      expect(location.mode).toBeNull();
      expect(release).toHaveBeenCalledTimes(holds);
    }
  );

  test('is taken up again for a reopened run', async () => {
    const phone = runningPhone(100);
    await resumeTracking(phone.relaunch());
    expect(phone.services.location.mode).toBe('background');
  });

  test('a task that outlived its run is stopped, at launch and at its next fix', () => {
    const location = Object.assign(createScriptedLocation(), {
      mode: 'background'
    });
    openPhone({ location });
    expect(location.mode).toBeNull();
    location.mode = 'background';
    location.deliver([fixAt(NOW, 0)]);
    expect(location.mode).toBeNull();
  });
});

test('setting the clock back loses no part of a run', () => {
  const phone = runningPhone(1000);
  phone.time -= 60 * MINUTE_MS;
  pauseRun(phone.app);
  expect(saveRecordedRun(phone.app)).toMatchObject({
    durationSec: 300,
    distanceM: expect.closeTo(1000, 1)
  });
});
