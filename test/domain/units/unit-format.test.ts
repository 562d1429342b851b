import {
  formatDistance,
  formatEstimate,
  formatPace,
  formatVolume
} from '@/domain/units/unit-format';

test('5 km in 24:59 is 5:00/km, never 4:60', () => {
  expect(formatPace(1499, 5000, 'km')).toBe('5:00/km');
  expect(formatPace(1500, 5000, 'mi')).toBe('8:03/mi');
});

test('no distance has no pace', () => {
  expect(formatPace(1200, 0, 'km')).toBe('—');
});

test('figures have their own precision', () => {
  expect(formatEstimate(119, 'kg')).toBe('119.0 kg');
  expect(formatEstimate(116.6667, 'kg')).toBe('116.7 kg');
  expect(formatDistance(10000, 'mi')).toBe('6.21 mi');
  expect(formatVolume(1234567.4, 'kg')).toBe('1,234,567 kg');
});
