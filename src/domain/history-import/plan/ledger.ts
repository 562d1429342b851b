import { toStored } from '@/domain/units/units';
import { addTo } from '@/lib/collections';
import { sumOf } from '@/lib/numbers';
import type { Fingerprint } from './fingerprint';

const DAY_MIN = 24 * 60;
/** Spans nearly any two time zones, and stops short of tomorrow's repeat. */
const MAX_SHIFT_MIN = 21 * 60;
const ZONE_STEP_MIN = 15;
/** This many equal sets identify a workout whose names were translated. */
const TELLING_SETS = 6;
/** The other app may have been switched to other units between two exports. */
const CONVERSIONS = [toStored(1, 'lb'), toStored(1, 'km') / toStored(1, 'mi')];

export interface Entry<T> {
  print: Fingerprint;
  record: T;
}

/** The records that came from other apps, found by their fingerprints. */
interface Ledger<T> {
  add(entry: Entry<T>): void;
  /** Pairs one file's records with entries, using each entry at most once. */
  match(prints: Fingerprint[]): (Entry<T> | undefined)[];
}

function sameAmount(a: number, b: number): boolean {
  const ratio = Math.min(a, b) / Math.max(a, b);
  return (
    Math.abs(a - b) < 0.01 ||
    CONVERSIONS.some(factor => Math.abs(ratio / factor - 1) < 0.005)
  );
}

function sameContent(a: Fingerprint, b: Fingerprint): boolean {
  return (
    a.shape === b.shape &&
    sameAmount(a.amount, b.amount) &&
    (sumOf([...a.sets.values()], sets => sets.length) >= TELLING_SETS ||
      [...a.sets.keys()].every(name => b.sets.has(name)))
  );
}

function inAnotherZone(a: Fingerprint, b: Fingerprint): boolean {
  const shift = Math.abs(a.minute - b.minute);
  return (
    a.app === b.app &&
    shift <= MAX_SHIFT_MIN &&
    shift % ZONE_STEP_MIN === 0 &&
    sameContent(a, b)
  );
}

/** With the same start: edited since, or moved from one app to the next. */
function related(a: Fingerprint, b: Fingerprint): boolean {
  return (
    a.app === b.app ||
    [...a.sets].some(([name, sets]) => sets.join() === b.sets.get(name)?.join())
  );
}

export function createLedger<T>(): Ledger<T> {
  const index = new Map<string, Entry<T>[]>();
  const startKey = (print: Fingerprint): string => `${print.minute}`;
  const shapeKey = (print: Fingerprint, days: number): string =>
    `${print.shape} ${Math.floor(print.minute / DAY_MIN) + days}`;
  const sameStart = (print: Fingerprint): Entry<T>[] =>
    index.get(startKey(print)) ?? [];
  const nearby = (print: Fingerprint): Entry<T>[] =>
    [-1, 0, 1].flatMap(days => index.get(shapeKey(print, days)) ?? []);

  return {
    add(entry) {
      addTo(index, startKey(entry.print), entry);
      addTo(index, shapeKey(entry.print, 0), entry);
    },
    match(prints) {
      const taken = new Set<Entry<T> | undefined>();
      const found: (Entry<T> | undefined)[] = [];
      // The surest evidence goes first, so that a twin cannot take its entry.
      for (const [candidates, fits] of [
        [sameStart, sameContent],
        [nearby, inAnotherZone],
        [sameStart, related]
      ] as const) {
        prints.forEach((print, i) => {
          found[i] ??= candidates(print).find(
            entry => !taken.has(entry) && fits(entry.print, print)
          );
          taken.add(found[i]);
        });
      }
      return found;
    }
  };
}
