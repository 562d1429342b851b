import { format } from 'date-fns/format';
import { MONTH_NAMES } from '@/domain/history-import/csv/month-names.data';
import { fitNotesDay, strong } from '../../../fixtures/history/history-files';
import { zone } from '../../../support/zones';
import { planFiles, refusalOf, wallTime } from '../plan-files';

const DAYS = Array.from(
  { length: 12 },
  (_, month) => new Date(2024, month, 3, 7, 30)
);
const localeOf = language =>
  Object.values(
    jest.requireActual(`date-fns/locale/${language.replace('en', 'en-GB')}`)
  )[0];
const dated = (...dates) =>
  [
    strong(),
    ...dates.map((date, i) => `"${date}",Day,1h,Squat,1,100,${i + 1},,`)
  ].join('\n');
const startsOf = async (...dates) =>
  (await planFiles(dated(...dates))).workouts.map(wallTime);

test.each([
  '2024-07-23 15:36:00',
  '2024-07-23T15:36',
  '2024/7/23 15:36',
  '23 Jul 2024, 15:36',
  'Jul 23, 2024 at 3:36\u202fPM',
  '23 Jul 2024, 3:36pm',
  '23 jul. 2024, 3:36 p. m.',
  '23 de jul. de 2024, 15:36',
  '23 juil. 2024 à 15h36',
  '23. Juli 2024, 15:36',
  '23 июля 2024 г., 15:36',
  '23 7月 2024, 15:36',
  '2024年7月23日 下午3:36',
  '23 7월 2024, 15:36',
  '2024. 7. 23. 오후 3:36',
  '23 Thg 7 2024, 15:36',
  '23-Jul-24 15:36',
  '23/07/2024 15:36',
  '7/23/2024 3:36:00 PM',
  '7/23/24 15:36',
  '23.7.2024 15.36'
])('%s is read', async date => {
  expect(await startsOf(date)).toEqual(['2024-07-23 15:36']);
});

test('12 AM is midnight and 12 PM is noon', async () => {
  expect(
    await startsOf('3 Jul 2024, 12:05 AM', '3 Jul 2024, 12:05 PM')
  ).toEqual(['2024-07-03 00:05', '2024-07-03 12:05']);
});

test.each(Object.keys(MONTH_NAMES))(
  'every month is read as date-fns writes it in %s',
  async language => {
    const locale = localeOf(language);
    for (const pattern of ['d MMM yyyy, HH:mm', 'd MMMM yyyy, HH:mm']) {
      expect(
        await startsOf(...DAYS.map(day => format(day, pattern, { locale })))
      ).toEqual(DAYS.map(day => format(day, 'yyyy-MM-dd HH:mm')));
    }
  }
);

test('one month alone is enough, except where two languages share its name', async () => {
  const refused = new Set();
  for (const language of Object.keys(MONTH_NAMES)) {
    for (const day of DAYS) {
      const date = format(day, 'd MMM yyyy, HH:mm', {
        locale: localeOf(language)
      });
      const [start] = await startsOf(date);
      if (start) expect(start).toBe(format(day, 'yyyy-MM-dd HH:mm'));
      else refused.add(date.split(' ')[1]);
    }
  }
  expect(refused).toEqual(new Set(['lip', 'lis', 'srp']));
});

test('a month name that two languages share is settled by the others', async () => {
  const july = '3 lip 2024, 10:00';
  expect(await startsOf(july, '3 sie 2024, 10:00')).toContain(
    '2024-07-03 10:00'
  );
  expect(await startsOf(july, '3 kol 2024, 10:00')).toContain(
    '2024-06-03 10:00'
  );
  expect(await refusalOf(dated(july))).toMatch(
    'could mean 3 Jul 2024 or 3 Jun 2024'
  );
});

test('day and month are told apart by the other dates, never by a guess', async () => {
  const open = '01/02/2024 10:00';
  expect(await startsOf(open, '13/02/2024 10:00')).toContain(
    '2024-02-01 10:00'
  );
  expect(await startsOf(open, '02/13/2024 10:00')).toContain(
    '2024-01-02 10:00'
  );
  const message = 'could mean 1 Feb 2024 or 2 Jan 2024';
  expect(await refusalOf(dated(open, '03/02/2024 10:00'))).toMatch(message);
  expect(
    await refusalOf(dated(open, '13/02/2024 10:00', '02/13/2024 10:00'))
  ).toMatch(message);
});

test.each([
  '2024-13-45 10:00',
  '2023-02-29 10:00',
  '2024-03-04 25:00',
  '45873.375',
  '3 Smarch 2024, 10:00',
  '3 Jul 2024, 10:00 xm',
  ''
])('"%s" is refused by row', async date => {
  expect(await refusalOf(dated(date))).toMatch(
    `Row 2 has “${date}” as its date`
  );
});

test('a time takes the offset of its own date, unless it gives one', async () => {
  const { workouts } = await planFiles(
    dated('2024-01-10 10:00', '2024-07-10 10:00', '2024-08-10T10:00:00-07:00'),
    { offsetAt: zone('Europe/Berlin') }
  );
  expect(workouts.map(each => each.utcOffsetMin)).toEqual([60, 120, -420]);
  expect(workouts.map(each => wallTime(each).slice(11))).toEqual([
    '10:00',
    '10:00',
    '10:00'
  ]);
});

test('nothing starts or ends in the future', async () => {
  const now = Date.UTC(2024, 2, 4, 9);
  const plan = await planFiles(dated('2024-03-04 08:30', '2024-03-04 09:01'), {
    now
  });
  expect(plan.workouts).toMatchObject([{ endedAt: now }]);
  expect(plan.left).toEqual({ future: '1 row' });
});

test("today's FitNotes day comes in before noon", async () => {
  const now = Date.UTC(2024, 2, 4, 9);
  const plan = await planFiles(fitNotesDay('Squat,100,5'), { now });
  expect(plan.workouts).toMatchObject([{ startedAt: now, endedAt: now }]);
});
