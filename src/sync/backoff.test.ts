import { getRetryDelayMs } from './backoff';

const RANGE = { minRetryDelayMs: 2000, maxRetryDelayMs: 10_000 };

test('the delay doubles up to the maximum and stays there', () => {
  const delays = [1, 2, 3, 4, 5000].map(failureCount =>
    getRetryDelayMs(failureCount, RANGE, 0),
  );
  expect(delays).toEqual([2000, 4000, 8000, 10_000, 10_000]);
});

test('jitter takes off up to half of the delay', () => {
  expect(getRetryDelayMs(2, RANGE, 1)).toBe(2000);
});
