import {
  addMonths,
  dayFromIso,
  existingDay,
  isoDay,
  mondayOf
} from '@/domain/time/day';
import {
  dayOf,
  minuteOf,
  moveStamp,
  stampAt,
  stampAtWallTime
} from '@/domain/time/stamp';
import { formatDay, formatTimeOfDay } from '@/domain/time/time-format';
import { zone } from '../../support/zones';

const shown = stamp =>
  `${formatDay(dayOf(stamp), 'weekday')} ${formatTimeOfDay(minuteOf(stamp))}`;
const berlin = zone('Europe/Berlin');
const losAngeles = zone('America/Los_Angeles');

test('Monday 07:00 in Tokyo stays Monday 07:00, in the same week', () => {
  const stamp = stampAt(Date.parse('2026-05-10T22:00:30Z'), zone('Asia/Tokyo'));
  expect(shown(stamp)).toBe('Mon 11 May 07:00');
  expect(isoDay(mondayOf(dayOf(stamp)))).toBe('2026-05-11');
  expect(moveStamp(stamp, dayOf(stamp), 420, losAngeles)).toEqual(stamp);
  expect(moveStamp(stamp, dayOf(stamp), 480, losAngeles).utcOffsetMin).toBe(
    540
  );
});

test('saving twice on the day the clocks change does not move 10:20', () => {
  let stamp = stampAtWallTime(dayFromIso('2026-03-29'), 620, berlin);
  expect(stamp.startedAt).toBe(Date.parse('2026-03-29T08:20:00Z'));
  for (let i = 0; i < 2; i++) {
    stamp = moveStamp(stamp, dayOf(stamp), minuteOf(stamp), berlin);
  }
  expect(shown(stamp)).toBe('Sun 29 Mar 10:20');
});

test('a time that the zone skips still reads as entered', () => {
  expect(shown(stampAtWallTime(dayFromIso('2026-03-29'), 150, berlin))).toBe(
    'Sun 29 Mar 02:30'
  );
});

test('Sunday belongs to the week that began six days before', () => {
  expect(isoDay(mondayOf(dayFromIso('2026-05-10')))).toBe('2026-05-04');
});

test('months keep their ends, and dates that do not exist are refused', () => {
  expect(isoDay(addMonths(dayFromIso('2026-05-31'), -3))).toBe('2026-02-28');
  expect(existingDay({ year: 2024, month: 13, date: 45 })).toBeNull();
  expect(existingDay({ year: 2024, month: 2, date: 29 })).toBe(
    dayFromIso('2024-02-29')
  );
});
