import { MUSCLES } from '@/domain/exercises/exercise.types';
import { FIGURE_SIZE, FIGURES, muscleAt } from '@/components/figure/figure';

const { width, height } = FIGURE_SIZE;
const SIDES = ['front', 'back'];
const REGIONS = SIDES.flatMap(side =>
  FIGURES[side].regions.map(region => ({ side, ...region }))
);

/** The points that a path passes through: the last pair of each curve. */
const pointsOn = path =>
  path.match(/C[^CZ]+/g).map(curve => curve.split(' ').slice(-2).map(Number));

describe('the body map', () => {
  it('draws every muscle', () => {
    expect(new Set(REGIONS.map(({ muscle }) => muscle))).toEqual(
      new Set(MUSCLES)
    );
  });

  it('draws closed curves of plain numbers', () => {
    const outlines = SIDES.map(side => FIGURES[side].outline);
    for (const path of [...outlines, ...REGIONS.map(region => region.path)]) {
      expect(path).toMatch(/^(M[-\d. ]+(C[-\d. ]+)+Z)+$/);
    }
  });

  it.each(SIDES)('fits the viewBox tightly around the %s', side => {
    const points = pointsOn(FIGURES[side].outline);
    [width, height].forEach((size, axis) => {
      const values = points.map(point => point[axis]);
      expect(Math.min(...values) / size).toBeCloseTo(0);
      expect(Math.max(...values) / size).toBeCloseTo(1);
    });
  });
});

describe('muscleAt', () => {
  it.each(REGIONS)(
    'hits $muscle on the $side, left and right',
    ({ side, muscle, path }) => {
      const points = pointsOn(path);
      expect(points.filter(([x]) => x < width / 2)).toHaveLength(
        points.length / 2
      );
      for (const [x, y] of points) expect(muscleAt(side, x, y)).toBe(muscle);
    }
  );

  it.each([
    [140, 980, 'chest', 'upperBack'],
    [520, 1280, 'biceps', 'triceps'],
    [0, 1650, 'abs', 'lowerBack'],
    [280, 2400, 'quads', 'hamstrings']
  ])('finds %d out and %d down on %s or %s', (out, y, front, back) => {
    for (const x of [width / 2 - out, width / 2 + out]) {
      expect(muscleAt('front', x, y)).toBe(front);
      expect(muscleAt('back', x, y)).toBe(back);
    }
  });

  it.each(SIDES)('forgives a miss of half a thumb on the %s', side => {
    const { path } = FIGURES[side].regions.find(
      ({ muscle }) => muscle === 'calves'
    );
    const [x, y] = pointsOn(path).sort((a, b) => b[0] - a[0])[0];
    expect(muscleAt(side, x + height * 0.055, y)).toBe('calves');
    expect(muscleAt(side, x + height * 0.065, y)).toBeNull();
  });

  it.each(SIDES)('finds nothing far from the muscles of the %s', side => {
    expect(muscleAt(side, 0, 0)).toBeNull();
    expect(muscleAt(side, width, height)).toBeNull();
    expect(muscleAt(side, width / 2, 100)).toBeNull();
  });
});
