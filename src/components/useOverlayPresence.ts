import { createContext, useContext, useEffect, useId, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { durationsMs } from '../theme';

/** The ids of the sibling overlays that are open or closing. Only the first is presented. */
type OverlayQueue = StoreApi<{ ids: string[] }>;

// iOS dismisses a modal asynchronously and ignores a presentation that starts before it ends.
const NATIVE_DISMISSAL_MS = 50;

export const OVERLAY_DISMISSAL_MS = durationsMs.short + NATIVE_DISMISSAL_MS;

export function createOverlayQueue(): OverlayQueue {
  return createStore(() => ({ ids: [] as string[] }));
}

export const OverlayQueueContext = createContext(createOverlayQueue());

function removeOverlay(queue: OverlayQueue, id: string): void {
  queue.setState(({ ids }) => ({ ids: ids.filter(queuedId => queuedId !== id) }));
}

/** Returns whether the modal is presented: after its siblings close, and until its exit ends. */
export function useOverlayPresence(isOpen: boolean): boolean {
  const id = useId();
  const queue = useContext(OverlayQueueContext);
  const isFirstInQueue = useStore(queue, ({ ids }) => ids[0] === id);
  const [hasExited, setHasExited] = useState(false);

  useEffect(() => {
    const isQueued = queue.getState().ids.includes(id);
    if (isOpen) {
      setHasExited(false);
      queue.setState(({ ids }) => ({ ids: isQueued ? ids : [...ids, id] }));
      return undefined;
    }
    if (!isQueued) {
      return undefined;
    }
    const timers = [
      setTimeout(() => setHasExited(true), durationsMs.short),
      setTimeout(() => removeOverlay(queue, id), OVERLAY_DISMISSAL_MS),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [id, isOpen, queue]);

  useEffect(() => () => removeOverlay(queue, id), [id, queue]);

  return isFirstInQueue && !hasExited;
}
