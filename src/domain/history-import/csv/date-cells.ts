import { existingDay, type Day } from '@/domain/time/day';
import { formatDay } from '@/domain/time/time-format';
import { forEachPaced, type Pacer } from '@/lib/pacer';
import { ROWS_PER_STEP } from '../pacing';
import { CellError } from './cell-error';
import { splitDate, type DateParts } from './date-parts';
import { monthReader } from './month-names';

export interface WallTime extends Pick<DateParts, 'second' | 'zone'> {
  day: Day;
}

const ORDERS = ['ymd', 'dmy', 'mdy'];
/** Spreadsheets count days from 1900 or from 1904, and do not say which. */
const SERIAL_NUMBER = /^\s*\d{5}([.,]\d+)?\s*$/;
const ADVICE =
  'Use the file as it was exported, or write its dates like 2024-07-31.';

/**
 * Makes a reader for a file's date cells. The order of day, month and year is
 * whichever fits all of them, and a date that this leaves open is refused.
 */
export async function dateReader(
  cells: string[],
  today: Day,
  pacer: Pacer
): Promise<(cell: string) => WallTime> {
  const partsOf = new Map<string, DateParts>();
  const monthWords = new Set<string>();
  let fitting = ORDERS;

  function dayIn(order: string, numbers: string[], month?: number): Day | null {
    const part = (letter: string): string => numbers[order.indexOf(letter)];
    const { length } = part('y');
    if ((length !== 2 && length !== 4) || part('d').length > 2) return null;
    const day = existingDay({
      year: Number(part('y')) + (length === 2 ? 2000 : 0),
      month: month ?? Number(part('m')),
      date: Number(part('d'))
    });
    // Two digits that would give a year yet to come are not the year.
    return day !== null && length === 2 && day > today + 1 ? null : day;
  }

  await forEachPaced(cells, ROWS_PER_STEP, pacer, cell => {
    const parts = splitDate(cell);
    if (!parts) return;
    partsOf.set(cell, parts);
    if (typeof parts.month === 'string') monthWords.add(parts.month);
    if (parts.month !== null || startsWithYear(parts)) return;
    const own = ORDERS.filter(order => dayIn(order, parts.numbers) !== null);
    if (own.length > 0) fitting = fitting.filter(order => own.includes(order));
  });
  const monthsNamed = monthReader([...monthWords]);

  function readings(parts: DateParts): (Day | null)[] {
    const { numbers, month } = parts;
    if (month !== null) {
      const order = startsWithYear(parts) ? 'yd' : 'dy';
      const months = typeof month === 'string' ? monthsNamed(month) : [month];
      return months.map(each => dayIn(order, numbers, each));
    }
    if (startsWithYear(parts)) return [dayIn('ymd', numbers)];
    const orders = fitting.length > 0 ? fitting : ORDERS;
    return orders.map(order => dayIn(order, numbers));
  }

  return cell => {
    const parts = partsOf.get(cell);
    const [day, other] = new Set(
      parts ? readings(parts).filter(each => each !== null) : []
    );
    if (!parts || day === undefined) {
      const problem = SERIAL_NUMBER.test(cell)
        ? 'a spreadsheet has turned into a number'
        : 'cannot be read';
      throw new CellError(cell, 'date', `${problem}. ${ADVICE}`);
    }
    if (other !== undefined) {
      throw new CellError(
        cell,
        'date',
        `could mean ${formatDay(day)} or ${formatDay(other)}, and no other date shows which is the day and which the month. ${ADVICE}`
      );
    }
    return { day, second: parts.second, zone: parts.zone };
  };
}

function startsWithYear({ numbers }: DateParts): boolean {
  return numbers[0].length === 4;
}
