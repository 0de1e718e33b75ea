import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetInfoReachability } from './netInfoReachability';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('turns off the requests to an outside host', () => {
  createNetInfoReachability();

  const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNetInfoReachability().subscribe(listener);

  const [[reportState]] = jest.mocked(NetInfo.addEventListener).mock.calls;
  reportState({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
