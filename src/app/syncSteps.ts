import type { ApiClient, Band, Schemas } from '../api';
import type { ProfileService } from '../features/auth';
import { type BandsService, getActiveBand } from '../features/bands';
import type { DownloadsService } from '../features/downloads';
import type { DraftsService } from '../features/editor';
import type { PlaylistDraftsService } from '../features/playlistEditor';
import { pushEdits, type SyncedContent, type SyncStep } from '../sync';

interface SyncStepsOptions {
  api: ApiClient;
  content: SyncedContent;
  bands: BandsService;
  downloads: DownloadsService;
  drafts: DraftsService;
  playlistDrafts: PlaylistDraftsService;
  profile: ProfileService;
}

/** Returns what one sync does, in order. */
export function createSyncSteps({
  api,
  content: { queue, replicas },
  bands,
  downloads,
  drafts,
  playlistDrafts,
  profile,
}: SyncStepsOptions): SyncStep[] {
  // Songs come first, so that a playlist does not show a new song as deleted.
  const bandReplicas = [replicas.songs, replicas.playlists];

  function getBandsActiveFirst(): Band[] {
    const state = bands.store.getState();
    const activeBand = getActiveBand(state);
    const otherBands = (state.bands ?? []).filter(band => band !== activeBand);
    return activeBand ? [activeBand, ...otherBands] : otherBands;
  }

  async function loadStoredContent(): Promise<void> {
    for (const band of getBandsActiveFirst()) {
      for (const replica of bandReplicas) {
        await replica.loadFromCache(band.id);
      }
    }
    await downloads.startMirroring();
    await replicas.songs.loadFromCache(null);
  }

  async function pullBandContent(): Promise<void> {
    await bands.refreshBands();
    const currentBands = getBandsActiveFirst();
    for (const contentOwner of [...bandReplicas, queue, drafts, playlistDrafts]) {
      await contentOwner.retainBands(currentBands.map(band => band.id));
    }
    for (const band of currentBands) {
      for (const replica of bandReplicas) {
        await replica.pullChanges(band.id, { serverRevision: band.revision });
      }
    }
  }

  async function pullPersonalAndSharedContent(shouldPause: () => boolean): Promise<void> {
    const state = await api.request<Schemas['SyncState']>({ url: '/sync-state' });
    profile.applyServerUser(state.user);
    await replicas.notes.pullItems(state.notesDigest);
    await replicas.folders.pullItems(state.foldersDigest);
    // The shared database may be large, and must not delay an edit or a band's change.
    await replicas.songs.pullChanges(null, { serverRevision: state.sharedRevision, shouldPause });
  }

  return [
    loadStoredContent,
    () => pushEdits(api, queue, replicas),
    pullBandContent,
    profile.pushSettings,
    pullPersonalAndSharedContent,
  ];
}
