import { dayTicks, valueTicks } from '@/components/charts/ticks';
import { dayFromIso } from '@/domain/time/day';

test('value ticks are round and enclose the data, even a single value', () => {
  expect(valueTicks(86.3, 116.7, 'plain')).toEqual([80, 90, 100, 110, 120]);
  expect(valueTicks(116.7, 116.7, 'plain')).toEqual([110, 115, 120, 125]);
  expect(valueTicks(8, 9, 'whole')).toEqual([8, 9]);
  expect(valueTicks(-1500, -1390, 'seconds')).toEqual([
    -1500, -1470, -1440, -1410, -1380
  ]);
});

test.each([
  ['2026-05-01', '2026-05-20', ['4 May', '11 May', '18 May']],
  ['2026-10-10', '2027-01-20', ['Nov', 'Dec', '2027']],
  ['2017-03-01', '2026-12-01', ['2020', '2023', '2026']]
])('the dates from %s to %s are labelled %j', (from, to, labels) => {
  const { ticks, label } = dayTicks(dayFromIso(from), dayFromIso(to));
  expect(ticks.map(label)).toEqual(labels);
});
