import { formatWhole, roundTo } from '@/lib/numbers';
import { formatDuration } from '../time/time-format';
import {
  toShown,
  type DistanceUnit,
  type Unit,
  type WeightUnit
} from './units';

/** A stored value with up to two decimals and no unit, such as 13.75. */
export function formatAmount(stored: number, unit: Unit): string {
  return String(roundTo(toShown(stored, unit), 2));
}

/** Such as 102.5 kg. */
export function formatLoad(kg: number, unit: WeightUnit): string {
  return `${formatAmount(kg, unit)} ${unit}`;
}

/** Always one decimal and no unit, such as 119.0. */
export function formatTenths(stored: number, unit: Unit): string {
  return roundTo(toShown(stored, unit), 1).toFixed(1);
}

/** Such as 119.0 kg. */
export function formatEstimate(kg: number, unit: WeightUnit): string {
  return `${formatTenths(kg, unit)} ${unit}`;
}

/** Such as 12,480 kg. */
export function formatVolume(kg: number, unit: WeightUnit): string {
  return `${formatWhole(toShown(kg, unit))} ${unit}`;
}

/** Always two decimals and no unit, such as 5.00. */
export function formatDistanceAmount(
  metres: number,
  unit: DistanceUnit
): string {
  return roundTo(toShown(metres, unit), 2).toFixed(2);
}

/** Such as 5.00 km. */
export function formatDistance(metres: number, unit: DistanceUnit): string {
  return `${formatDistanceAmount(metres, unit)} ${unit}`;
}

/** Such as 5:00/km, or a dash without distance. */
export function formatPace(
  seconds: number,
  metres: number,
  unit: DistanceUnit
): string {
  if (metres <= 0) return '—';
  return `${formatDuration(seconds / toShown(metres, unit))}/${unit}`;
}
