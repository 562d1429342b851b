import { isoMonth, type Day } from '@/domain/time/day';
import { dayOf, type RecordRef } from '@/domain/time/stamp';
import { forEachPaced, stageOf, type Pacer } from '@/lib/pacer';
import { monthOf, readAll, readPart, type RecordOf } from './collections';
import type { Vault } from './vault';

/** Reads workouts or runs, a month at a time. Lists are oldest first. */
export class HistoryRepository<Type extends 'workouts' | 'runs'> {
  constructor(
    private readonly vault: Vault,
    private readonly type: Type
  ) {}

  /** The months that have records, such as 2026-05. Reads none of them. */
  months(): readonly string[] {
    return this.vault.parts(this.type);
  }

  inMonth(month: string): readonly RecordOf<Type>[] {
    return readPart(this.vault, this.type, month);
  }

  /** Both days included. */
  between(from: Day, to: Day): RecordOf<Type>[] {
    const [first, last] = [isoMonth(from), isoMonth(to)];
    return this.months()
      .filter(month => month >= first && month <= last)
      .flatMap(month => this.inMonth(month))
      .filter(record => dayOf(record) >= from && dayOf(record) <= to);
  }

  /** Reads the whole history. */
  all(): RecordOf<Type>[] {
    return readAll(this.vault, this.type);
  }

  /** Reads the whole history a month at a time, so that the screen can draw. */
  async preload(pace: Pacer): Promise<void> {
    await forEachPaced(this.months(), 1, stageOf(pace, 0, 0), month =>
      this.inMonth(month)
    );
  }

  /** Also finds a record whose date has changed since the ref was taken. */
  find(ref: RecordRef): RecordOf<Type> | undefined {
    const search = (month: string): RecordOf<Type> | undefined =>
      this.inMonth(month).find(({ id }) => id === ref.id);
    return (
      search(monthOf(ref)) ??
      this.vault.loadedParts(this.type).map(search).find(Boolean)
    );
  }
}
