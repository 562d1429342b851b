import { effortsOf, nearMissOf } from '@/domain/running/efforts';
import { stampOfManualRun } from '@/domain/running/manual-run';
import { describeEffort, describeNearMiss } from '@/domain/running/run-labels';
import { dayFromIso } from '@/domain/time/day';
import { formatStamp } from '@/domain/time/time-format';
import { gpsRun, manualRun } from '../../support/records';

const listed = run =>
  effortsOf(run).map(effort => [
    effort.distanceM,
    Math.round(effort.seconds),
    describeEffort(effort)
  ]);

test('a manual 10 km in 50:00 is prorated, and a treadmill run says so', () => {
  expect(listed(manualRun('2026-05-10', 10000, 3000))).toEqual([
    [1000, 300, 'from average pace'],
    [5000, 1500, 'from average pace'],
    [10000, 3000, 'from average pace']
  ]);
  expect(
    listed(manualRun('2026-05-10', 4999.99, 1500, { treadmill: true }))
  ).toEqual([[1000, 300, 'from average pace · treadmill']]);
});

test('a run within 1% of a standard distance is a near miss', () => {
  expect(describeNearMiss(nearMissOf(13.1 * 1609.344))).toBe(
    '15 m short of a half marathon'
  );
  expect(describeNearMiss(nearMissOf(4950))).toBe('50 m short of 5 km');
  expect([4949, 5000, 4999.9995].map(nearMissOf)).toEqual([null, null, null]);
});

describe('a corrected GPS run', () => {
  const { run } = gpsRun('2026-05-10', 21000);

  test('21,000 m corrected to a half gains a prorated half, and keeps the rest', () => {
    expect(listed({ ...run, distanceM: 21097.5 })).toEqual([
      ...listed(run),
      [21097.5, 6300, 'from average pace']
    ]);
    expect(listed(run)).toEqual([
      [1000, 300, 'GPS stretch'],
      [5000, 1500, 'GPS stretch'],
      [10000, 3000, 'GPS stretch']
    ]);
  });

  test('a distance that it no longer reaches is dropped', () => {
    expect(listed({ ...run, distanceM: 9000, durationSec: 100 })).toEqual(
      listed(run).slice(0, 2)
    );
  });
});

test('a manual run stays on its date, and is never in the future', () => {
  const now = Date.parse('2026-05-10T07:30:00Z');
  const at = (date, seconds, before) =>
    formatStamp(
      stampOfManualRun(dayFromIso(date), seconds, before, now, () => 0)
    );
  const evening = {
    startedAt: Date.parse('2026-05-01T10:00:00Z'),
    utcOffsetMin: 540
  };
  expect(at('2026-05-10', 1800)).toBe('Sun 10 May 2026, 07:00');
  expect(at('2026-05-10', 36_000)).toBe('Sun 10 May 2026, 00:00');
  expect(at('2026-05-09', 1800)).toBe('Sat 9 May 2026, 12:00');
  expect(at('2026-05-02', 1800, evening)).toBe('Sat 2 May 2026, 19:00');
  expect(at('2026-05-10', 1800, evening)).toBe('Sun 10 May 2026, 07:00');
  expect(
    stampOfManualRun(dayFromIso('2026-05-01'), 60, evening, now, () => 0)
  ).toEqual(evening);
});
