import { BUILT_IN_EXERCISES } from '@/domain/exercises/built-in-exercises';
import type { Exercise } from '@/domain/exercises/exercise.types';
import { predictWeight } from '@/domain/lifting/estimate';
import type { LiftSet, Workout } from '@/domain/lifting/workout.types';
import type { Template } from '@/domain/templates/template.types';
import { MINUTE_MS } from '@/domain/time/day';
import { dayOf, type Stamp } from '@/domain/time/stamp';
import type { Random } from './random';

/** Each exercise with its starting one-rep max, most reps or longest hold. */
const PROGRAMME: Record<string, Record<string, number>> = {
  'Upper A': {
    'Bench Press': 92,
    'Barbell Row': 80,
    'Overhead Press': 56,
    'Pull-Up': 9,
    'Triceps Pushdown': 38
  },
  'Lower A': {
    Squat: 122,
    'Romanian Deadlift': 110,
    'Leg Press': 200,
    'Standing Calf Raise': 80,
    Plank: 75
  },
  'Upper B': {
    'Bench Press': 92,
    'Incline Dumbbell Press': 34,
    'Lat Pulldown': 76,
    Dip: 12,
    'Dumbbell Curl': 18
  },
  'Lower B': {
    Deadlift: 150,
    'Front Squat': 95,
    'Kettlebell Swing': 34,
    'Face Pull': 30,
    'Push-Up': 26
  },
  'Full body': {
    Squat: 122,
    'Overhead Press': 56,
    'Pull-Up': 9,
    'Lateral Raise': 13,
    Plank: 75
  }
};

const NOTES = [
  'Bar moved well.',
  'Short on sleep, kept it steady.',
  'Legs heavy from the long run.'
];
const WEEKLY_REPS = [8, 6, 5, 5, 3, 5];
const DELOAD_WEEK = 5;
const WIDE_LIFT_COUNT = 60;

export function builtIn(name: string): Exercise {
  const exercise = BUILT_IN_EXERCISES.find(each => each.name === name);
  if (!exercise) throw new Error(`There is no built-in ${name}.`);
  return exercise;
}

function setsOf(
  { kind, name }: Exercise,
  ability: number,
  reps: number,
  count: number,
  random: Random
): LiftSet[] {
  const plate = ability > 45 ? 2.5 : 1;
  const top = predictWeight(ability, reps) * random.between(0.96, 1);
  const loaded = name === 'Pull-Up' && random.between(0, 1) < 0.3;
  return Array.from({ length: count }, (_, i) => {
    const tiring = ability * (1 - i * 0.08);
    const set = { weightKg: null, reps: null, durationSec: null, done: true };
    if (kind === 'time')
      return { ...set, durationSec: Math.round(tiring / 5) * 5 };
    if (kind === 'weightReps')
      return {
        ...set,
        weightKg: Math.round((i < 3 ? top : top * 0.85) / plate) * plate,
        reps: i < 3 ? reps : reps + 3
      };
    return loaded && i > 0
      ? { ...set, weightKg: 10, reps: Math.round(tiring / 2) }
      : { ...set, reps: Math.round(tiring) };
  });
}

/**
 * Workouts that get stronger in six-week blocks, each ending in a deload.
 * `wide` gives five sets of everything and rotates through 60 lifts.
 */
export function sampleLifting(
  stamps: Stamp[],
  wide: boolean,
  random: Random
): { templates: Template[]; workouts: Workout[] } {
  const days = Object.values(PROGRAMME).map(day =>
    Object.entries(day).map(([name, start]) => ({
      exercise: builtIn(name),
      start
    }))
  );
  const setCount = (slot: number): number => (wide ? 5 : slot === 0 ? 4 : 3);
  const templates = Object.keys(PROGRAMME).map((name, index) => ({
    id: random.id(),
    name,
    items: days[index].map(({ exercise }, slot) => ({
      id: random.id(),
      exerciseId: exercise.id,
      targetSets: setCount(slot),
      targetReps: null,
      targetWeightKg: null
    })),
    createdAt: stamps[0].startedAt + index,
    updatedAt: stamps[0].startedAt + index
  }));
  const staples = new Set(days.flat().map(({ exercise }) => exercise));
  const extras = BUILT_IN_EXERCISES.filter(
    (exercise, i) =>
      exercise.kind === 'weightReps' && !staples.has(exercise) && i % 2 === 0
  ).slice(0, WIDE_LIFT_COUNT - staples.size);

  const workouts = stamps.map((stamp, n): Workout => {
    const age = dayOf(stamp) - dayOf(stamps[0]);
    const week = Math.floor(age / 7) % WEEKLY_REPS.length;
    const form =
      (1 + 0.45 * (age / (age + 420)) + 0.025 * Math.sin(age / 75)) *
      (week === DELOAD_WEEK ? 0.88 : 1);
    const exercises = days[n % days.length].map((planned, slot) => {
      const swapped = wide && slot === 4 && n % 2 === 1;
      const { exercise, start } = swapped
        ? { exercise: extras[(n >> 1) % extras.length], start: 40 }
        : planned;
      const reps = slot < 2 ? WEEKLY_REPS[week] : random.pick([8, 10, 12, 15]);
      return {
        exerciseId: exercise.id,
        sets: setsOf(exercise, start * form, reps, setCount(slot), random)
      };
    });
    return {
      id: random.id(),
      ...stamp,
      endedAt: stamp.startedAt + Math.round(random.between(48, 75)) * MINUTE_MS,
      templateId: templates[n % days.length].id,
      templateName: templates[n % days.length].name,
      notes: random.between(0, 1) < 0.15 ? random.pick(NOTES) : '',
      exercises,
      fingerprint: null
    };
  });
  return { templates, workouts };
}
