import { DAY_MS } from '@/domain/time/day';
import { compareRefs, type RecordRef } from '@/domain/time/stamp';
import { addTo, groupBy } from '@/lib/collections';
import { sumOf } from '@/lib/numbers';
import { keyOf, type Put } from './keys';
import type { Vault } from './vault';

/** One year of a series, in brief. */
interface Year<Entry> {
  year: number;
  count: number;
  leaders: Entry[];
}

/** A series for each subject: sessions by exercise, or efforts by distance. */
export interface SeriesKind<Source, Entry> {
  entriesKey: 'sessions' | 'efforts';
  yearsKey: 'sessionYears' | 'effortYears';
  /** By subject, what a workout or a run adds. */
  entriesOf: (source: Source) => Map<string, Entry>;
  /** The few entries that give the same bests as all of them, in date order. */
  leadersOf: (entries: Entry[]) => Entry[];
}

export interface SourceEdit<Source> {
  saved: readonly Source[];
  dropped: readonly Source[];
}

interface SeriesEdit<Entry> {
  puts: Put[];
  /** Where each touched subject stands afterwards. */
  subjects: Map<string, Omit<Year<Entry>, 'year'>>;
}

/** Near enough to the calendar's, and never out of step with history's order. */
const yearOf = ({ startedAt }: RecordRef): number =>
  1970 + Math.floor(startedAt / (365.25 * DAY_MS));

/**
 * Stored a year to a key, beside a list of each year's leaders. An edit
 * rewrites one year and works the bests out again from the leaders alone, so
 * it costs the same in the tenth year as in the first.
 */
export class Series<Source extends RecordRef, Entry extends RecordRef> {
  constructor(
    private readonly vault: Vault,
    private readonly kind: SeriesKind<Source, Entry>,
    /** How many entries a subject should have. */
    private readonly countOf: (subject: string) => number
  ) {}

  entries(subject: string): Entry[] {
    const years = this.years(subject).map(year => this.inYear(subject, year));
    return ([] as Entry[]).concat(...years);
  }

  /** Enough entries to give the bests as they would be without one record. */
  leadersWithout(subject: string, ref: RecordRef): Entry[] {
    return this.years(subject).flatMap(year =>
      year.year === yearOf(ref)
        ? this.inYear(subject, year).filter(({ id }) => id !== ref.id)
        : year.leaders
    );
  }

  plan({ saved, dropped }: SourceEdit<Source>): SeriesEdit<Entry> {
    const { entriesKey, yearsKey, leadersOf } = this.kind;
    const [arriving, leaving] = [
      this.bySubject(saved),
      this.bySubject(dropped)
    ];
    const gone = new Set(dropped.map(({ id }) => id));
    const edit: SeriesEdit<Entry> = { puts: [], subjects: new Map() };
    const store = (key: string, list: unknown[]): number =>
      edit.puts.push({ key, value: list.length > 0 ? list : undefined });

    for (const subject of new Set([...arriving.keys(), ...leaving.keys()])) {
      const years = new Map(this.years(subject).map(each => [each.year, each]));
      const added = groupBy(arriving.get(subject) ?? [], yearOf);
      for (const year of new Set([
        ...added.keys(),
        ...(leaving.get(subject) ?? []).map(yearOf)
      ])) {
        const before = years.get(year);
        const kept = before
          ? this.inYear(subject, before).filter(({ id }) => !gone.has(id))
          : [];
        const entries = kept.concat(added.get(year) ?? []).sort(compareRefs);
        store(keyOf(entriesKey, `${subject}:${year}`), entries);
        if (entries.length === 0) years.delete(year);
        else
          years.set(year, {
            year,
            count: entries.length,
            leaders: leadersOf(entries)
          });
      }
      const after = [...years.values()].sort((a, b) => a.year - b.year);
      store(keyOf(yearsKey, subject), after);
      edit.subjects.set(subject, {
        count: sumOf(after, ({ count }) => count),
        leaders: after.flatMap(({ leaders }) => leaders)
      });
    }
    return edit;
  }

  private bySubject(sources: readonly Source[]): Map<string, Entry[]> {
    const entries = new Map<string, Entry[]>();
    const add = (entry: Entry, subject: string): void =>
      addTo(entries, subject, entry);
    for (const source of sources) this.kind.entriesOf(source).forEach(add);
    return entries;
  }

  private years(subject: string): Year<Entry>[] {
    const expected = this.countOf(subject);
    if (expected === 0) return [];
    const years = this.read<Year<Entry>>(this.kind.yearsKey, subject);
    this.expect(sumOf(years, ({ count }) => count) === expected);
    return years;
  }

  private inYear(subject: string, { year, count }: Year<Entry>): Entry[] {
    const entries = this.read<Entry>(
      this.kind.entriesKey,
      `${subject}:${year}`
    );
    this.expect(entries.length === count);
    return entries;
  }

  private read<T>(
    type: SeriesKind<Source, Entry>['entriesKey' | 'yearsKey'],
    part: string
  ): T[] {
    return (this.vault.read(type, part) ?? []) as T[];
  }

  /** A count that is off means that a key has gone missing. */
  private expect(whole: boolean): void {
    if (!whole && !this.vault.read('stale')) this.vault.repair('repaired');
  }
}
