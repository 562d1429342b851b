import { foldText } from '@/lib/text-search';

/** The units that Strong writes a workout's length in, in its languages. */
const UNIT_NAMES: [seconds: number, names: string][] = [
  [86_400, 'd day days j jour jours T tg tag tage g д дн 天 日 일'],
  [
    3600,
    'h hr hrs hour hours std st t tim u uur sa godz ч 小时 小時 时 時間 시간'
  ],
  [60, 'm min mins mn minute minutes dk м мин хв 分钟 分鐘 分 분'],
  [1, 's sec secs second seconds sek seg sn с сек 秒 秒钟 초']
];

const SECONDS_PER = new Map(
  UNIT_NAMES.flatMap(([seconds, names]) =>
    names.split(' ').map(name => [name, seconds] as const)
  )
);

/** H:MM:SS in seconds, also where a spreadsheet has made it a time of day. */
export function readClockLength(text: string): number | null {
  const match = /^(\d+):([0-5]?\d):([0-5]?\d(?:[.,]\d+)?)\s*([ap]m)?$/i.exec(
    text
  );
  if (!match) return null;
  const [, hours, minutes, seconds, half] = match;
  const wholeHours = half
    ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0)
    : Number(hours);
  return (
    wholeHours * 3600 + Number(minutes) * 60 + Number(seconds.replace(',', '.'))
  );
}

/** Seconds from "2h 38m" or "1小时13分钟", or null if a unit is unknown. */
export function readWordedLength(text: string): number | null {
  const parts = text.normalize('NFKC').match(/\d+([.,]\d+)?|[^\d\s.,]+/g) ?? [];
  let total = 0;
  for (let i = 0; i < parts.length; i += 2) {
    const unit = parts[i + 1] ?? '';
    // Case matters once: T is a German day and t a Nordic hour.
    const per = SECONDS_PER.get(unit) ?? SECONDS_PER.get(foldText(unit));
    total += Number(parts[i].replace(',', '.')) * (per ?? NaN);
  }
  return Number.isNaN(total) ? null : total;
}
