import { bmiOf, idealRangeKg } from '@/domain/body/bmi';
import {
  describeHeightRange,
  formatHeight,
  heightTexts,
  readHeight
} from '@/domain/body/height';
import { weightSeries } from '@/domain/body/weight-series';
import { formatDay } from '@/domain/time/time-format';
import { formatTenths } from '@/domain/units/unit-format';

test.each([
  [81, 180, 25, 'over'],
  [99.8, 200, 25, 'over'],
  [99.7, 200, 24.9, 'normal'],
  [73.8, 200, 18.5, 'normal'],
  [73.7, 200, 18.4, 'under'],
  [119.8, 200, 30, 'obese']
])('%d kg at %d cm is %d, %s', (kg, cm, bmi, category) => {
  expect(bmiOf(kg, cm)).toEqual({ bmi, category });
});

test('the ideal range at 180 cm is 59.9 to 80.7 kg', () => {
  expect(idealRangeKg(180).map(kg => formatTenths(kg, 'kg'))).toEqual([
    '59.9',
    '80.7'
  ]);
});

test('with pounds, height is feet and inches, and is kept if untouched', () => {
  expect(formatHeight(182.85, 'in')).toBe('6 ft 0 in');
  expect(readHeight(['5', '11'], 'in', null).value).toBeCloseTo(180.34);
  expect(readHeight(heightTexts(180, 'in'), 'in', 180)).toEqual({ value: 180 });
  expect(readHeight(['5.11', ''], 'in', null)).toEqual({
    error: 'Enter whole feet, then inches'
  });
  expect(readHeight(['10', ''], 'in', null)).toEqual({
    error: `Enter ${describeHeightRange('in')}`
  });
  expect(readHeight(['', ' '], 'in', 180)).toEqual({ value: null });
});

test('a measurement keeps its date, and a day charts its last weight', () => {
  const series = weightSeries(
    [80, 81, null].map(weightKg => ({ date: '2026-06-12', weightKg }))
  );
  expect(series.map(({ day, value }) => [formatDay(day), value])).toEqual([
    ['12 Jun 2026', 81]
  ]);
});
