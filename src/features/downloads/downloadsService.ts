import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { type DocumentStore, loadDurableStore } from '../../storage';
import type { SyncedContent } from '../../sync';
import { coalesceCalls } from '../../utils/taskQueue';
import {
  createOfflineEntry,
  type DownloadTarget,
  type OfflineEntry,
  refreshOfflineEntry,
} from './offlineEntry';

interface DownloadsState {
  entries: OfflineEntry[];
}

/** Copies of songs and playlists that, unlike the cache, the operating system never deletes. */
export interface DownloadsService {
  store: StoreApi<DownloadsState>;
  addDownload(target: DownloadTarget): Promise<void>;
  removeDownload(entityId: string): Promise<void>;
  /**
   * Puts the downloads into the replicas, and from then on updates them from the replicas.
   * A later call repeats an update that could not be stored.
   */
  startMirroring(): Promise<void>;
}

export async function createDownloadsService(
  documents: DocumentStore,
  content: SyncedContent,
  onError: (error: unknown) => void,
): Promise<DownloadsService> {
  const { store, commit } = await loadDurableStore<DownloadsState>(documents, 'downloads', {
    entries: [],
  });
  let isMirroring = false;

  const refreshEntries = coalesceCalls(() =>
    commit(state => {
      const entries = state.entries.flatMap(entry => refreshOfflineEntry(entry, content) ?? []);
      return shallow(entries, state.entries) ? state : { entries };
    }).catch(onError),
  );

  function replaceEntry(entityId: string, newEntry: OfflineEntry | null): Promise<void> {
    return commit(({ entries }) => ({
      entries: entries.filter(entry => entry.entityId !== entityId).concat(newEntry ?? []),
    }));
  }

  async function startMirroring(): Promise<void> {
    if (isMirroring) {
      return refreshEntries();
    }
    const payloads = store.getState().entries.map(entry => entry.payload);
    await content.replicas.songs.restoreItems(payloads.flatMap(payload => payload.songs));
    await content.replicas.playlists.restoreItems(payloads.flatMap(payload => payload.playlists));
    content.collections.songs.store.subscribe(refreshEntries);
    content.collections.playlists.store.subscribe(refreshEntries);
    isMirroring = true;
    await refreshEntries();
  }

  return {
    store,
    addDownload: target => replaceEntry(target.entityId, createOfflineEntry(target, content)),
    removeDownload: entityId => replaceEntry(entityId, null),
    startMirroring,
  };
}
