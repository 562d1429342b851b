import type { Notice } from '@/domain/notices';
import type { Generation } from './generation';
import { BOOKKEEPING_KEYS, JOURNAL_KEY } from './instance';
import { Journal, type Write } from './journal';
import {
  areaOf,
  isDerived,
  isWellFormed,
  keyOf,
  put,
  typeOf,
  type KeyType,
  type Put,
  type Stored
} from './keys';
import { isValid, salvage } from './validation';

export interface VaultOptions {
  newId: () => string;
  /** Called when a read found damage and changed what the log holds. */
  onRepair: () => void;
}

const toWrite = ({ key, value, text }: Put): Write => [
  key,
  value === undefined ? null : (text ?? JSON.stringify(value))
];

/**
 * Typed, validated and cached access to one generation. What fails validation
 * is set aside before anything can overwrite it.
 */
export class Vault {
  private readonly journal: Journal;
  private readonly values = new Map<string, unknown>();
  private readonly partsByType = new Map<KeyType, string[]>();

  constructor(
    readonly generation: Generation,
    private readonly options: VaultOptions
  ) {
    this.journal = new Journal(generation);
    const { unreadable } = this.journal;
    if (unreadable === undefined) this.journal.resume();
    else this.repair('set-aside', [this.aside(JOURNAL_KEY, unreadable)]);
    this.reportFaults();
    for (const key of this.journal.keys('records')) {
      if (isWellFormed(key) || BOOKKEEPING_KEYS.includes(key)) continue;
      this.repair('set-aside', [
        this.aside(key, this.journal.get(key) ?? ''),
        { key, value: undefined }
      ]);
    }
  }

  read<Type extends KeyType>(type: Type, part = ''): Stored[Type] | undefined {
    const key = keyOf(type, part);
    const value = this.values.has(key)
      ? this.values.get(key)
      : this.load(type, key);
    return value as Stored[Type] | undefined;
  }

  /** The parts that a type has keys for, in ascending order. */
  parts(type: KeyType): string[] {
    let parts = this.partsByType.get(type);
    if (!parts) {
      const prefix = `${type}:`;
      parts = this.journal
        .keys(areaOf(type))
        .filter(key => key === type || key.startsWith(prefix))
        .map(key => key.slice(prefix.length))
        .sort();
      this.partsByType.set(type, parts);
    }
    return parts;
  }

  /** The parts of a type that have been read or written since launch. */
  loadedParts(type: KeyType): string[] {
    return this.parts(type).filter(part => this.values.has(keyOf(type, part)));
  }

  /** Either saves every value, or throws and saves none. */
  commit(puts: Put[]): void {
    for (const { key, value } of puts) {
      // What is live is checked when it becomes a record, not on every tick.
      if (value === undefined || areaOf(key) === 'live' || isDerived(key))
        continue;
      if (!isValid(typeOf(key), value)) throw new Error(`Not valid: ${key}`);
    }
    this.journal.commit(puts.map(toWrite));
    this.remember(puts);
    this.reportFaults();
  }

  /** Takes effect at once, and is saved as soon as storage allows: true if now. */
  commitEventually(puts: Put[]): boolean {
    this.remember(puts);
    return this.journal.commitEventually(puts.map(toWrite));
  }

  /** Records damage for the user, and has derived data rebuilt. */
  repair(notice: Notice, puts: Put[] = []): boolean {
    this.remember(puts);
    const notices = new Set([...(this.read('notices') ?? []), notice]);
    this.options.onRepair();
    return this.commitEventually([
      ...puts,
      put('notices', '', [...notices]),
      put('stale', '', true)
    ]);
  }

  private load(type: KeyType, key: string): unknown {
    const text = this.journal.get(key);
    const { value, unreadable } =
      text === undefined
        ? { value: undefined, unreadable: [] }
        : salvage(type, text);
    if (type !== 'route') this.values.set(key, value);
    if (unreadable.length > 0) {
      const replaceable =
        isDerived(key) || type === 'stale' || type === 'notices';
      const asides = replaceable
        ? []
        : unreadable.map(raw => this.aside(key, raw));
      this.repair(replaceable ? 'repaired' : 'set-aside', [
        ...asides,
        { key, value }
      ]);
    }
    this.reportFaults();
    return type === 'route' ? value : this.values.get(key);
  }

  private aside(key: string, text: string): Put {
    const id = this.options.newId();
    return put('setAside', id, [{ id, key, text }]);
  }

  private reportFaults(): void {
    const { faults } = this.generation;
    if (faults.length === 0) return;
    for (const { area, notice } of faults.splice(0)) {
      // Until the notice is stored, the next launch must find the fault again.
      if (this.repair(notice)) this.generation.checkpoint(area);
    }
  }

  private remember(puts: Put[]): void {
    for (const { key, value } of puts) {
      const type = typeOf(key);
      // Routes are large and rarely read twice.
      if (type !== 'route') this.values.set(key, value);
      const listed = this.partsByType
        .get(type)
        ?.includes(key.slice(type.length + 1));
      if (listed !== (value !== undefined)) this.partsByType.delete(type);
    }
  }
}
