import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import type { RecordChange, RecordType, RecordWrite } from '../domain/record';
import type { Unsubscribe } from '../platform/Network';
import type { Clock } from '../platform/PlatformAdapters';
import type { Database } from './Database';
import { getRecords } from './recordQueries';
import { RecordTransaction } from './RecordTransaction';
import { updateSearchIndex } from './searchIndex';

const UNDO_BATCH_SIZE = 1000;

export interface Commit {
  changes: RecordChange[];
  changedTypes: Set<RecordType>;
  /** False when the transaction only stored versions from the server. */
  hasLocalWrites: boolean;
}

/** Returns one change per record of `changes`, which are all of one type, from its first state to its last. */
function collapseChanges(changes: RecordChange[]): RecordChange[] {
  const changesById = new Map<string, RecordChange>();
  for (const change of changes) {
    const firstChange = changesById.get(change.id);
    changesById.set(
      change.id,
      firstChange ? { ...firstChange, payload: change.payload } : change,
    );
  }
  return [...changesById.values()];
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
        await updateSearchIndex(sql, transaction.changes);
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
  undo(changes: RecordChange[]): Promise<RecordChange[]> {
    return this.runTransaction(async transaction => {
      for (const typeChanges of Object.values(
        groupBy(changes, change => change.type),
      )) {
        for (const batch of chunk(
          collapseChanges(typeChanges),
          UNDO_BATCH_SIZE,
        )) {
          const records = await getRecords(
            transaction,
            batch[0].type,
            batch.map(change => change.id),
          );
          const payloads = new Map(
            records.map(record => [record.id, record.payload]),
          );
          await transaction.write(
            batch
              .filter(change =>
                isEqual(payloads.get(change.id) ?? null, change.payload),
              )
              .map(
                ({ type, id, previousPayload }) =>
                  ({ type, id, payload: previousPayload } as RecordWrite),
              ),
          );
        }
      }
    });
  }

  /** Calls `listener` after each commit that changed a record. */
  subscribe(listener: (commit: Commit) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
