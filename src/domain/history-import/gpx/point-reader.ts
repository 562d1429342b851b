import type { Fix } from '@/domain/running/run.types';
import { DAY_MS, existingDay, HOUR_MS, MINUTE_MS } from '@/domain/time/day';
import { Refusal } from '@/lib/refusal';
import { memoised, quoted } from '@/lib/plain-text';
import { readUtcOffset } from '../utc-offset';

export interface PointText {
  lat: string | undefined;
  lon: string | undefined;
  time: string;
  accuracy: string;
}

interface Point {
  fix: Fix;
  utcOffsetMin: number | null;
}

// Read by hand because Hermes rolls an impossible date over into a real one.
const TIME =
  /^(\d{4}-\d\d-\d\d)[T ]([01]\d|2[0-3]):([0-5]\d):([0-5]\d(?:\.\d+)?|60)(?:Z|([-+]\d\d(?::?\d\d)?))?$/i;

const numberIn = (text = ''): number =>
  text.trim() ? Number(text.replace(',', '.')) : NaN;

/** Makes a reader that gives null for a point with no time or no position. */
export function pointReader(): (
  point: PointText,
  line: number
) => Point | null {
  const midnightOf = memoised(iso => {
    const [year, month, date] = iso.split('-').map(Number);
    return (existingDay({ year, month, date }) ?? NaN) * DAY_MS;
  });
  const offsetOf = memoised(readUtcOffset);

  return (point, line) => {
    const lat = numberIn(point.lat);
    const lon = numberIn(point.lon);
    if (!point.time || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))
      return null;

    const match = TIME.exec(point.time);
    const utcOffsetMin = match?.[5] ? offsetOf(match[5]) : null;
    const t = match
      ? midnightOf(match[1]) +
        Number(match[2]) * HOUR_MS +
        (Number(match[3]) - (utcOffsetMin ?? 0)) * MINUTE_MS +
        Number(match[4]) * 1000
      : NaN;
    if (Number.isNaN(t)) {
      throw new Refusal(
        `The point at line ${line} has ${quoted(point.time)}, which is not a time like 2024-07-31T06:30:00Z.`
      );
    }
    // Some recorders write -1 for an accuracy that they do not know.
    const accuracyM = Math.max(0, numberIn(point.accuracy) || 0);
    return { fix: { t, lat, lon, accuracyM }, utcOffsetMin };
  };
}
