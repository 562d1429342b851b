import type { Exercise } from '@/domain/exercises/exercise.types';
import type { PackedRoute, Run } from '@/domain/running/run.types';
import type { Settings } from '@/domain/settings';
import type { RecordRef } from '@/domain/time/stamp';
import {
  monthOf,
  planEdit,
  type CollectionEdit,
  type CollectionType,
  type RecordOf
} from './collections';
import type { DerivedRepository } from './derived.repository';
import { put, type Put } from './keys';
import type { LiveRepository } from './live.repository';
import type { Vault } from './vault';

export type Records = {
  [Type in Exclude<CollectionType, 'hidden'>]: readonly RecordOf<Type>[];
};

/** One all-or-nothing edit of the log. Bests follow by themselves. */
export interface Change {
  /** Added, or replaced by id. Of a built-in exercise only `hidden` is saved. */
  save?: Partial<Records>;
  remove?: Partial<Records>;
  /** By run id, the routes of new GPS runs in `save`. */
  routes?: ReadonlyMap<string, PackedRoute>;
  settings?: Settings;
  /** The id of a draft or a recording that ends with this change. */
  closeDraft?: string;
  closeRecording?: string;
}

interface Repositories {
  vault: Vault;
  derived: DerivedRepository;
  live: LiveRepository;
}

const PLAIN = ['templates', 'measurements', 'notes', 'setAside'] as const;

export function routePart(run: RecordRef): string {
  return `${monthOf(run).slice(0, 4)}:${run.id}`;
}

function planExercises(
  vault: Vault,
  exercises: readonly Exercise[] = [],
  removed?: readonly Exercise[]
): Put[] {
  const builtIns = (hidden: boolean): { id: string }[] =>
    exercises
      .filter(exercise => exercise.builtIn && exercise.hidden === hidden)
      .map(({ id }) => ({ id }));
  const custom = exercises.filter(({ builtIn }) => !builtIn);
  return [
    ...planEdit(vault, 'exercises', custom, removed).puts,
    ...planEdit(vault, 'hidden', builtIns(true), builtIns(false)).puts
  ];
}

function planRoutes(
  { saved, dropped }: CollectionEdit<Run>,
  routes: Change['routes']
): Put[] {
  const staying = new Set(saved.map(({ id }) => id));
  return [
    ...dropped
      .filter(run => run.measured && !staying.has(run.id))
      .map(run => put('route', routePart(run), undefined)),
    ...saved
      .filter(run => routes?.has(run.id))
      .map(run => put('route', routePart(run), routes?.get(run.id)))
  ];
}

export function planChange(
  { vault, derived, live }: Repositories,
  change: Change
): Put[] {
  const {
    save = {},
    remove = {},
    settings,
    closeDraft,
    closeRecording
  } = change;
  const workouts = planEdit(vault, 'workouts', save.workouts, remove.workouts);
  const runs = planEdit(vault, 'runs', save.runs, remove.runs);
  return [
    planExercises(vault, save.exercises, remove.exercises),
    PLAIN.flatMap(type => planEdit(vault, type, save[type], remove[type]).puts),
    workouts.puts,
    runs.puts,
    planRoutes(runs, change.routes),
    derived.plan(workouts, runs),
    settings ? put('settings', '', settings) : [],
    closeDraft ? put('draft', closeDraft, undefined) : [],
    closeRecording ? live.planCloseRecording(closeRecording) : []
  ].flat();
}
