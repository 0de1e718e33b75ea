import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import {
  isReadablePayload,
  isRecordType,
  Payload,
  RecordChange,
  RecordType,
  RecordWrite,
  StoredRecord,
} from '../domain/record';
import type { Clock } from '../platform/PlatformAdapters';
import type { SqlValue } from '../platform/SqlDriver';
import type { SqlExecutor } from './Database';
import {
  getStoredValue,
  incrementWriteCounter,
  SERVER_CLOCK_OFFSET_KEY,
} from './keyValues';
import { getRecords } from './recordQueries';
import {
  insertLocalVersions,
  LocalVersion,
  replaceStoredRecords,
  upsertLocalVersions,
} from './recordStatements';
import { indexNewRecords, updateSearchIndex } from './searchIndex';

/** Bounds the time between two statements, during which the JavaScript thread is busy. */
const BATCH_SIZE = 1000;

export interface WriteOptions {
  /** Dates each record 1 ms after its previous version instead of now, so any real edit is newer. */
  isBackdated?: boolean;
  /** Sets the envelope's `purged` flag. */
  isPurge?: boolean;
}

/** Keys of `previousPayload` that `write` does not know are kept, because a later app version may have added them. */
function applyWrite(
  previousPayload: Payload | null,
  write: RecordWrite,
): Payload | null {
  if ('patch' in write) {
    return previousPayload && { ...previousPayload, ...write.patch };
  }
  return previousPayload && write.payload
    ? { ...previousPayload, ...write.payload }
    : write.payload;
}

/** An open transaction. Its reads see its own records; the search rows follow when it commits. */
export class RecordTransaction implements SqlExecutor {
  /** Every change of content so far, in order. */
  readonly changes: RecordChange[] = [];
  hasLocalWrites = false;
  /** The number of leading `changes` that the search rows reflect. */
  private indexedChangeCount = 0;

  constructor(
    private readonly sql: SqlExecutor,
    private readonly deviceId: string,
    private readonly clock: Clock,
  ) {}

  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.sql.query(sql, parameters);
  }

  /** Writes the records whose content `writes` changes, as new pending versions. */
  async write(
    writes: RecordWrite[],
    options: WriteOptions = {},
  ): Promise<void> {
    for (const [type, typeWrites] of Object.entries(
      groupBy(writes, write => write.type),
    )) {
      for (const batch of chunk(typeWrites, BATCH_SIZE)) {
        await this.writeBatch(type as RecordType, batch, options);
      }
    }
  }

  /**
   * Creates records like `write`, but reads nothing, which makes a bulk load faster. Each id must be
   * unused, and `writes` must hold every method of each contact in it.
   */
  async insert(writes: RecordWrite[]): Promise<void> {
    await this.updateSearchIndex();
    const version = await this.createVersion({});
    const changes: RecordChange[] = [];
    for (const write of writes) {
      const payload = applyWrite(null, write);
      if (payload !== null) {
        const { type, id } = write;
        changes.push({ type, id, previousPayload: null, payload });
      }
    }
    for (const typeChanges of Object.values(
      groupBy(changes, change => change.type),
    )) {
      for (const batch of chunk(typeChanges, BATCH_SIZE)) {
        await insertLocalVersions(this.sql, batch[0].type, batch, version);
        this.changes.push(...batch);
        this.hasLocalWrites = true;
      }
    }
    await indexNewRecords(this.sql, changes, version.minUpdatedAt);
    this.indexedChangeCount = this.changes.length;
  }

  /** Brings the search rows up to date with `changes`. */
  async updateSearchIndex(): Promise<void> {
    const changes = this.changes.slice(this.indexedChangeCount);
    this.indexedChangeCount = this.changes.length;
    await updateSearchIndex(this.sql, changes);
  }

  /** Stores versions that came from the server, with their envelopes unchanged. */
  async storeRecords(records: StoredRecord[]): Promise<void> {
    for (const [type, typeRecords] of Object.entries(
      groupBy(records, record => record.type),
    )) {
      for (const batch of chunk(typeRecords, BATCH_SIZE)) {
        await this.storeBatch(type, batch);
      }
    }
  }

  private async getPayloads(
    type: RecordType,
    keys: { id: string }[],
  ): Promise<Map<string, Payload | null>> {
    const records = await getRecords(
      this.sql,
      type,
      keys.map(key => key.id),
    );
    return new Map(records.map(record => [record.id, record.payload]));
  }

  private async createVersion(options: WriteOptions): Promise<LocalVersion> {
    const clockOffset = await getStoredValue<number>(
      this.sql,
      SERVER_CLOCK_OFFSET_KEY,
    );
    return {
      deviceId: this.deviceId,
      writeCounter: await incrementWriteCounter(this.sql),
      minUpdatedAt: options.isBackdated
        ? 0
        : Math.round(this.clock.now() + (clockOffset ?? 0)),
      purged: options.isPurge ?? false,
    };
  }

  private async writeBatch(
    type: RecordType,
    writes: RecordWrite[],
    options: WriteOptions,
  ): Promise<void> {
    const payloads = await this.getPayloads(type, writes);
    const changes: RecordChange[] = [];
    for (const write of writes) {
      const previousPayload = payloads.get(write.id) ?? null;
      const payload = applyWrite(previousPayload, write);
      if (!isEqual(previousPayload, payload)) {
        payloads.set(write.id, payload);
        changes.push({ type, id: write.id, previousPayload, payload });
      }
    }
    if (changes.length > 0) {
      await upsertLocalVersions(
        this.sql,
        type,
        changes,
        await this.createVersion(options),
      );
      this.changes.push(...changes);
      this.hasLocalWrites = true;
    }
  }

  private async storeBatch(
    type: string,
    records: StoredRecord[],
  ): Promise<void> {
    const liveRecords = new Set(
      records.filter(
        record =>
          record.payload !== null && isReadablePayload(type, record.payload),
      ),
    );
    if (isRecordType(type)) {
      const payloads = await this.getPayloads(type, records);
      for (const record of records) {
        const previousPayload = payloads.get(record.id) ?? null;
        const payload = liveRecords.has(record) ? record.payload : null;
        // Equal content is a change too: the search rows hold `updatedAt`.
        if (previousPayload !== null || payload !== null) {
          this.changes.push({ type, id: record.id, previousPayload, payload });
        }
      }
    }
    await replaceStoredRecords(this.sql, records, liveRecords);
  }
}
