import type { DraftExercise, WorkoutDraft } from '@/domain/lifting/draft.types';
import { packFixes, unpackFixes } from '@/domain/running/fix-packing';
import type { Recording } from '@/domain/running/recording.types';
import type { Fix } from '@/domain/running/run.types';
import type { RecordRef } from '@/domain/time/stamp';
import { cachedPerObject } from '@/lib/collections';
import { put, type Put, type Stored } from './keys';
import type { Vault } from './vault';

/** Keeps a chunk under 2 KB even if every fix is a long jump. */
const FIXES_PER_CHUNK = 50;

/** A tick changes one exercise, so only that one is serialised again. */
const entryJson = cachedPerObject((entry: DraftExercise) =>
  JSON.stringify(entry)
);

/**
 * The workout and the run in progress. Their keys carry their ids, so that a
 * removal that is carried out late cannot hit the next one.
 */
export class LiveRepository {
  /** The chunk being filled, and the index of its first fix. */
  private chunk = { runId: '', number: 0, from: 0 };
  private savedFixes = 0;

  constructor(private readonly vault: Vault) {}

  readDraft(): WorkoutDraft | null {
    return this.readAll('draft').at(-1) ?? null;
  }

  saveDraft(draft: WorkoutDraft): void {
    const rest = JSON.stringify({ ...draft, exercises: undefined }).slice(1);
    const text = `{"exercises":[${draft.exercises.map(entryJson).join()}],${rest}`;
    this.vault.commit([{ ...put('draft', draft.id, draft), text }]);
  }

  /** Fixes can outlive a recording whose own key was damaged. */
  readRecording(): { id: string; recording?: Recording; fixes: Fix[] } | null {
    const recording = this.readAll('recording').at(-1);
    const id =
      recording?.id ?? this.vault.parts('fixes')[0]?.replace(/:\d+$/, '');
    if (!id) return null;
    const parts = this.chunksOf(id);
    const fixes = parts.flatMap(part =>
      unpackFixes(this.vault.read('fixes', part) ?? '')
    );
    const lastNumber = Number(parts.at(-1)?.slice(id.length + 1) ?? -1);
    this.chunk = { runId: id, number: lastNumber + 1, from: fixes.length };
    this.savedFixes = fixes.length;
    return { id, recording, fixes };
  }

  /** Writes whatever is not stored yet. `fixes` only ever grows. */
  saveRecording(recording: Recording, fixes: readonly Fix[]): void {
    const { id } = recording;
    if (this.vault.read('recording', id) !== recording) {
      this.vault.commit([put('recording', id, recording)]);
    }
    if (this.chunk.runId !== id) {
      this.chunk = { runId: id, number: 0, from: 0 };
      this.savedFixes = 0;
    }
    while (this.savedFixes < fixes.length) {
      const { number, from } = this.chunk;
      const chunk = fixes.slice(from, from + FIXES_PER_CHUNK);
      const part = `${id}:${String(number).padStart(6, '0')}`;
      this.vault.commit([put('fixes', part, packFixes(chunk))]);
      this.savedFixes = from + chunk.length;
      if (chunk.length === FIXES_PER_CHUNK) {
        this.chunk = { runId: id, number: number + 1, from: this.savedFixes };
      }
    }
  }

  /** A rollback can bring back a draft or a recording that has since been saved. */
  dropSaved(
    history: Record<
      'draft' | 'recording',
      { find: (ref: RecordRef) => unknown }
    >
  ): void {
    const saved = (type: keyof typeof history): RecordRef[] =>
      this.readAll(type).filter(ref => history[type].find(ref));
    this.vault.commitEventually([
      ...saved('draft').map(({ id }) => put('draft', id, undefined)),
      ...saved('recording').flatMap(({ id }) => this.planCloseRecording(id))
    ]);
  }

  planCloseRecording(id: string): Put[] {
    return [
      put('recording', id, undefined),
      ...this.chunksOf(id).map(part => put('fixes', part, undefined))
    ];
  }

  /** Ticks and fixes leave no checkpoint, so quieter moments call this. */
  checkpoint(): void {
    this.vault.generation.checkpoint('live');
  }

  private chunksOf(id: string): string[] {
    return this.vault.parts('fixes').filter(part => part.startsWith(`${id}:`));
  }

  private readAll<Type extends 'draft' | 'recording'>(
    type: Type
  ): Stored[Type][] {
    return this.vault
      .parts(type)
      .flatMap(id => this.vault.read(type, id) ?? []) as Stored[Type][];
  }
}
