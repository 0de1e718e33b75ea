import { REQUEST_TIMEOUT_MS } from '../../../src/api/ApiClient';
import { ApiError } from '../../../src/api/ApiError';
import { queryJsonElements, SqlExecutor } from '../../../src/database/Database';
import { getAllRecords } from '../../../src/database/recordQueries';
import type { StoredRecord } from '../../../src/domain/record';
import { countPendingRecords } from '../../../src/repositories/sync/PendingRepository';
import { PhotoUploader } from '../../../src/sync/PhotoUploader';
import { RecordSync, SyncApi } from '../../../src/sync/RecordSync';
import { saveSession } from '../../../src/sync/sessionStorage';
import type { SyncProgress } from '../../../src/sync/syncStatus';
import type { TestAdapters } from '../createTestAdapters';
import { createTestServices, TestServices } from '../createTestServices';
import type { TestAccount } from './TestAccount';

/** Returns every row of `records`, tombstones included, in no defined order. */
export function getStoredRecords(sql: SqlExecutor): Promise<StoredRecord[]> {
  return queryJsonElements(
    sql,
    `json_object('type', type, 'id', id, 'updatedAt', updated_at, 'deviceId', device_id, 'versions', json(versions),
       'payload', json(payload), 'purged', json(iif(purged, 'true', 'false')), 'changeTag', change_tag,
       'storedAt', stored_at, 'pending', json(iif(pending, 'true', 'false')))`,
    'records',
    [],
  );
}

export function createConnectionError(): ApiError {
  return new ApiError('unreachable', 'the test dropped the connection');
}

/** A signed-in device without timers: it syncs only when a test calls `sync`. */
export class TestDevice {
  readonly progressReports: SyncProgress[] = [];
  readonly photoUploader: PhotoUploader;
  private readonly recordSync: RecordSync;
  private overrides: Partial<SyncApi> = {};

  constructor(readonly services: TestServices, readonly account: TestAccount) {
    const api: SyncApi = {
      pushChanges: request =>
        this.overrides.pushChanges?.(request) ??
        account.api.pushChanges(request),
      pullChanges: query =>
        this.overrides.pullChanges?.(query) ?? account.api.pullChanges(query),
    };
    const photoUploader = new PhotoUploader(
      services.photos,
      api,
      REQUEST_TIMEOUT_MS,
    );
    const onProgress = (progress: SyncProgress) =>
      this.progressReports.push(progress);
    services.records.subscribe(commit => photoUploader.trackCommit(commit));
    this.photoUploader = photoUploader;
    this.recordSync = new RecordSync(
      { services, api, photoUploader, onProgress },
      REQUEST_TIMEOUT_MS,
    );
  }

  /** Pass the `adapters` of another device to restart that device. */
  static async open(account: TestAccount, adapters?: Partial<TestAdapters>) {
    const services = await createTestServices(adapters);
    await saveSession(services, account.session);
    return new TestDevice(services, account);
  }

  /** Runs one sync, in which `overrides` stand between the device and the server. */
  async sync(overrides: Partial<SyncApi> = {}): Promise<boolean> {
    this.overrides = overrides;
    try {
      return await this.recordSync.syncRecords();
    } finally {
      this.overrides = {};
    }
  }

  async getRecord(type: string, id: string) {
    const records = await getStoredRecords(this.services.database);
    return records.find(record => record.type === type && record.id === id);
  }

  getConflicts() {
    return getAllRecords(this.services.database, 'conflict');
  }

  countPendingRecords(): Promise<number> {
    return countPendingRecords(this.services.database);
  }
}

/** Syncs each device in turn. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await device.sync();
  }
}
