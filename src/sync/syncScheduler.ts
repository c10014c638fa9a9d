import { createStore, type StoreApi } from 'zustand/vanilla';

import { isConnectionError } from '../api';
import { logUnexpectedError } from '../i18n';
import { coalesceCalls } from '../utils/taskQueue';

export interface SyncStatus {
  /** The first failure of the last sync, or null if it succeeded. */
  error: unknown;
}

/** A long step can end early when `isNextSyncWaiting` returns true, and continue in that sync. */
export type SyncStep = (isNextSyncWaiting: () => boolean) => Promise<void>;

export interface SyncScheduler {
  store: StoreApi<SyncStatus>;
  /** Resolves when a sync that started after the call has ended. Never rejects. */
  requestSync(): Promise<void>;
  stop(): void;
}

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Runs `steps` in order, one sync at a time, so that a pull can never overtake a push. */
export function createSyncScheduler(steps: readonly SyncStep[]): SyncScheduler {
  const store = createStore<SyncStatus>(() => ({ error: null }));
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = false;
  let isNextSyncWaiting = false;

  async function runSteps(): Promise<unknown> {
    let firstError: unknown = null;
    for (const step of steps) {
      if (isStopped) {
        break;
      }
      try {
        await step(() => isNextSyncWaiting);
      } catch (error) {
        if (isConnectionError(error)) {
          return error;
        }
        logUnexpectedError(error);
        firstError ??= error;
      }
    }
    return firstError;
  }

  const runSync = coalesceCalls(async () => {
    isNextSyncWaiting = false;
    clearTimeout(retryTimer);
    const error = await runSteps();
    store.setState({ error });
    if (error === null || isStopped) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(requestSync, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  });

  function requestSync(): Promise<void> {
    isNextSyncWaiting = true;
    return runSync();
  }

  return {
    store,
    requestSync,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
