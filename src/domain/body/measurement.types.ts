export interface Measurement {
  id: string;
  /** A calendar date such as 2026-06-12, the same in every time zone. */
  date: string;
  weightKg: number | null;
  bodyFatPct: number | null;
  waistCm: number | null;
  chestCm: number | null;
  armCm: number | null;
  thighCm: number | null;
  /** Orders the measurements of one day. */
  createdAt: number;
}
