import { createSyncScheduler } from '..';
import { ApiError } from '../../api';

const networkError = new ApiError('network_error', null, 'Network Error');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('skips the remaining steps without a connection', async () => {
  const secondStep = jest.fn();

  await createSyncScheduler([() => Promise.reject(networkError), secondStep]).requestSync();

  expect(secondStep).not.toHaveBeenCalled();
});

it('runs the remaining steps after a server error', async () => {
  const serverError = new ApiError('internal_error', 500, 'Internal error');
  const secondStep = jest.fn();

  await createSyncScheduler([() => Promise.reject(serverError), secondStep]).requestSync();

  expect(secondStep).toHaveBeenCalled();
});

it('retries a failed sync until it succeeds', async () => {
  const step = jest.fn().mockRejectedValueOnce(networkError).mockRejectedValueOnce(networkError);
  const scheduler = createSyncScheduler([step]);

  await scheduler.requestSync();
  await jest.runAllTimersAsync();

  expect(step).toHaveBeenCalledTimes(3);
  expect(scheduler.store.getState().error).toBeNull();
});

it('does not retry after stop', async () => {
  const step = jest.fn().mockRejectedValue(networkError);
  const scheduler = createSyncScheduler([step]);
  await scheduler.requestSync();

  scheduler.stop();
  await jest.runAllTimersAsync();

  expect(step).toHaveBeenCalledTimes(1);
});
