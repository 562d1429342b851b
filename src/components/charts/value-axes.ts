import { formatDuration } from '@/domain/time/time-format';
import { toShown } from '@/domain/units/units';
import type { AxisKind } from './ticks';

/** How stored values are placed on a chart's axis and labelled. */
export interface ValueAxis {
  kind: AxisKind;
  place: (stored: number) => number;
  format: (placed: number) => string;
}

export const AXES = {
  kg: { kind: 'plain', place: kg => kg, format: String },
  lb: { kind: 'plain', place: kg => toShown(kg, 'lb'), format: String },
  count: { kind: 'whole', place: count => count, format: String },
  hold: { kind: 'seconds', place: seconds => seconds, format: formatDuration },
  /** Upside down, so that better is up on every chart. */
  race: {
    kind: 'seconds',
    place: seconds => -seconds,
    format: placed => formatDuration(-placed)
  }
} satisfies Record<string, ValueAxis>;
