import { act, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithServices } from '../../../dev/testing/renderWithServices';
import { updateSyncStatus } from '../../store/syncSlice';
import type { SyncStatus } from '../../sync/syncStatus';
import { SyncStatusBanner } from './SyncStatusBanner';
import { SyncStatusIndicator } from './SyncStatusIndicator';

async function renderWithStatus(
  element: ReactElement,
  status: Partial<SyncStatus>,
) {
  const services = await createTestServices();
  const { store } = await renderWithServices(services, element);
  await waitFor(() => expect(store.getState().sync.isLoaded).toBe(true));
  act(() => {
    store.dispatch(updateSyncStatus({ email: 'ada@example.com', ...status }));
  });
}

test.each<[string, Partial<SyncStatus>]>([
  ['Signed out', { email: null }],
  ['Up to date', {}],
  ['3 pending', { pendingCount: 3, failure: 'offline' }],
  ['2 pending', { pendingPhotoCount: 2 }],
  ['1 edit was overwritten', { conflictCount: 1 }],
  ['Offline', { failure: 'offline' }],
  ['Couldn’t sync', { pendingCount: 3, failure: 'timeout' }],
  [
    'Syncing 25%',
    {
      isSyncing: true,
      progress: { direction: 'upload', completedCount: 1, totalCount: 4 },
    },
  ],
])('the indicator shows "%s"', async (label, status) => {
  await renderWithStatus(<SyncStatusIndicator />, status);
  expect(
    screen.getByRole('button', { name: `Sync status: ${label}` }),
  ).toBeOnTheScreen();
});

test.each<[RegExp, Partial<SyncStatus>]>([
  [
    /^3 changes are saved here and will sync later\.$/,
    { pendingCount: 3, failure: 'offline' },
  ],
  [/^Couldn’t reach the server\./, { failure: 'unreachable' }],
  [/^The server refused 1 change\./, { pendingCount: 1, rejectedCount: 1 }],
  [/^2 edits were overwritten$/, { conflictCount: 2 }],
  [/^Sign in again to sync\./, { email: null, isSessionExpired: true }],
])('the banner shows %s', async (text, status) => {
  await renderWithStatus(<SyncStatusBanner />, status);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each<Partial<SyncStatus>>([{}, { email: null }, { pendingCount: 1 }])(
  'the banner shows nothing for %j',
  async status => {
    await renderWithStatus(<SyncStatusBanner />, status);
    expect(screen.queryByText(/./)).toBeNull();
  },
);
