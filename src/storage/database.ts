import type { StoreProvider } from '@/services/key-value-store';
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

  /** Fills a new log and switches to it. If that throws, the old one stays. */
  async replace(fill: (log: Log) => Promise<void>): Promise<void> {
    const generation = this.root.next();
    try {
      await fill(openLog(generation, { ...this.options, onChange: () => {} }));
      this.listCurrentInstances();
      this.root.switchTo(generation);
    } catch (error) {
      this.root.clear(generation);
      throw error;
    }
    this.log = openLog(generation, this.options);
  }

  /** A damaged root may have forgotten some, and they must be cleared too. */
  private listCurrentInstances(): void {
    for (const month of this.log.runs.months()) {
      this.root.current.forWriting(`routes-${month.slice(0, 4)}`);
    }
    this.root.current.forWriting('records');
    this.root.current.forWriting('live');
  }
}
