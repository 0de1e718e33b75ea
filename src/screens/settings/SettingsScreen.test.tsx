import { act, screen } from '@testing-library/react-native';
import {
  MemoryServer,
  startMemoryServer,
} from '../../../dev/memoryServer/startMemoryServer';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  createConfiguration,
  signIn,
  typeText,
} from '../../../dev/testing/sync/signInScreens';
import { createTestList } from '../../../dev/testing/TestList';
import { markRecordsRejected } from '../../repositories/sync/PendingRepository';
import { updatePreferences } from '../../store/preferencesSlice';

async function renderSettings(serverUrl = '') {
  const configuration = createConfiguration(serverUrl);
  const list = await createTestList({ configuration });
  return { list, ...(await renderApp(list.services, { name: 'Settings' })) };
}

async function saveServerAddress(text: string) {
  await pressButton(/Sync server/);
  await typeText('Server address', text);
  await pressButton('Save');
}

test('the version is shown', async () => {
  await renderSettings();
  expect(await screen.findByText('1.2.3')).toBeTruthy();
});

describe('signed out', () => {
  test('the date of the last archive is shown', async () => {
    const { store } = await renderSettings();
    await screen.findByText('Never');
    const lastArchiveAt = new Date(2027, 0, 5, 12).getTime();
    act(() => {
      store.dispatch(updatePreferences({ lastArchiveAt }));
    });
    expect(screen.getByText(/Jan 5, 2027/)).toBeTruthy();
  });

  test('"Export an archive" opens Export on the archive', async () => {
    await renderSettings();
    await pressButton('Export an archive');
    expect(await screen.findByText('Export archive')).toBeTruthy();
  });

  test('a server address is saved', async () => {
    await renderSettings();
    await saveServerAddress('https://sync.example.com/');
    expect(await screen.findByText('sync.example.com')).toBeTruthy();
  });

  test('a release build refuses an HTTP address', async () => {
    await renderSettings();
    await saveServerAddress('http://sync.example.com');
    expect(await screen.findByText(/must start with https/)).toBeTruthy();
  });
});

describe('signed in', () => {
  let server: MemoryServer;
  beforeEach(async () => {
    server = await startMemoryServer();
  });
  afterEach(() => server.stop());

  async function renderSignedIn() {
    const result = await renderSettings(server.url);
    await signIn(server, 'priya@example.com');
    return result;
  }

  async function deleteAccount() {
    await pressButton('Delete account');
    await screen.findByText('Delete your account?');
    await pressButton('Delete account');
  }

  test('a failed sync shows its reason', async () => {
    await renderSignedIn();
    server.switches.refuse = 500;
    await pressButton('Sync now');
    await screen.findByRole('heading', { name: 'Couldn’t sync' });
    expect(screen.getByText(/The server has a problem/)).toBeTruthy();
  });

  test('signing out names the changes that have not synced', async () => {
    const { list } = await renderSignedIn();
    server.switches.unreachable = true;
    await act(() => list.addContact({ givenName: 'Mei' }));
    await screen.findByText(/1 change is saved here/);
    await pressButton('Sign out');
    expect(await screen.findByText(/1 change hasn’t reached/)).toBeTruthy();
  });

  test('declining another server keeps the session', async () => {
    const { store } = await renderSignedIn();
    await saveServerAddress(`${server.url}/other`);
    await screen.findByText(/Changing the server signs you out/);
    await pressButton('Cancel');
    await screen.findByText('Signed in as');
    expect(store.getState().sync.serverUrl).toBe(server.url);
  });

  test('deleting the account keeps the list on the device', async () => {
    const { list } = await renderSignedIn();
    await deleteAccount();
    await screen.findByText(/Account deleted/);
    expect((await list.getSchema()).list.name).toBe('Work');
  });

  test('a failed deletion is reported and keeps the session', async () => {
    const { store } = await renderSignedIn();
    server.switches.refuse = 503;
    await deleteAccount();
    await screen.findByText(/Couldn’t delete the account/);
    expect(store.getState().sync.email).not.toBeNull();
  });
});

test('a rejected record shows its reason and opens its contact', async () => {
  const list = await createTestList();
  const id = await list.addContact({ givenName: 'Mei' });
  await markRecordsRejected(list.services.database, [
    { type: 'contact', id, code: 'record_too_large', message: 'over 1 MB' },
  ]);
  await renderApp(list.services, { name: 'RejectedRecords' });
  await screen.findByText(/too large for the server/);
  await pressButton(/Mei/);
  expect(await screen.findByLabelText('Contact card')).toBeTruthy();
});
