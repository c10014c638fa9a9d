import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '../i18n';
import type { DocumentStore } from '../storage';
import { createTaskQueue } from '../utils/taskQueue';
import { appendEdit, rejectEdit, removeEdit } from './editList';
import type { PendingEdit } from './types';

export interface SyncQueueState {
  edits: PendingEdit[];
}

/** The persisted list of edits that the server has not accepted yet, oldest first. */
export interface SyncQueue {
  store: StoreApi<SyncQueueState>;
  /** Resolves once the edit is on disk. If it rejects, the queue is unchanged. */
  addEdit(edit: PendingEdit): Promise<void>;
  completeEdit(edit: PendingEdit): Promise<void>;
  rejectEdit(edit: PendingEdit, code: AppErrorCode): Promise<void>;
}

type StateUpdate = (state: SyncQueueState) => Partial<SyncQueueState>;

const DOCUMENT_NAME = 'syncQueue';

export async function loadSyncQueue(documents: DocumentStore): Promise<SyncQueue> {
  const storedState = await documents.read<SyncQueueState>(DOCUMENT_NAME);
  const store = createStore<SyncQueueState>(() => ({ edits: [], ...storedState }));
  const enqueueTask = createTaskQueue();

  function applyUpdate(update: StateUpdate, { requiresWrite = true } = {}): Promise<void> {
    return enqueueTask(async () => {
      const nextState = { ...store.getState(), ...update(store.getState()) };
      try {
        await documents.write(DOCUMENT_NAME, nextState);
      } catch (error) {
        if (requiresWrite) {
          throw error;
        }
      }
      store.setState(nextState);
    });
  }

  // A full disk must not stop the queue from draining. If the server's answer is not stored,
  // the edit is sent again after a restart, and the server treats it as a repeat.
  const applyServerAnswer = (update: StateUpdate): Promise<void> =>
    applyUpdate(update, { requiresWrite: false });

  return {
    store,
    addEdit: edit => applyUpdate(({ edits }) => ({ edits: appendEdit(edits, edit) })),
    completeEdit: edit => applyServerAnswer(({ edits }) => ({ edits: removeEdit(edits, edit) })),
    rejectEdit: (edit, code) =>
      applyServerAnswer(({ edits }) => ({ edits: rejectEdit(edits, edit, code) })),
  };
}
