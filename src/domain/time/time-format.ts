import { format } from 'date-fns/format';
import { partsOfDay, type Day } from './day';
import { dayOf, minuteOf, type Stamp } from './stamp';

const DAY_STYLES = {
  /** 10 May 2026 */
  date: 'd MMM yyyy',
  /** 10 May */
  short: 'd MMM',
  /** Sun 10 May */
  weekday: 'EEE d MMM',
  /** Sun 10 May 2026 */
  full: 'EEE d MMM yyyy',
  /** September 2026 */
  month: 'MMMM yyyy',
  /** Sep 2026 */
  shortMonth: 'MMM yyyy',
  monthOnly: 'MMM',
  year: 'yyyy'
} as const;

export function formatDay(
  day: Day,
  style: keyof typeof DAY_STYLES = 'date'
): string {
  const { year, month, date } = partsOfDay(day);
  return format(new Date(year, month - 1, date, 12), DAY_STYLES[style]);
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Minutes after midnight, such as 07:05. */
export function formatTimeOfDay(minute: number): string {
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

/** A stopwatch reading: 25:00, or 1:05:09 from an hour on. */
export function formatDuration(seconds: number): string {
  const whole = Math.round(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const front = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${front}:${twoDigits(whole % 60)}`;
}

/** A length of time to the minute: 45 min, 1 h 5 min, 2 h. */
export function formatMinutes(seconds: number): string {
  const total = seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
  const hours = Math.floor(total / 60);
  if (hours === 0) return `${total} min`;
  return total % 60 === 0 ? `${hours} h` : `${hours} h ${total % 60} min`;
}

/** Such as Sun 10 May 2026, 07:05. */
export function formatStamp(stamp: Stamp): string {
  return `${formatDay(dayOf(stamp), 'full')}, ${formatTimeOfDay(minuteOf(stamp))}`;
}

/** Such as 10 May 2026. */
export function formatDateOf(stamp: Stamp): string {
  return formatDay(dayOf(stamp));
}
