import fc from 'fast-check';
import {
  isPackedFixes,
  packFixes,
  unpackFixes
} from '@/domain/running/fix-packing';
import { buildGpsRun, trackOfRoute } from '@/domain/running/gps-run';
import { linesOf, projectTrack } from '@/domain/running/route-shape';
import { splitsOf } from '@/domain/running/splits';
import {
  captureFixes,
  lengthOf,
  metresBetween,
  TrackBuilder
} from '@/domain/running/track';
import { fixAt, steadyFixes } from '../../support/records';

const trackOf = (fixes, timeline = {}) =>
  new TrackBuilder(
    { startedAt: 0, pauses: [], endedAt: Infinity, ...timeline },
    fixes
  ).points;

const pausedRun = () =>
  buildGpsRun({
    id: 'run',
    startedAt: 0,
    endedAt: 800_000,
    pauses: [{ from: 300_000, to: 500_000 }],
    fixes: [
      ...steadyFixes(0, 1000),
      fixAt(400_000, 1150),
      ...steadyFixes(500_000, 1000, { fromM: 1300 })
    ]
  });

test('a degree on the equator follows from the mean radius', () => {
  expect(
    metresBetween({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })
  ).toBeCloseTo(111_195.08, 2);
});

test('exactly 30 m passes, and worse, negative or missing accuracy does not', () => {
  const fixes = [30, 30.04, -1, null, undefined, NaN, 0].map(accuracyM => ({
    ...fixAt(0, 0),
    accuracyM
  }));
  expect(captureFixes(fixes).map(({ accuracyM }) => accuracyM)).toEqual([
    30, 0
  ]);
});

test('exactly 12 m/s passes, measured from the last kept fix', () => {
  const fixes = [
    fixAt(0, 0),
    fixAt(1000, 12),
    fixAt(2000, 24.01),
    fixAt(3000, 36)
  ];
  expect(trackOf(fixes).map(({ t }) => t)).toEqual([0, 1000, 3000]);
});

test('a fix at the time of the last kept one is dropped', () => {
  expect(
    lengthOf(trackOf([fixAt(0, 0), fixAt(5000, 10), fixAt(5000, 20)]))
  ).toBeCloseTo(10);
});

test('fixes before Start or inside a pause are ignored, and those exactly at a tap are kept', () => {
  const fixes = [999, 1000, 5000, 5001, 8999, 9000, 12_000, 12_001].map(t =>
    fixAt(t, t / 1000)
  );
  const track = trackOf(fixes, {
    startedAt: 1000,
    pauses: [{ from: 5000, to: 9000 }],
    endedAt: 12_000
  });
  expect(track.map(({ t }) => t)).toEqual([1000, 5000, 9000, 12_000]);
  expect(lengthOf(track)).toBeCloseTo(7);
});

describe('opening fixes', () => {
  const farOff = (count, start = 0) =>
    Array.from({ length: count }, (_, i) => fixAt(start + i * 500, i, 500));

  test.each([1, 2, 5])(
    'the first %i being 500 m off, then a clean 1,100 m, is 1,100 m',
    count => {
      expect(
        lengthOf(trackOf([...farOff(count), ...steadyFixes(3000, 1100)]))
      ).toBeCloseTo(1100);
    }
  );

  test('they are provisional after Resume too', () => {
    const fixes = [
      ...steadyFixes(0, 400),
      ...farOff(2, 200_000),
      ...steadyFixes(203_000, 400, { fromM: 400 })
    ];
    expect(
      lengthOf(trackOf(fixes, { pauses: [{ from: 120_000, to: 200_000 }] }))
    ).toBeCloseTo(800);
  });

  test('once ten are kept, no run of jumps replaces them', () => {
    expect(
      lengthOf(trackOf([...steadyFixes(0, 180), ...farOff(20, 55_000)]))
    ).toBeCloseTo(180);
  });
});

test('1 km, a pause with 300 m of moving, and 1 km is 2 km', () => {
  const { run, route } = pausedRun();
  expect(run.distanceM).toBeCloseTo(2000, 1);
  expect(run.durationSec).toBe(600);
  expect(lengthOf(trackOfRoute(run, route))).toBe(run.distanceM);
});

test('lost signal is no pause: the clock runs and the straight line counts', () => {
  const last = trackOf([
    ...steadyFixes(0, 400),
    ...steadyFixes(360_000, 400, { fromM: 1200 })
  ]).at(-1);
  expect(last.metres).toBeCloseTo(1600);
  expect(last.activeSec).toBe(480);
});

test('splits end with the partial one, and add up to the run', () => {
  const rounded = splitM =>
    splitsOf(trackOf(steadyFixes(0, 2500)), 750, splitM).map(each => [
      Math.round(each.metres),
      Math.round(each.seconds),
      each.partial
    ]);
  expect(rounded(1000)).toEqual([
    [1000, 300, false],
    [1000, 300, false],
    [500, 150, true]
  ]);
  expect(rounded(1609.344)).toEqual([
    [1609, 483, false],
    [891, 267, true]
  ]);
});

describe('the drawn route', () => {
  const box = { width: 400, height: 200, margin: 0 };

  test('a square on the ground is a square at 60° north, across the date line', () => {
    const corners = [
      [60, 179.99],
      [60, -179.99],
      [60.01, -179.99]
    ].map(([lat, lon]) => ({ lat, lon }));
    const [a, b, c] = projectTrack(corners, box);
    expect(b.x - a.x).toBeCloseTo(200, 1);
    expect(b.y - c.y).toBeCloseTo(200, 1);
  });

  test('it breaks at a pause, and a stretch is cut at its exact ends', () => {
    const { run, route } = pausedRun();
    const points = projectTrack(trackOfRoute(run, route), box);
    const ends = lines =>
      lines.map(line =>
        [line[0], line.at(-1)].map(({ metres }) => Math.round(metres))
      );
    expect(ends(linesOf(points))).toEqual([
      [0, 1000],
      [1000, 2000]
    ]);
    expect(ends(linesOf(points, 505, 1505))).toEqual([
      [505, 1000],
      [1000, 1505]
    ]);
  });
});

test('captured fixes survive packing exactly', () => {
  const within = limit => fc.double({ min: -limit, max: limit, noNaN: true });
  const fix = fc.record({
    t: fc.double({ min: 1, max: 4e12, noNaN: true }),
    lat: within(90),
    lon: within(180),
    accuracyM: within(30)
  });
  fc.assert(
    fc.property(fc.array(fix), reported => {
      const fixes = captureFixes(reported);
      expect(isPackedFixes(packFixes(fixes))).toBe(true);
      expect(unpackFixes(packFixes(fixes))).toEqual(fixes);
    }),
    { seed: 1 }
  );
});

test.each(['1,2,3', '1,2,3,x', '1,,3,4', '0,900000001,0,0'])(
  '%p is not packed fixes',
  text => {
    expect(isPackedFixes(text)).toBe(false);
  }
);
