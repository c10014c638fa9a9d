import { coalesceCalls, createTaskQueue } from '../taskQueue';

const waitForTimer = () => new Promise(resolve => setTimeout(resolve, 0));

describe('createTaskQueue', () => {
  it('starts a task only after the previous one has ended', async () => {
    const enqueueTask = createTaskQueue();
    const order = [];

    await Promise.all([
      enqueueTask(() => waitForTimer().then(() => order.push('first'))),
      enqueueTask(async () => order.push('second')),
    ]);

    expect(order).toEqual(['first', 'second']);
  });

  it('continues after a rejected task', async () => {
    const enqueueTask = createTaskQueue();
    enqueueTask(() => Promise.reject(new Error('failure'))).catch(() => undefined);

    await expect(enqueueTask(async () => 'result')).resolves.toBe('result');
  });
});

describe('coalesceCalls', () => {
  it('runs once more for all the calls made during a run', async () => {
    const task = jest.fn(waitForTimer);
    const runTask = coalesceCalls(task);
    runTask();
    await Promise.resolve();

    await Promise.all([runTask(), runTask(), runTask()]);

    expect(task).toHaveBeenCalledTimes(2);
  });
});
