import { BUILT_IN_EXERCISES } from '@/domain/exercises/built-in-exercises';
import type { Exercise } from '@/domain/exercises/exercise.types';
import type { Vault } from './vault';

/** Stands for a custom exercise that was set aside, so that its sets open. */
const UNKNOWN: Omit<Exercise, 'id'> = {
  name: 'Unknown exercise',
  category: 'conditioning',
  primaryMuscles: [],
  secondaryMuscles: [],
  kind: 'weightReps',
  builtIn: false,
  hidden: false,
  deleted: true,
  createdAt: 0
};

/** The built-in exercises with the user's hidden flags, and the custom ones. */
export class ExerciseRepository {
  private index?: {
    custom: unknown;
    hidden: unknown;
    byId: Map<string, Exercise>;
  };

  constructor(private readonly vault: Vault) {}

  /** Hidden and deleted ones included. */
  all(): Exercise[] {
    return [...this.byId().values()];
  }

  get(id: string): Exercise {
    return this.byId().get(id) ?? { id, ...UNKNOWN };
  }

  private byId(): Map<string, Exercise> {
    const custom = this.vault.read('exercises');
    const hidden = this.vault.read('hidden');
    const { index } = this;
    if (index && index.custom === custom && index.hidden === hidden)
      return index.byId;
    const byId = new Map<string, Exercise>();
    for (const exercise of [...BUILT_IN_EXERCISES, ...(custom ?? [])]) {
      byId.set(exercise.id, exercise);
    }
    for (const { id } of hidden ?? []) {
      const exercise = byId.get(id);
      if (exercise) byId.set(id, { ...exercise, hidden: true });
    }
    this.index = { custom, hidden, byId };
    return byId;
  }
}
