import type { RecordChange, RecordType, RecordWrite } from '../domain/record';
import type { Unsubscribe } from '../platform/Network';
import type { Clock } from '../platform/PlatformAdapters';
import type { Database } from './Database';
import { RecordTransaction } from './RecordTransaction';
import { undoChanges, UndoOptions } from './undoChanges';

export interface Commit {
  changes: RecordChange[];
  changedTypes: Set<RecordType>;
  /** False when the transaction only stored versions from the server. */
  hasLocalWrites: boolean;
}

/** The only writer of record content. It sets the envelope, the payload and the search rows in one transaction. */
export class RecordWriter {
  private readonly listeners = new Set<(commit: Commit) => void>();

  constructor(
    private readonly database: Database,
    private readonly deviceId: string,
    private readonly clock: Clock,
  ) {}

  /**
   * Commits the writes of `callback`, or none when it rejects, and returns the changes for `undo`.
   * Inside `callback`, read through the transaction and never through the database.
   */
  async runTransaction(
    callback: (transaction: RecordTransaction) => Promise<void>,
  ): Promise<RecordChange[]> {
    const { changes, hasLocalWrites } = await this.database.runTransaction(
      async sql => {
        const transaction = new RecordTransaction(
          sql,
          this.deviceId,
          this.clock,
        );
        await callback(transaction);
        await transaction.updateSearchIndex();
        return transaction;
      },
    );
    if (changes.length > 0) {
      const changedTypes = new Set(changes.map(change => change.type));
      this.listeners.forEach(listener =>
        listener({ changes, changedTypes, hasLocalWrites }),
      );
    }
    return changes;
  }

  write(writes: RecordWrite[]): Promise<RecordChange[]> {
    return this.runTransaction(transaction => transaction.write(writes));
  }

  /** Writes the previous payloads of `changes` as new versions. A record that has changed since is left alone. */
  undo(
    changes: RecordChange[],
    options: UndoOptions = {},
  ): Promise<RecordChange[]> {
    return this.runTransaction(transaction =>
      undoChanges(transaction, changes, options),
    );
  }

  /** Calls `listener` after each commit that changed a record. */
  subscribe(listener: (commit: Commit) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
