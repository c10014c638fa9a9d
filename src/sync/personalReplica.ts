import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api';
import { type DocumentStore, loadDurableStore } from '../storage';
import type { Entities, ItemsState, Replica } from './types';

export interface PersonalReplicaState<Item> extends ItemsState<Item> {
  /** False until the first pull on this device. */
  isLoaded: boolean;
}

/** The user's own notes or folders, pulled whole and kept in the documents directory. */
export interface PersonalReplica<Item> extends Replica<Item> {
  store: StoreApi<PersonalReplicaState<Item>>;
  pullItems(): Promise<void>;
}

interface Listing<Item> {
  items: Item[];
  etag: string | null;
}

export async function loadPersonalReplica<Type extends 'notes' | 'folders'>(
  entityType: Type,
  api: ApiClient,
  documents: DocumentStore,
): Promise<PersonalReplica<Entities[Type]>> {
  type Item = Entities[Type];

  const emptyListing = { items: [], etag: null, isLoaded: false };
  const listing = await loadDurableStore<Listing<Item> & { isLoaded: boolean }>(
    documents,
    entityType,
    emptyListing,
  );

  function computeState(): PersonalReplicaState<Item> {
    const { items, isLoaded } = listing.store.getState();
    return { items: new Map(items.map(item => [item.id, item])), isLoaded };
  }

  const store = createStore(computeState);
  listing.store.subscribe(() => store.setState(computeState()));

  async function pullItems(): Promise<void> {
    const { etag } = listing.store.getState();
    const changedListing = await api.request<Listing<Item> | null>({
      url: `/${entityType}`,
      headers: { 'If-None-Match': etag },
    });
    if (changedListing) {
      await listing.commitBestEffort(() => ({ ...changedListing, isLoaded: true }));
    }
  }

  function applyWriteResult(entity: Item, serverItem: Item | null): Promise<void> {
    return listing.commitBestEffort(({ items }) => ({
      items: items.filter(item => item.id !== entity.id).concat(serverItem ?? []),
      etag: null,
    }));
  }

  return { store, pullItems, applyWriteResult };
}
