import type { ProfileService } from '../features/auth';
import { type BandsService, getActiveBand } from '../features/bands';
import type { Platform, Unsubscribe } from '../platform';
import type { SyncQueue, SyncQueueState, SyncScheduler } from '../sync';

interface SyncTriggersOptions {
  platform: Platform;
  scheduler: SyncScheduler;
  queue: SyncQueue;
  bands: BandsService;
  profile: ProfileService;
}

/** Dragging the text size slider changes a setting many times a second. */
const SETTINGS_DEBOUNCE_MS = 400;

function countSendableEdits({ edits }: SyncQueueState): number {
  return edits.filter(edit => edit.rejectionCode === null).length;
}

/** Syncs now, and whenever the device or the user does something that calls for it. */
export function startSyncTriggers({
  platform,
  scheduler: { requestSync },
  queue,
  bands,
  profile,
}: SyncTriggersOptions): Unsubscribe {
  let settingsTimer: ReturnType<typeof setTimeout> | undefined;

  function requestSyncIf(condition: boolean): void {
    if (condition) {
      void requestSync();
    }
  }

  const unsubscribeFunctions = [
    platform.appLifecycle.subscribe(requestSyncIf),
    // After a disconnection the sync fails at once, which shows the offline state.
    platform.networkStatus.subscribe(requestSync),
    queue.store.subscribe((state, previousState) =>
      requestSyncIf(countSendableEdits(state) > countSendableEdits(previousState)),
    ),
    bands.store.subscribe((state, previousState) =>
      requestSyncIf(getActiveBand(state)?.id !== getActiveBand(previousState)?.id),
    ),
    profile.store.subscribe(({ pendingChanges }) => {
      clearTimeout(settingsTimer);
      if (pendingChanges) {
        settingsTimer = setTimeout(requestSync, SETTINGS_DEBOUNCE_MS);
      }
    }),
  ];
  void requestSync();

  return () => {
    clearTimeout(settingsTimer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
}
