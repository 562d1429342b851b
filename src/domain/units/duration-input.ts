import { inRange, type Range } from '../limits';
import { formatDuration } from '../time/time-format';
import type { Entered } from './number-input';

export function durationText(seconds: number | null): string {
  return seconds === null ? '' : formatDuration(seconds);
}

/** The fields of "1:05:09", or of "10509" as a number pad gives it. */
function fieldsOf(text: string): number[] | null {
  const match =
    /^(?:(\d{1,3}):)?(\d{1,3}):(\d\d)$/.exec(text) ??
    /^(?:(\d{1,2})(?=\d{4}))?(?:(\d{1,2})(?=\d\d))?(\d\d?)$/.exec(text);
  return (
    match && [match[1], match[2], match[3]].map(field => Number(field ?? 0))
  );
}

/** Reads h:mm:ss or m:ss as seconds. Without colons, 2500 is 25:00. */
export function readDuration(text: string, range: Range): Entered {
  if (text.trim() === '') return { value: null };
  const fields = fieldsOf(text.trim());
  if (!fields) return { error: 'Enter digits, like 130 for 1:30' };
  const [hours, minutes, seconds] = fields;
  // Two digits alone are plain seconds, so that 90 is a minute and a half.
  if (seconds > 59 && text.trim().length > 2)
    return { error: 'The last two digits are seconds, up to 59' };
  if (hours > 0 && minutes > 59) return { error: 'Minutes go up to 59' };
  const value = hours * 3600 + minutes * 60 + seconds;
  return inRange(value, range)
    ? { value }
    : {
        error: `Enter ${formatDuration(range.min)}–${formatDuration(range.max)}`
      };
}

/** Reads a 24-hour time as minutes after midnight. 730 is 07:30. */
export function readTimeOfDay(text: string): Entered {
  const match = /^([01]?\d|2[0-3])(?:[:.]?([0-5]\d))?$/.exec(text.trim());
  return match
    ? { value: Number(match[1]) * 60 + Number(match[2] ?? 0) }
    : { error: 'Enter a time, like 1830 for 18:30' };
}
