export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar day in no time zone, counted from 1 January 1970. */
export type Day = number;

interface DayParts {
  year: number;
  /** 1 to 12. */
  month: number;
  date: number;
}

/** A month or date past its end rolls over into the next. */
export function dayFromParts({ year, month, date }: DayParts): Day {
  return Date.UTC(year, month - 1, date) / DAY_MS;
}

export function partsOfDay(day: Day): DayParts {
  const utc = new Date(day * DAY_MS);
  return {
    year: utc.getUTCFullYear(),
    month: utc.getUTCMonth() + 1,
    date: utc.getUTCDate()
  };
}

/** Null for a date that the calendar does not have, such as 30 February. */
export function existingDay(parts: DayParts): Day | null {
  const day = dayFromParts(parts);
  const { year, month, date } = partsOfDay(day);
  return year === parts.year && month === parts.month && date === parts.date
    ? day
    : null;
}

/** Such as 2026-06-12. */
export function isoDay(day: Day): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** Such as 2026-06. */
export function isoMonth(day: Day): string {
  return isoDay(day).slice(0, 7);
}

/** Takes what `isoDay` gives, or what `isoMonth` gives for its first day. */
export function dayFromIso(iso: string): Day {
  const [year, month, date = 1] = iso.split('-').map(Number);
  return dayFromParts({ year, month, date });
}

export function mondayOf(day: Day): Day {
  // Day 0 was a Thursday.
  return day - ((((day + 3) % 7) + 7) % 7);
}

/** The same date some months away, or that month's last if it is shorter. */
export function addMonths(day: Day, months: number): Day {
  const { year, month, date } = partsOfDay(day);
  return Math.min(
    dayFromParts({ year, month: month + months, date }),
    dayFromParts({ year, month: month + months + 1, date: 0 })
  );
}
