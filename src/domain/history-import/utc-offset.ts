import { inRange, RANGES } from '../limits';

/** Minutes from "+02:00", "-0330" or "+10". NaN if no place has it. */
export function readUtcOffset(text: string): number {
  const digits = text.slice(1).replace(':', '');
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  if (!inRange(minutes, RANGES.utcOffsetMin)) return NaN;
  return text.startsWith('-') ? 0 - minutes : minutes;
}
