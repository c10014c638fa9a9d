import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SyncedContent, SyncScheduler } from '../../sync';
import { useRequiredContext } from '../../utils/useRequiredContext';

export interface SyncService {
  content: SyncedContent;
  scheduler: SyncScheduler;
}

export const SyncContext = createContext<SyncService | null>(null);

export function useSyncService(): SyncService {
  return useRequiredContext(SyncContext);
}

/** Returns the failure of the last sync, or null. */
export function useSyncError(): unknown {
  return useStore(useSyncService().scheduler.store, status => status.error);
}
