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
  /** Sends no request if the replica already has `serverDigest`. */
  pullItems(serverDigest: string): Promise<void>;
}

interface Listing<Item> {
  items: Item[];
  digest: string | null;
}

export async function loadPersonalReplica<Type extends 'notes' | 'folders'>(
  entityType: Type,
  api: ApiClient,
  documents: DocumentStore,
): Promise<PersonalReplica<Entities[Type]>> {
  type Item = Entities[Type];

  const emptyListing = { items: [], digest: null, isLoaded: false };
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

  async function pullItems(serverDigest: string): Promise<void> {
    if (serverDigest === listing.store.getState().digest) {
      return;
    }
    const serverListing = await api.request<Listing<Item>>({ url: `/${entityType}` });
    await listing.commitBestEffort(() => ({ ...serverListing, isLoaded: true }));
  }

  function applyWriteResult(entity: Item, serverItem: Item | null): Promise<void> {
    return listing.commitBestEffort(({ items }) => ({
      items: items.filter(item => item.id !== entity.id).concat(serverItem ?? []),
      digest: null,
    }));
  }

  return { store, pullItems, applyWriteResult };
}
