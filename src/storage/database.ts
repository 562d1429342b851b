import type { StoreProvider } from '@/services/key-value-store';
import { ifPossible } from './instance';
import { openLog, type Log, type LogOptions } from './log';
import { Root } from './root';
import { upgradeIfOlder } from './upgrade';

/** Owns the current log, and swaps it whole for a restore or a wipe. */
export class Database {
  log: Log;
  private readonly root: Root;

  /** Throws `NewerDataError`, with nothing touched, for a later release's data. */
  constructor(
    provider: StoreProvider,
    private readonly options: LogOptions
  ) {
    this.root = new Root(provider);
    upgradeIfOlder(this.root);
    this.log = openLog(this.root.current, options);
  }

  /**
   * Fills a new log and switches to it. If that throws, the old one stays.
   * Returns whether the old one is gone already; if not, the next launch sees to it.
   */
  async replace(fill: (log: Log) => Promise<void>): Promise<boolean> {
    const retired = this.root.current;
    const generation = this.root.next();
    try {
      await fill(openLog(generation, { ...this.options, onChange: () => {} }));
      this.root.switchTo(generation);
    } catch (error) {
      ifPossible(() => generation.clear());
      throw error;
    }
    this.log = openLog(generation, this.options);
    return ifPossible(() => retired.clear());
  }
}
