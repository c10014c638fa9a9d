import { type ApiClient, type Band } from '../api';
import type { ProfileService } from '../features/auth';
import { type BandsService, getActiveBand } from '../features/bands';
import { type BandReplica, type Entities, pushEdits, type SyncQueue, type SyncStep } from '../sync';

interface SyncStepsOptions {
  api: ApiClient;
  queue: SyncQueue;
  replicas: { songs: BandReplica<Entities['songs']> };
  bands: BandsService;
  profile: ProfileService;
}

/** Returns what one sync does, in order. */
export function createSyncSteps({
  api,
  queue,
  replicas,
  bands,
  profile,
}: SyncStepsOptions): SyncStep[] {
  function getBandsActiveFirst(): Band[] {
    const state = bands.store.getState();
    const activeBand = getActiveBand(state);
    const otherBands = (state.bands ?? []).filter(band => band !== activeBand);
    return activeBand ? [activeBand, ...otherBands] : otherBands;
  }

  async function loadCachedContent(): Promise<void> {
    for (const band of getBandsActiveFirst()) {
      await replicas.songs.loadFromCache(band.id);
    }
  }

  async function pullBandContent(): Promise<void> {
    await bands.refreshBands();
    const currentBands = getBandsActiveFirst();
    await replicas.songs.retainBands(currentBands.map(band => band.id));
    for (const band of currentBands) {
      await replicas.songs.pullChanges(band.id, band.revision);
    }
  }

  return [
    loadCachedContent,
    () => pushEdits(api, queue, replicas),
    pullBandContent,
    profile.syncProfile,
  ];
}
