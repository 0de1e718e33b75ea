import {
  BATCH_INTERVAL_MS,
  BATCH_SIZE,
  IDLE_DELAY_MS,
  IdleQueue,
} from './IdleQueue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a new task postpones the earlier ones', () => {
  const queue = new IdleQueue();
  const task = jest.fn();
  queue.addTask(task);
  jest.advanceTimersByTime(IDLE_DELAY_MS - 1);

  queue.addTask(jest.fn());

  jest.advanceTimersByTime(IDLE_DELAY_MS - 1);
  expect(task).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(task).toHaveBeenCalledTimes(1);
});

test('tasks run in batches', () => {
  const queue = new IdleQueue();
  const task = jest.fn();
  for (let index = 0; index <= BATCH_SIZE; index += 1) {
    queue.addTask(() => task());
  }

  jest.advanceTimersByTime(IDLE_DELAY_MS);
  expect(task).toHaveBeenCalledTimes(BATCH_SIZE);
  jest.advanceTimersByTime(BATCH_INTERVAL_MS);
  expect(task).toHaveBeenCalledTimes(BATCH_SIZE + 1);
});

test('a cancelled task does not run', () => {
  const queue = new IdleQueue();
  const task = jest.fn();
  const cancelTask = queue.addTask(task);
  queue.addTask(jest.fn());

  cancelTask();

  jest.runAllTimers();
  expect(task).not.toHaveBeenCalled();
});
