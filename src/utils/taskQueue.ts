export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();

  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * Wraps `task` so that runs never overlap and all calls made during a run share one more run.
 * Each returned promise belongs to a run that starts after the call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let nextRun: Promise<void> | null = null;

  return () => {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
