import axios, { AxiosError } from 'axios';
import { ApiClient, REQUEST_TIMEOUT_MS } from './ApiClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  [REQUEST_TIMEOUT_MS - 1, 'unreachable'],
  [REQUEST_TIMEOUT_MS, 'timeout'],
])('a network error after %i ms is %s', async (elapsedMs, failure) => {
  jest.replaceProperty(axios.defaults, 'adapter', async () => {
    jest.advanceTimersByTime(elapsedMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
  const api = new ApiClient({ serverUrl: 'http://127.0.0.1' });
  await expect(api.pullChanges({})).rejects.toMatchObject({ failure });
});
