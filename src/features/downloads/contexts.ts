import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../utils/useRequiredContext';
import type { DownloadsService } from './downloadsService';
import type { DownloadTarget } from './offlineEntry';

export const DownloadsContext = createContext<DownloadsService | null>(null);

export function useDownloadsService(): DownloadsService {
  return useRequiredContext(DownloadsContext);
}

export function useDownloadCount(): number {
  return useStore(useDownloadsService().store, ({ entries }) => entries.length);
}

export function useIsDownloaded(entityId: string): boolean {
  return useStore(useDownloadsService().store, ({ entries }) =>
    entries.some(entry => entry.entityId === entityId),
  );
}

export function useDownloadToggle(target: DownloadTarget): {
  isDownloaded: boolean;
  toggleDownload: () => Promise<void>;
} {
  const downloads = useDownloadsService();
  const isDownloaded = useIsDownloaded(target.entityId);
  return {
    isDownloaded,
    toggleDownload: () =>
      isDownloaded ? downloads.removeDownload(target.entityId) : downloads.addDownload(target),
  };
}
