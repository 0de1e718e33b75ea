import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  MemoryServer,
  startMemoryServer,
} from '../../../dev/memoryServer/startMemoryServer';
import { ManualClock } from '../../../dev/testing/createTestAdapters';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  createConfiguration,
  enterCode,
  signIn,
  submitEmail,
  typeText,
} from '../../../dev/testing/sync/signInScreens';
import { setServerClockOffset } from '../../../dev/testing/sync/TestAccount';
import { createTestList } from '../../../dev/testing/TestList';

const EMAIL = 'priya@example.com';
const OTHER_EMAIL = 'sam@example.com';

let server: MemoryServer;
let clock: ManualClock;

beforeEach(async () => {
  server = await startMemoryServer();
  clock = new ManualClock(Date.now());
});
afterEach(() => server.stop());

async function renderSettings(configuration = createConfiguration(server.url)) {
  const { services } = await createTestList({ configuration, clock });
  return renderApp(services, { name: 'Settings' });
}

async function openCodeStep() {
  await renderSettings();
  await submitEmail(EMAIL);
  await screen.findByLabelText('Sign-in code');
}

test('without a server, the address is asked for and used', async () => {
  await renderSettings({
    ...createConfiguration(server.url),
    defaultServerUrl: '',
  });
  await submitEmail(EMAIL);
  await screen.findByText('Enter the address of your sync server first.');
  await typeText('Server address', server.url);
  await pressButton('Send code');
  await enterCode(server, EMAIL);
  expect(await screen.findByText('Signed in as')).toBeTruthy();
});

test('an invalid e-mail address is refused', async () => {
  await renderSettings();
  await submitEmail('priya@example');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeTruthy();
});

test.each([
  [429, /Too many attempts/],
  [503, /The server has a problem.*Try again/],
])('status %i is explained and keeps the address', async (status, message) => {
  server.switches.refuse = status;
  await renderSettings();
  await submitEmail(EMAIL);
  await screen.findByText(message);
  expect(screen.getByDisplayValue(EMAIL)).toBeTruthy();
});

test('the Android back button returns from the code to the e-mail address', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCodeStep();
  act(() => {
    addListener.mock.calls.forEach(([, listener]) =>
      listener({ type: 'hardwareBackPress', timeStamp: 0 }),
    );
  });
  expect(await screen.findByDisplayValue(EMAIL)).toBeTruthy();
});

test('an expired code offers a new one at once', async () => {
  await openCodeStep();
  await setServerClockOffset(server, 11 * 60_000);
  await enterCode(server, EMAIL);
  await screen.findByText(/That code has expired/);
  await pressButton('Send a new code');
  await screen.findByText('New code sent');
  await enterCode(server, EMAIL);
  expect(await screen.findByText('Signed in as')).toBeTruthy();
});

test('a new code is offered when the countdown ends', async () => {
  await openCodeStep();
  screen.getByText('Send a new code in 0:30');
  clock.advance(30_000);
  expect(await screen.findByText('Send a new code')).toBeTruthy();
});

test('a code that did not reach the server can be sent again', async () => {
  await openCodeStep();
  server.switches.unreachable = true;
  await enterCode(server, EMAIL);
  await screen.findByText(/Couldn’t reach the server/);
  server.switches.unreachable = false;
  await pressButton('Sign in');
  expect(await screen.findByText('Signed in as')).toBeTruthy();
});

describe('another account', () => {
  async function openQuestion() {
    const { store } = await renderSettings();
    await signIn(server, EMAIL);
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');
    await submitEmail(OTHER_EMAIL);
    await enterCode(server, OTHER_EMAIL);
    await screen.findByText(new RegExp(`${EMAIL}.*${OTHER_EMAIL}`));
    return store;
  }

  test('declining leaves the device signed out', async () => {
    const store = await openQuestion();
    await pressButton('Cancel');
    await screen.findByText(/Nothing was uploaded/);
    expect(store.getState().sync.email).toBeNull();
  });

  test('confirming signs in', async () => {
    const store = await openQuestion();
    await pressButton('Upload and sign in');
    await screen.findByText('Signed in as');
    expect(store.getState().sync.email).toBe(OTHER_EMAIL);
  });
});
