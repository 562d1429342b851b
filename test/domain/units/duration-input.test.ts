import { RANGES } from '@/domain/limits';
import { readDuration, readTimeOfDay } from '@/domain/units/duration-input';

const read = text => readDuration(text, RANGES.manualRunSeconds);

test.each([
  ['25:00', 1500],
  ['2500', 1500],
  [' 0:25:00 ', 1500],
  ['130', 90],
  ['45', 45],
  ['60', 60],
  ['90', 90],
  ['9000', 5400],
  ['90:00', 5400],
  ['10509', 3909],
  ['1:05:09', 3909],
  ['120000', 43_200]
])('%p is %i seconds', (text, value) => {
  expect(read(text)).toEqual({ value });
});

test.each([
  '25:75',
  '180',
  '1:75:00',
  '25.30',
  '25:0',
  '25 min',
  '-1',
  '0',
  '1234567',
  '100:00:00'
])('%p is refused', text => {
  expect(read(text).error).toEqual(expect.any(String));
});

test('a time of day can be typed with or without its colon', () => {
  expect(
    ['730', '07:30', '7.30', '7', '2359', '0'].map(
      text => readTimeOfDay(text).value
    )
  ).toEqual([450, 450, 450, 420, 1439, 0]);
  expect(
    ['2400', '1260', '', '7pm'].map(text => readTimeOfDay(text).value)
  ).toEqual(Array(4).fill(undefined));
});
