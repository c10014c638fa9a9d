import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncQueue } from './syncQueue';
import type { Entities, EntityType, ItemsState, PendingEdit, Replica } from './types';

/** One entity type as the user sees it: the replica with the pending edits applied. */
export interface Collection<Item> {
  store: StoreApi<ItemsState<Item>>;
  /** Each write resolves once it is queued on disk, without waiting for the server. */
  create(fields: Omit<Item, 'id' | 'versionId' | 'updatedAt'>): Promise<Item>;
  /** `item.versionId` must be the version that the user started from. */
  update(item: Item): Promise<Item>;
  delete(item: Item): Promise<void>;
}

export function createCollection<Type extends EntityType>(
  entityType: Type,
  replica: Replica<Entities[Type]>,
  queue: SyncQueue,
): Collection<Entities[Type]> {
  type Item = Entities[Type];

  const isApplicable = (edit: PendingEdit): edit is PendingEdit<Type> =>
    edit.entityType === entityType && edit.rejectionCode === null;

  function computeState(): ItemsState<Item> {
    const serverItems = replica.store.getState().items;
    const edits = queue.store.getState().edits.filter(isApplicable);
    if (edits.length === 0) {
      return { items: serverItems };
    }
    const items = new Map(serverItems);
    for (const { entity, isDeletion } of edits) {
      if (isDeletion) {
        items.delete(entity.id);
      } else {
        items.set(entity.id, entity);
      }
    }
    return { items };
  }

  const store = createStore(computeState);
  replica.store.subscribe(() => store.setState(computeState()));
  queue.store.subscribe(() => store.setState(computeState()));

  async function addEdit(
    item: Item,
    change: Pick<PendingEdit, 'baseVersionId' | 'isDeletion'>,
  ): Promise<Item> {
    const entity = { ...item, versionId: createUuid(), updatedAt: new Date().toISOString() };
    await queue.addEdit({ entityType, entity, rejectionCode: null, ...change });
    return entity;
  }

  return {
    store,
    create: fields =>
      addEdit({ ...fields, id: createUuid() } as Item, { baseVersionId: null, isDeletion: false }),
    update: item => addEdit(item, { baseVersionId: item.versionId, isDeletion: false }),
    delete: async item => {
      await addEdit(item, { baseVersionId: item.versionId, isDeletion: true });
    },
  };
}
