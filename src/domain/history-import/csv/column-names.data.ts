import type { LiftingApp } from '../source.types';

// prettier-ignore
export const FIELDS = [
  'start', 'end', 'length', 'workoutNumber', 'title', 'workoutNote',
  'exercise', 'group', 'setLabel', 'superset', 'note', 'rpe',
  'weight', 'weightUnit', 'reps', 'distance', 'distanceUnit', 'seconds'
] as const;
export type Field = (typeof FIELDS)[number];

/** Each app's names for its columns, without units. English comes first. */
// prettier-ignore
export const COLUMN_NAMES: Record<LiftingApp, Partial<Record<Field, string[]>>> = {
  Strong: {
    workoutNumber: ['Workout #', 'Workout Number'],
    start: ['Date', 'Datum', '日期'],
    title: ['Workout Name', "Nom de l'entraînement", '锻炼名称'],
    length: ['Duration', 'Duration (sec)', 'Workout Duration', 'Dauer', 'Durée', '时长'],
    exercise: ['Exercise Name', 'Name der Übung', "Nom de l'exercice", '运动名称'],
    setLabel: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série', '设置顺序'],
    weight: ['Weight', 'Gewicht', 'Poids', '重量'],
    weightUnit: ['Weight Unit'],
    reps: ['Reps', 'Wiederh.', '次'],
    distance: ['Distance', 'Entfernung', '距离'],
    distanceUnit: ['Distance Unit'],
    seconds: ['Seconds', 'Sekunden', 'Secondes', '秒'],
    note: ['Notes', 'Notizen', '备注'],
    workoutNote: ['Workout Notes', 'Workout-Notizen', "Notes de l'entraînement", '锻炼备注'],
    rpe: ['RPE']
  },
  Hevy: {
    title: ['title'],
    start: ['start_time'],
    end: ['end_time'],
    workoutNote: ['description'],
    exercise: ['exercise_title'],
    superset: ['superset_id'],
    note: ['exercise_notes'],
    setLabel: ['set_type'],
    weight: ['weight'],
    reps: ['reps'],
    distance: ['distance'],
    seconds: ['duration_seconds'],
    rpe: ['rpe']
  },
  FitNotes: {
    start: ['Date'],
    exercise: ['Exercise'],
    group: ['Category'],
    weight: ['Weight'],
    weightUnit: ['Weight Unit'],
    reps: ['Reps'],
    distance: ['Distance'],
    distanceUnit: ['Distance Unit'],
    seconds: ['Time'],
    note: ['Comment', 'Notes']
  }
};

/** Strong keeps these orders in every language, whichever columns it omits. */
export const STRONG_ORDERS = [['length'], []].flatMap(length =>
  [['note', 'workoutNote'], []].flatMap(notes =>
    // prettier-ignore
    [['rpe'], []].map(rpe => [
      'start', 'title', ...length, 'exercise', 'setLabel',
      'weight', 'reps', 'distance', 'seconds', ...notes, ...rpe
    ])
  )
) as Field[][];
