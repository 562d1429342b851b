import { foldText } from '@/lib/text-search';
import { readUtcOffset } from '../utc-offset';

/** A date cell taken apart, before it is known which number is the day. */
export interface DateParts {
  /** Three, or two beside a month that is named or marked as such. */
  numbers: string[];
  /** A folded name, or the number of a month written like 7月. */
  month: string | number | null;
  /** Seconds after midnight, or null for a date alone. */
  second: number | null;
  /** Minutes ahead of UTC, where the cell says. */
  zone: number | 'utc' | null;
}

const MAX_CHARS = 60;
const TIME =
  /t?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?: ?(z|utc|[-+]\d\d(?::?\d\d)?)$)?/;
/** 18.51 and 18h51 could pass for part of a date, so they must come last. */
const CLOSING_TIME = / (\d{1,2})(?:\.| ?h ?)(\d\d)(?:\.(\d\d))?$/;

const folded = (pattern: string, flags = ''): RegExp =>
  new RegExp(foldText(pattern), flags);
const BEFORE_NOON = folded('(^|[ ,])a\\.? ?m\\.?(?![a-z])|上午|午前|오전');
const AFTER_NOON = folded('(^|[ ,])p\\.? ?m\\.?(?![a-z])|下午|午後|오후');
const NUMBERED_MONTH = folded('(\\d{1,2}) ?(?:月|월)|th(?:g|áng)? ?(\\d{1,2})');
const FILLER = folded(
  '^(at|of|st|nd|rd|th|d|de|del|à|às|las|alle|um|om|kl|klo|r|г|р|в|年|日|년|일)$'
);

/** Null unless every part of the cell is understood. */
export function splitDate(cell: string): DateParts | null {
  if (cell.length > MAX_CHARS) return null;
  let rest = foldText(cell.normalize('NFKC')).trim();
  const take = (pattern: RegExp): RegExpExecArray | null => {
    const match = pattern.exec(rest);
    if (match) rest = rest.replace(pattern, ' ');
    return match;
  };

  const time = take(TIME) ?? take(CLOSING_TIME);
  let second: number | null = null;
  let zone: DateParts['zone'] = null;
  if (time) {
    const [hours, minutes, seconds] = [1, 2, 3].map(i => Number(time[i] ?? 0));
    const half = take(AFTER_NOON) ? 12 : take(BEFORE_NOON) ? 0 : null;
    if (hours > (half === null ? 23 : 12) || minutes > 59 || seconds > 59) {
      return null;
    }
    const hour = half === null ? hours : (hours % 12) + half;
    second = hour * 3600 + minutes * 60 + seconds;
    if (time[4]) zone = /\d/.test(time[4]) ? readUtcOffset(time[4]) : 'utc';
  }

  const numbered = take(NUMBERED_MONTH);
  const months = [
    ...(numbered ? [Number(numbered[1] ?? numbered[2])] : []),
    ...(rest.match(/[^-\d\s.,/'’]+/g) ?? []).filter(word => !FILLER.test(word))
  ];
  const numbers = rest.match(/\d+/g) ?? [];
  return months.length > 1 ||
    months.length + numbers.length !== 3 ||
    Number.isNaN(zone)
    ? null
    : { numbers, month: months[0] ?? null, second, zone };
}
