import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  BLANK_SET,
  isBlank,
  toDraftExercise,
  withSets
} from '@/domain/lifting/draft';
import type {
  DraftExercise,
  SetField,
  WorkoutDraft
} from '@/domain/lifting/draft.types';
import { recordSets } from '@/domain/lifting/live-bests';
import { doneSetsOf } from '@/domain/lifting/session';
import {
  filledIn,
  placeholdersOf,
  problemOf,
  withTyped
} from '@/domain/lifting/set-fields';
import { insertAt, moveItem, updateById } from '@/lib/collections';
import type { App } from './app.types';
import { occurrenceOf, precedentOf } from './lifting.queries';
import { dismissToast, showProblem, showToast } from './toast.actions';

type DraftStore = StoreApi<{ draft: WorkoutDraft | null }>;

/** The edits of one workout, whether live, past or backdated. */
export class WorkoutEditor {
  /** For a past workout, which is held in memory until it is saved. */
  static inMemory(app: App, draft: WorkoutDraft): WorkoutEditor {
    return new WorkoutEditor(
      app,
      createStore<{ draft: WorkoutDraft | null }>(() => ({ draft }))
    );
  }

  private readonly undoToasts: string[] = [];
  private readonly removed = new Map<
    string,
    [index: number, entry: DraftExercise]
  >();

  constructor(
    private readonly app: App,
    readonly store: DraftStore,
    private readonly afterChange?: () => void
  ) {}

  setNotes(notes: string): void {
    this.update(draft => ({ ...draft, notes }));
  }

  /** It gets as many rows as last time, or one. */
  addExercise(exerciseId: string): void {
    this.update(draft => {
      const occurrence = draft.exercises.filter(
        entry => entry.exerciseId === exerciseId
      ).length;
      const { previous } = precedentOf(
        this.app.log,
        draft,
        exerciseId,
        occurrence
      );
      const sets = Array.from(
        { length: previous.length || 1 },
        () => BLANK_SET
      );
      const entry = toDraftExercise(
        { exerciseId, sets },
        this.app.services.newId
      );
      return { ...draft, exercises: [...draft.exercises, entry] };
    });
  }

  moveExercise(from: number, to: number): void {
    this.update(draft => ({
      ...draft,
      exercises: moveItem(draft.exercises, from, to)
    }));
  }

  removeExercise(entryId: string): void {
    const exercises = this.store.getState().draft?.exercises ?? [];
    const index = exercises.findIndex(({ id }) => id === entryId);
    if (index < 0) return;
    const entry = exercises[index];
    this.update(draft => ({
      ...draft,
      exercises: exercises.filter(other => other !== entry)
    }));
    this.removed.set(entryId, [index, entry]);
    if (entry.sets.every(isBlank)) return;
    this.offerUndo('Exercise removed', draft =>
      this.withEntryBack(draft, entryId)
    );
  }

  addSet(entryId: string): void {
    const set = { id: this.app.services.newId(), ...BLANK_SET };
    this.update(draft => withSets(draft, entryId, sets => [...sets, set]));
  }

  removeSet(entryId: string, setId: string): void {
    const sets =
      this.store.getState().draft?.exercises.find(({ id }) => id === entryId)
        ?.sets ?? [];
    const index = sets.findIndex(({ id }) => id === setId);
    if (index < 0) return;
    const set = sets[index];
    this.update(draft =>
      withSets(draft, entryId, () => sets.filter(other => other !== set))
    );
    if (isBlank(set)) return;
    this.offerUndo('Set deleted', draft =>
      withSets(this.withEntryBack(draft, entryId), entryId, now =>
        insertAt(now, index, set)
      )
    );
  }

  type(entryId: string, setId: string, field: SetField, text: string): void {
    const unit = this.app.log.settings().weightUnit;
    this.update(draft =>
      withSets(draft, entryId, sets =>
        updateById(sets, setId, set => withTyped(set, field, text, unit))
      )
    );
  }

  /** Ticks or unticks a row. Returns the field that keeps it from ticking. */
  toggleSet(entryId: string, setId: string): SetField | null {
    const { draft } = this.store.getState();
    const index = draft?.exercises.findIndex(({ id }) => id === entryId) ?? -1;
    const row =
      draft?.exercises[index]?.sets.findIndex(({ id }) => id === setId) ?? -1;
    if (!draft || row < 0) return null;
    const { exerciseId, sets } = draft.exercises[index];
    if (sets[row].done) {
      this.update(() =>
        withSets(draft, entryId, () =>
          updateById(sets, setId, set => ({ ...set, done: false }))
        )
      );
      return null;
    }

    const { log, services } = this.app;
    const { kind } = log.exercises.get(exerciseId);
    const { previous, bests } = precedentOf(
      log,
      draft,
      exerciseId,
      occurrenceOf(draft, index)
    );
    const ticked = {
      ...sets[row],
      ...filledIn(sets[row], placeholdersOf(sets, previous)[row]),
      done: true
    };
    const problem = problemOf(ticked, kind, log.settings().weightUnit);
    if (problem) return problem.field;

    const next = withSets(draft, entryId, () =>
      updateById(sets, setId, () => ticked)
    );
    this.update(() => ({ ...next, lastTickAt: services.clock.now() }));
    const isBest = recordSets(
      doneSetsOf(next.exercises, exerciseId),
      kind,
      bests
    ).has(ticked);
    services.haptics[isBest ? 'success' : 'light']();
    return null;
  }

  /** Tells the user about the first row that cannot be saved, if there is one. */
  check(): boolean {
    const { log } = this.app;
    for (const { exerciseId, sets } of this.store.getState().draft?.exercises ??
      []) {
      const { name, kind } = log.exercises.get(exerciseId);
      const row = sets.findIndex(set =>
        problemOf(set, kind, log.settings().weightUnit)
      );
      if (row >= 0)
        return showProblem(this.app, `Correct set ${row + 1} of ${name} first`);
    }
    return true;
  }

  /** Takes back its offers to undo, which mean nothing once it is closed. */
  close(): void {
    for (const id of this.undoToasts.splice(0)) dismissToast(this.app, id);
  }

  update(change: (draft: WorkoutDraft) => WorkoutDraft): void {
    const { draft } = this.store.getState();
    if (!draft) return;
    this.store.setState({ draft: change(draft) });
    this.afterChange?.();
  }

  private withEntryBack(draft: WorkoutDraft, entryId: string): WorkoutDraft {
    const removed = this.removed.get(entryId);
    this.removed.delete(entryId);
    return removed
      ? { ...draft, exercises: insertAt(draft.exercises, ...removed) }
      : draft;
  }

  private offerUndo(
    message: string,
    restore: (draft: WorkoutDraft) => WorkoutDraft
  ): void {
    const id = this.app.services.newId();
    this.undoToasts.push(id);
    const run = (): boolean => {
      this.update(restore);
      return true;
    };
    showToast(this.app, { id, message, action: { label: 'Undo', run } });
  }
}
