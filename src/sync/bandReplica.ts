import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api';
import type { DocumentStore } from '../storage';
import { createShardedCache, type ShardedCache, type Snapshot } from './shardedCache';
import type { Entities, ItemsState, Replica } from './types';

type BandEntityType = 'songs' | 'playlists';
/** Null stands for the shared database. */
type BandId = string | null;

export interface BandReplicaState<Item> extends ItemsState<Item> {
  /** The bands whose content has been read from the cache or the server. */
  loadedBandIds: ReadonlySet<BandId>;
}

export interface PullOptions {
  /** No request is sent if the replica already has this revision. */
  serverRevision?: number;
  /** Called between pages. After it returns true, the next pull continues from there. */
  shouldPause?: () => boolean;
}

/** Band content, pulled incrementally by revision and cached per band. */
export interface BandReplica<Item> extends Replica<Item> {
  store: StoreApi<BandReplicaState<Item>>;
  loadFromCache(bandId: BandId): Promise<void>;
  /** Adds copies kept outside the cache, unless the cache knows of a later change to them. */
  restoreItems(items: readonly Item[]): Promise<void>;
  pullChanges(bandId: BandId, options: PullOptions): Promise<void>;
  /** Removes the content of every other band from memory and disk. */
  retainBands(bandIds: readonly string[]): Promise<void>;
}

interface Page<Item> {
  items: Item[];
  deletedIds: string[];
  revision: number;
  minRevision: number;
  hasMore: boolean;
}

interface Partition<Item> extends Snapshot<Item> {
  cache: ShardedCache<Item>;
  isLoaded: boolean;
}

/** A page holds 500 songs, which takes longer than an ordinary request on a slow connection. */
const PAGE_TIMEOUT_MS = 60_000;

export function createBandReplica<Type extends BandEntityType>(
  entityType: Type,
  api: ApiClient,
  cacheDocuments: DocumentStore,
): BandReplica<Entities[Type]> {
  type Item = Entities[Type];

  const partitions = new Map<BandId, Partition<Item>>();
  const store = createStore<BandReplicaState<Item>>(() => ({
    items: new Map(),
    loadedBandIds: new Set(),
  }));

  const getCacheName = (bandId: BandId): string =>
    bandId === null ? `shared/${entityType}` : `${entityType}/${bandId}`;

  function publishState(): void {
    const items = new Map<string, Item>();
    const loadedBandIds = new Set<BandId>();
    partitions.forEach((partition, bandId) => {
      partition.items.forEach(item => items.set(item.id, item));
      if (partition.isLoaded) {
        loadedBandIds.add(bandId);
      }
    });
    store.setState({ items, loadedBandIds });
  }

  async function getPartition(bandId: BandId): Promise<Partition<Item>> {
    const existingPartition = partitions.get(bandId);
    if (existingPartition) {
      return existingPartition;
    }
    const cache = createShardedCache<Item>(cacheDocuments, getCacheName(bandId));
    const snapshot = await cache.read();
    const items = new Map<string, Item>();
    const partition = { revision: 0, items, ...snapshot, cache, isLoaded: snapshot !== null };
    partitions.set(bandId, partition);
    publishState();
    return partition;
  }

  function setItem(partition: Partition<Item>, id: string, item: Item | null): void {
    if (item === null) {
      partition.items.delete(id);
    } else {
      partition.items.set(id, item);
    }
    partition.cache.markChanged(id);
  }

  async function pullPage(bandId: BandId, partition: Partition<Item>): Promise<Page<Item>> {
    const page = await api.request<Page<Item>>({
      url: `/${entityType}`,
      params: {
        ...(bandId === null ? { shared: 1 } : { bandId }),
        sinceRevision: partition.revision,
      },
      timeout: PAGE_TIMEOUT_MS,
    });
    page.items.forEach(item => setItem(partition, item.id, item));
    page.deletedIds.forEach(id => setItem(partition, id, null));
    if (!page.hasMore) {
      // The server has no tombstone for an item that it lost in a restore from backup.
      const lostItems = [...partition.items.values()].filter(
        item => item.revision < page.minRevision,
      );
      lostItems.forEach(item => setItem(partition, item.id, null));
    }
    partition.revision = page.revision;
    partition.isLoaded = true;
    return page;
  }

  async function pullChanges(
    bandId: BandId,
    { serverRevision, shouldPause }: PullOptions,
  ): Promise<void> {
    const partition = await getPartition(bandId);
    const loadedRevision = partition.isLoaded ? partition.revision : null;
    if (loadedRevision === serverRevision) {
      return;
    }
    let page = await pullPage(bandId, partition);
    if (page.revision === loadedRevision) {
      return;
    }
    if (page.hasMore) {
      // Publishing copies every item, so only the first and the last page are published.
      publishState();
    }
    try {
      while (page.hasMore && !shouldPause?.()) {
        page = await pullPage(bandId, partition);
      }
    } finally {
      publishState();
      await partition.cache.write(partition);
    }
  }

  async function applyWriteResult(entity: Item, serverItem: Item | null): Promise<void> {
    const partition = await getPartition(entity.bandId);
    setItem(partition, entity.id, serverItem);
    publishState();
    await partition.cache.write(partition);
  }

  async function restoreItems(items: readonly Item[]): Promise<void> {
    for (const item of items) {
      const partition = await getPartition(item.bandId);
      const knownRevision = partition.items.get(item.id)?.revision ?? partition.revision;
      if (item.revision > knownRevision) {
        setItem(partition, item.id, item);
      }
    }
    publishState();
  }

  async function retainBands(bandIds: readonly string[]): Promise<void> {
    const knownBandIds = new Set([
      ...partitions.keys(),
      ...(await cacheDocuments.list(entityType)),
    ]);
    for (const bandId of [...knownBandIds].filter(id => id !== null && !bandIds.includes(id))) {
      partitions.delete(bandId);
      publishState();
      await cacheDocuments.delete(getCacheName(bandId));
    }
  }

  return {
    store,
    loadFromCache: async bandId => {
      await getPartition(bandId);
    },
    pullChanges,
    applyWriteResult,
    restoreItems,
    retainBands,
  };
}
