import { createTask, TaskCanceledError } from './task';

const PROGRESS = { phase: 'writing', completedCount: 1, totalCount: 2 } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('continues without a report within the time slice', async () => {
  const onProgress = jest.fn();
  const task = createTask({ onProgress });
  jest.advanceTimersByTime(49);

  await task.yieldIfDue(PROGRESS);

  expect(onProgress).not.toHaveBeenCalled();
});

it('reports progress after the time slice', () => {
  const onProgress = jest.fn();
  const task = createTask({ onProgress });
  jest.advanceTimersByTime(50);

  void task.yieldIfDue(PROGRESS);

  expect(onProgress).toHaveBeenCalledWith(PROGRESS);
});

it('throws for a cancellation that was waiting in the event loop', async () => {
  const controller = new AbortController();
  const task = createTask({ signal: controller.signal });
  jest.advanceTimersByTime(50);
  setTimeout(() => controller.abort(), 0);

  const result = task.yieldIfDue();
  jest.runAllTimers();

  await expect(result).rejects.toThrow(TaskCanceledError);
});
