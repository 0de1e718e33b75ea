import type { SqlExecutor } from '../../database/Database';
import {
  getStoredValue,
  SERVER_CLOCK_OFFSET_KEY,
  setStoredValue,
} from '../../database/keyValues';

/** The account that this device's records were last synced with. It outlives a sign-out. */
export interface SyncAccount {
  accountId: string;
  email: string;
  serverUrl: string;
  isSignedIn: boolean;
  /** True from the loss of a session until the user signs in or out. */
  isExpired: boolean;
}

export interface SyncPosition {
  /** The `since` of the next pull. */
  cursor: string | null;
  /** The newest tag in any response, by which the server detects that it was restored. */
  latestTag: string | null;
}

interface SyncValues {
  syncAccount: SyncAccount;
  syncPosition: SyncPosition;
  /** The address that the user entered. */
  serverUrl: string;
  [SERVER_CLOCK_OFFSET_KEY]: number;
  lastSyncedAt: number;
  /** By the server's clock, no deleted contact or list expires before this time. */
  nextExpiryAt: number;
  /** True while a live record may belong to a tombstone. */
  hasOrphans: boolean;
  lastPhotoCleanupAt: number;
}

export function getSyncValue<Key extends keyof SyncValues>(
  sql: SqlExecutor,
  key: Key,
): Promise<SyncValues[Key] | null> {
  return getStoredValue(sql, key);
}

export function setSyncValue<Key extends keyof SyncValues>(
  sql: SqlExecutor,
  key: Key,
  value: SyncValues[Key] | null,
): Promise<void> {
  return setStoredValue(sql, key, value);
}

export async function getSyncPosition(sql: SqlExecutor): Promise<SyncPosition> {
  return (
    (await getSyncValue(sql, 'syncPosition')) ?? {
      cursor: null,
      latestTag: null,
    }
  );
}

/** Forgets every tag and makes every record pending, with its envelope unchanged. */
export async function resetSyncPosition(sql: SqlExecutor): Promise<void> {
  await sql.query(
    `UPDATE records SET pending = 1, change_tag = NULL, stored_at = NULL, sync_error = NULL
     WHERE pending = 0 OR change_tag IS NOT NULL OR sync_error IS NOT NULL`,
  );
  await setSyncValue(sql, 'syncPosition', null);
}

export async function hasLiveRecords(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql.query(
    'SELECT 1 FROM records WHERE payload IS NOT NULL LIMIT 1',
  );
  return rows.length > 0;
}

export async function countConflicts(sql: SqlExecutor): Promise<number> {
  const [{ conflictCount }] = await sql.query<{ conflictCount: number }>(
    "SELECT count(*) AS conflictCount FROM records WHERE type = 'conflict' AND live = 1",
  );
  return conflictCount;
}
