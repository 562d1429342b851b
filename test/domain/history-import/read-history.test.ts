import { readHistory } from '@/domain/history-import/read-history';
import { fixture } from '../../fixtures/history/history-files';
import { planFiles, refusalOf } from './plan-files';

test('a file over 50 MB is refused before it is read', async () => {
  const file = { name: 'big.csv', size: 50 * 1024 * 1024 + 1, read: jest.fn() };
  const { refusals } = await readHistory([file], {}, async () => {});
  expect(refusals).toEqual([
    { what: 'big.csv', why: 'The file is over the limit of 50 MB.' }
  ]);
  expect(file.read).not.toHaveBeenCalled();
});

test.each([
  ['is empty', ' \n'],
  ['lacks the column names', 'Date,Payee,Amount\n2025-01-02,Grocer,12.50'],
  ['backup', '{"schemaVersion":1}'],
  [
    'not UTF-8',
    Buffer.from(fixture('hevy.csv').replace('Push', 'Drücken'), 'latin1')
  ],
  ['not UTF-8', Buffer.from(`\ufeff${fixture('hevy.csv')}`, 'utf16le')]
])('a refusal says "%s"', async (cause, content) => {
  expect(await refusalOf(content)).toMatch(cause);
});

test('a refused file does not hold up the others', async () => {
  const plan = await planFiles([
    fixture('hevy.csv'),
    'nonsense',
    fixture('run.gpx')
  ]);
  expect(
    [plan.workouts, plan.runs, plan.refusals].map(each => each.length)
  ).toEqual([2, 2, 1]);
});
