import { type ApiClient, ApiError, hasErrorCode } from '../api';
import type { SyncQueue } from './syncQueue';
import type { Entities, Entity, EntityType, PendingEdit, Replica, WriteResult } from './types';

export type Replicas = { [Type in EntityType]: Replica<Entities[Type]> };

/** Sending the same request again would get the same answer. */
const PERMANENT_FAILURE_STATUSES = new Set<number | null>([400, 403, 404, 409, 413, 422]);

async function sendEdit(api: ApiClient, edit: PendingEdit): Promise<WriteResult<Entity>> {
  const { entityType, entity, baseVersionId } = edit;
  const url = `/${entityType}/${entity.id}`;

  if (edit.isDeletion) {
    const params = { versionId: entity.versionId, updatedAt: entity.updatedAt, baseVersionId };
    return api.request({ method: 'DELETE', url, params });
  }
  if (baseVersionId === null) {
    const item = await api.request<Entity>({ method: 'POST', url: `/${entityType}`, data: entity });
    if (item.versionId === entity.versionId) {
      return { item, conflict: null };
    }
    // An earlier request created the entity. The update below is then a repeat or a conflict.
  }
  const data = { ...entity, baseVersionId: baseVersionId ?? entity.versionId };
  return api.request({ method: 'PUT', url, data });
}

async function handleSendFailure(
  queue: SyncQueue,
  edit: PendingEdit,
  error: unknown,
): Promise<void> {
  if (edit.isDeletion && hasErrorCode(error, 'not_found')) {
    return queue.completeEdit(edit, null);
  }
  if (error instanceof ApiError && PERMANENT_FAILURE_STATUSES.has(error.status)) {
    return queue.rejectEdit(edit, error.code);
  }
  throw error;
}

/** Sends the pending edits in order. A temporary failure rejects and leaves the rest queued. */
export async function pushEdits(
  api: ApiClient,
  queue: SyncQueue,
  replicas: Replicas,
): Promise<void> {
  const getNextEdit = (): PendingEdit | undefined =>
    queue.store.getState().edits.find(edit => edit.rejectionCode === null);

  for (let edit = getNextEdit(); edit; edit = getNextEdit()) {
    try {
      const result = await sendEdit(api, edit);
      const replica: Replica<Entity> = replicas[edit.entityType];
      // The replica is stored first, so that a kill between the two steps cannot hide the edit.
      await replica.applyWriteResult(edit.entity, result.item);
      await queue.completeEdit(edit, result.conflict);
    } catch (error) {
      await handleSendFailure(queue, edit, error);
    }
  }
}
