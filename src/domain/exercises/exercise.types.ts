export const CATEGORIES = [
  'chest',
  'back',
  'shoulders',
  'arms',
  'legs',
  'core',
  'kettlebell',
  'conditioning'
] as const;
export type Category = (typeof CATEGORIES)[number];

export const MUSCLES = [
  'chest',
  'frontDelts',
  'sideDelts',
  'rearDelts',
  'biceps',
  'triceps',
  'forearms',
  'upperBack',
  'lats',
  'lowerBack',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'calves'
] as const;
export type MuscleId = (typeof MUSCLES)[number];

export const EXERCISE_KINDS = ['weightReps', 'bodyweightReps', 'time'] as const;
export type ExerciseKind = (typeof EXERCISE_KINDS)[number];

export interface Exercise {
  id: string;
  name: string;
  category: Category;
  primaryMuscles: MuscleId[];
  secondaryMuscles: MuscleId[];
  kind: ExerciseKind;
  builtIn: boolean;
  hidden: boolean;
  /** A deleted custom exercise stays, so that history can still name it. */
  deleted: boolean;
  createdAt: number;
}
