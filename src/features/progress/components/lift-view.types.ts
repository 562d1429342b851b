import type { Exercise } from '@/domain/exercises/exercise.types';
import type { Metric } from '@/domain/lifting/lift-bests';
import type { Session } from '@/domain/lifting/session';
import type { RecordRef } from '@/domain/time/stamp';
import type { WeightUnit } from '@/domain/units/units';

/** What each part of Exercise Detail is drawn from. */
export interface LiftViewProps {
  exercise: Exercise;
  sessions: readonly Session[];
  /** The best that the screen is showing. */
  metric: Metric;
  unit: WeightUnit;
  onOpen: (workout: RecordRef) => void;
}
