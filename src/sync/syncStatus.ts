import type { SyncFailure } from './syncFailures';

export interface SyncProgress {
  direction: 'upload' | 'download';
  /** Records, of which a contact has several. */
  completedCount: number;
  totalCount: number;
}

export interface SyncStatus {
  /** False until the saved session has been read. */
  isLoaded: boolean;
  /** The address of the signed-in account; null when signed out. */
  email: string | null;
  /** The address of the last account, also after a sign-out. */
  lastEmail: string | null;
  /** True when the server, and not the user, ended the session. */
  isSessionExpired: boolean;
  /** Empty while the user has yet to enter one. */
  serverUrl: string;
  isSyncing: boolean;
  /** Set during a sync of more than one batch or page. */
  progress: SyncProgress | null;
  /** Why the last sync failed; null after a success. */
  failure: SyncFailure | null;
  /** The records that wait for a push, rejected ones included. 0 when signed out. */
  pendingCount: number;
  pendingPhotoCount: number;
  rejectedCount: number;
  conflictCount: number;
  lastSyncedAt: number | null;
}

/** The part of the status that ends with a session. */
export const SIGNED_OUT_STATUS = {
  email: null,
  isSyncing: false,
  progress: null,
  failure: null,
  pendingCount: 0,
  pendingPhotoCount: 0,
  rejectedCount: 0,
};

export const INITIAL_SYNC_STATUS: SyncStatus = {
  ...SIGNED_OUT_STATUS,
  isLoaded: false,
  lastEmail: null,
  isSessionExpired: false,
  serverUrl: '',
  conflictCount: 0,
  lastSyncedAt: null,
};

export type SyncState =
  | 'signedOut'
  | 'syncing'
  | 'upToDate'
  | 'pending'
  | 'error';

/** Returns the number of records and photos that a sync can still upload. */
export function countWaitingChanges(status: SyncStatus): number {
  return status.pendingCount - status.rejectedCount + status.pendingPhotoCount;
}

/** Changes that wait for a connection are pending; any other failure, and a rejected record, is an error. */
export function getSyncState(status: SyncStatus): SyncState {
  const hasWaitingChanges = countWaitingChanges(status) > 0;
  if (status.email === null) {
    return 'signedOut';
  }
  if (status.isSyncing) {
    return 'syncing';
  }
  if (hasWaitingChanges && (status.failure ?? 'offline') === 'offline') {
    return 'pending';
  }
  return status.failure || status.rejectedCount > 0 ? 'error' : 'upToDate';
}

export interface StatusStore {
  getStatus(): SyncStatus;
  updateStatus(changes: Partial<SyncStatus>): void;
}
