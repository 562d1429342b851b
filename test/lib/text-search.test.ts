import { matcherFor } from '@/lib/text-search';

test.each([
  ['press BENCH', 'Bench Press'],
  ['developpe', 'Développé couché'],
  ['pullup', 'Pull-Up'],
  ['farmers', 'Farmer’s Carry'],
  ['深蹲', '杠铃深蹲'],
  ['', 'Anything']
])('%p finds %p', (query, text) => {
  expect(matcherFor(query)(text)).toBe(true);
});

test('every word must be there', () => {
  expect(matcherFor('bench row')('Bench Press')).toBe(false);
});
