import type { Exercise } from '@/domain/exercises/exercise.types';
import type { Workout } from '@/domain/lifting/workout.types';
import type { PackedRoute, Run } from '@/domain/running/run.types';
import type { Day } from '@/domain/time/day';
import type { DistanceUnit, WeightUnit } from '@/domain/units/units';
import type { Omission } from './omissions';

/** The user's answers. Units go by source key, the rest by match key. */
export interface ImportChoices {
  weightUnits: Partial<Record<string, WeightUnit>>;
  distanceUnits: Partial<Record<string, DistanceUnit>>;
  /** What a weight on a bodyweight exercise stands for. */
  weightMeanings: Partial<Record<string, 'load' | 'bodyweight'>>;
  exerciseIds: Partial<Record<string, string>>;
}

/** Something only the user knows, with the largest value to jog the memory. */
export interface Question {
  /** It is answered at `choices[topic][key]`. */
  topic: Exclude<keyof ImportChoices, 'exerciseIds'>;
  key: string;
  fileName: string;
  exercise: string;
  largest: number;
  unit: WeightUnit | null;
}

/** Where the sets logged under one name go. */
export interface ExerciseMatch {
  key: string;
  name: string;
  /** One name's timed sets and its sets with reps are matched apart. */
  timed: boolean;
  sets: number;
  exercise: Exercise;
  /** Whether the name finds an exercise, even if the user chose another. */
  known: boolean;
  chosen: boolean;
}

export interface PlannedRun {
  run: Run;
  route?: PackedRoute;
}

export interface ImportPlan {
  exercises: Exercise[];
  /** New workouts, and those already in the log that have gained sets. */
  workouts: Workout[];
  runs: PlannedRun[];
  counts: {
    workouts: number;
    sets: number;
    grownWorkouts: number;
    knownWorkouts: number;
    knownRuns: number;
  };
  /** Of all that is added or there already. Null if there is neither. */
  days: { first: Day; last: Day } | null;
  matches: ExerciseMatch[];
  omissions: Omission[];
  /** Until all are answered, the plan is only good for a preview. */
  questions: Question[];
}
