import { formatCount, formatNumber, Locale } from '../../domain/locale';
import { describeSyncFailure } from '../../sync/syncFailures';
import {
  countWaitingChanges,
  getSyncState,
  SyncStatus,
} from '../../sync/syncStatus';
import type { ColorName } from '../../theme';
import type { IconName } from '../ui';

export interface SyncStatusDescription {
  icon: IconName;
  iconColor: ColorName;
  /** Two or three words. */
  label: string;
  /** One or two sentences. */
  detail: string;
  /** From 0 to 1, during a sync whose size is known. */
  fraction?: number;
}

export function describeSavedChanges(
  changeCount: number,
  locale: Locale,
): string {
  return changeCount === 0
    ? 'Your changes are saved on this device.'
    : `${formatCount(
        changeCount,
        locale,
        'change is',
        'changes are',
      )} saved here and will sync later.`;
}

function describeSyncing({ progress }: SyncStatus): SyncStatusDescription {
  const fraction = progress
    ? progress.completedCount / progress.totalCount
    : undefined;
  const verb = progress?.direction === 'upload' ? 'Uploading' : 'Downloading';
  return {
    icon: 'cloud-sync-outline',
    iconColor: 'accent',
    label:
      fraction === undefined
        ? 'Syncing…'
        : `Syncing ${Math.floor(fraction * 100)}%`,
    detail: progress
      ? `${verb} your contacts. You can keep working.`
      : 'Checking for changes.',
    fraction,
  };
}

export function describeConflicts(
  conflictCount: number,
  locale: Locale,
): SyncStatusDescription {
  return {
    icon: 'source-merge',
    iconColor: 'warning',
    label: `${formatCount(
      conflictCount,
      locale,
      'edit was',
      'edits were',
    )} overwritten`,
    detail: 'Two devices changed the same thing. Both versions are kept.',
  };
}

/** Returns the wording of `status`, which every place that shows it shares. */
export function describeSyncStatus(
  status: SyncStatus,
  locale: Locale,
): SyncStatusDescription {
  const changeCount = countWaitingChanges(status);
  const savedChanges = describeSavedChanges(changeCount, locale);
  const { failure, isSessionExpired, rejectedCount } = status;
  switch (getSyncState(status)) {
    case 'signedOut':
      return {
        icon: 'cloud-off-outline',
        iconColor: isSessionExpired ? 'warning' : 'muted',
        label: 'Signed out',
        detail: isSessionExpired
          ? 'Sign in again to sync. Your changes are saved on this device.'
          : 'Your contacts are saved on this device only.',
      };
    case 'syncing':
      return describeSyncing(status);
    case 'upToDate':
      return {
        icon: 'cloud-check-outline',
        iconColor: 'success',
        label: 'Up to date',
        detail: 'All your changes are synced.',
      };
    case 'pending':
      return {
        icon: failure ? 'cloud-off-outline' : 'cloud-upload-outline',
        iconColor: 'muted',
        label: `${formatNumber(changeCount, locale)} pending`,
        detail: failure ? `You’re offline. ${savedChanges}` : savedChanges,
      };
    case 'error':
      return failure === 'offline'
        ? {
            icon: 'cloud-off-outline',
            iconColor: 'muted',
            label: 'Offline',
            detail: `You’re offline. ${savedChanges}`,
          }
        : {
            icon: 'cloud-alert-outline',
            iconColor: 'warning',
            label: 'Couldn’t sync',
            detail: failure
              ? `${describeSyncFailure(failure)} ${savedChanges}`
              : `The server refused ${formatCount(
                  rejectedCount,
                  locale,
                  'change',
                  'changes',
                )}. Everything is still saved on this device.`,
          };
  }
}
