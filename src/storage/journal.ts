import { z } from 'zod';
import { parseJson } from '@/lib/json';
import type { Generation } from './generation';
import { ifPossible, JOURNAL_KEY } from './instance';
import { areaOf, isDerived, keyOf, typeOf, type Area } from './keys';

/** A key's new text. Null removes the key. */
export type Write = [key: string, text: string | null];

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

const isNewRoute = ([key, text]: Write): boolean =>
  text !== null && typeOf(key) === 'route';

/**
 * Makes several writes all-or-nothing on a store without transactions. They
 * go into one key first, which is the moment they count as saved. Whatever is
 * still to be copied to its own key is `pending`, and reads see it there.
 */
export class Journal {
  /** The text of a journal that could not be read at launch. */
  readonly unreadable: string | undefined;
  private pending: Map<string, string | null>;

  constructor(private readonly generation: Generation) {
    const text = generation.forReading('records').get(JOURNAL_KEY);
    const writes =
      text === undefined ? [] : journalSchema.safeParse(parseJson(text)).data;
    this.pending = new Map(writes);
    this.unreadable = writes ? undefined : text;
  }

  get(key: string): string | undefined {
    if (this.pending.has(key)) return this.pending.get(key) ?? undefined;
    return this.generation.forReading(areaOf(key)).get(key);
  }

  keys(area: Area): string[] {
    const stored = this.generation.forReading(area).keys();
    if (this.pending.size === 0) return stored;
    const added = [...this.pending.keys()].filter(key => areaOf(key) === area);
    return [...new Set([...stored, ...added])].filter(
      key => this.pending.get(key) !== null
    );
  }

  /** Either saves every write, or throws and saves none. */
  commit(writes: Write[]): void {
    if (writes.length === 0) return;
    if (writes.length === 1 && this.pending.size === 0) {
      const [[key, text]] = writes;
      // A tick or a fix rewrites its own key and nothing more.
      const rewritesLive =
        areaOf(key) === 'live' && text !== null && this.get(key) !== undefined;
      if (rewritesLive) this.apply(writes[0]);
      else this.applyAll(writes);
      return;
    }
    const routes = writes.filter(isNewRoute);
    if (routes.length > 0) this.stage(routes);
    const next = new Map([...this.pending, ...writes]);
    for (const [key] of routes) next.delete(key);
    this.record(next);
    this.flush();
  }

  /** Like `commit`, but if that fails the writes go along with the next one. */
  commitEventually(writes: Write[]): boolean {
    if (ifPossible(() => this.commit(writes))) return true;
    for (const [key, text] of writes) this.pending.set(key, text);
    return false;
  }

  /** Carries on with what an earlier launch left unfinished. */
  resume(): void {
    if (this.pending.size > 0) this.flush();
  }

  /**
   * Routes are too large for the journal, so they go ahead of it, with a note
   * to remove them again unless the rest follows.
   */
  private stage(routes: Write[]): void {
    const removals = routes.map(([key]): Write => [key, null]);
    this.record(new Map([...this.pending, ...removals]));
    this.applyAll(routes);
  }

  /** Derived data is not recorded: a mark has the next launch rebuild it. */
  private record(pending: Map<string, string | null>): void {
    const writes = [...pending].filter(([key]) => !isDerived(key));
    if (writes.length < pending.size) writes.push([keyOf('stale'), 'true']);
    this.generation
      .forWriting('records')
      .set(JOURNAL_KEY, JSON.stringify(writes));
    this.pending = pending;
  }

  private flush(): void {
    ifPossible(() => {
      this.applyAll([...this.pending]);
      this.generation.remove('records', JOURNAL_KEY);
      this.pending = new Map();
    });
  }

  private applyAll(writes: Write[]): void {
    const areas = new Set(writes.map(write => this.apply(write)));
    for (const area of areas) this.generation.checkpoint(area);
  }

  private apply([key, text]: Write): Area {
    const area = areaOf(key);
    if (text === null) this.generation.remove(area, key);
    else this.generation.forWriting(area).set(key, text);
    return area;
  }
}
