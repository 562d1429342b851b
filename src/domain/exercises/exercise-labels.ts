import type { Category, ExerciseKind, MuscleId } from './exercise.types';

export const CATEGORY_LABELS: Record<Category, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  arms: 'Arms',
  legs: 'Legs',
  core: 'Core',
  kettlebell: 'Kettlebell',
  conditioning: 'Conditioning'
};

export const MUSCLE_LABELS: Record<MuscleId, string> = {
  chest: 'Chest',
  frontDelts: 'Front delts',
  sideDelts: 'Side delts',
  rearDelts: 'Rear delts',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  upperBack: 'Upper back',
  lats: 'Lats',
  lowerBack: 'Lower back',
  abs: 'Abs',
  obliques: 'Obliques',
  glutes: 'Glutes',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  calves: 'Calves'
};

export const KIND_LABELS: Record<ExerciseKind, string> = {
  weightReps: 'Weight and reps',
  bodyweightReps: 'Bodyweight reps',
  time: 'Time'
};

export function listMuscles(muscles: readonly MuscleId[]): string {
  return muscles.map(muscle => MUSCLE_LABELS[muscle]).join(', ');
}
