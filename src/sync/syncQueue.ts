import type { StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '../i18n';
import { type DocumentStore, loadDurableStore } from '../storage';
import { appendEdit, findSuccessor, removeEdit, setRejection } from './editList';
import type { Conflict, ConflictNotice, Entity, PendingEdit } from './types';

export interface SyncQueueState {
  /** The edits that the server has not accepted, oldest first. */
  edits: PendingEdit[];
  /** The conflicts that the user has not reviewed. */
  conflicts: ConflictNotice[];
}

export interface SyncQueue {
  store: StoreApi<SyncQueueState>;
  /** Resolves once the edit is on disk. If it rejects, the queue is unchanged. */
  addEdit(edit: PendingEdit): Promise<void>;
  completeEdit(edit: PendingEdit, conflict: Conflict<Entity> | null): Promise<void>;
  rejectEdit(edit: PendingEdit, code: AppErrorCode): Promise<void>;
  retryEdit(edit: PendingEdit): Promise<void>;
  /** Removes a rejected edit, or the conflict notice of a completed one. */
  dismissEdit(edit: PendingEdit): Promise<void>;
  /** Removes other people's versions from every other band. The user's own edits stay. */
  retainBands(bandIds: readonly string[]): Promise<void>;
}

function completeEdit(
  { edits, conflicts }: SyncQueueState,
  edit: PendingEdit,
  conflict: Conflict<Entity> | null,
): SyncQueueState {
  // The successor of a losing edit holds its content and will meet the same conflict.
  const isSuperseded = conflict?.winner === 'stored' && findSuccessor(edits, edit) !== undefined;
  return {
    edits: removeEdit(edits, edit),
    conflicts: conflict && !isSuperseded ? [...conflicts, { ...conflict, edit }] : conflicts,
  };
}

function dismissEdit({ edits, conflicts }: SyncQueueState, edit: PendingEdit): SyncQueueState {
  return {
    edits: removeEdit(edits, edit),
    conflicts: conflicts.filter(notice => notice.edit.entity.versionId !== edit.entity.versionId),
  };
}

function retainBands(state: SyncQueueState, bandIds: readonly string[]): SyncQueueState {
  const isRetained = ({ entity }: PendingEdit): boolean =>
    !('bandId' in entity) || bandIds.some(id => id === entity.bandId);
  const edits = state.edits.filter(edit => isRetained(edit) || !edit.isDeletion);
  const conflicts = state.conflicts.filter(
    ({ edit, winner }) => isRetained(edit) || (winner === 'stored' && !edit.isDeletion),
  );
  const isUnchanged =
    edits.length === state.edits.length && conflicts.length === state.conflicts.length;
  return isUnchanged ? state : { edits, conflicts };
}

export async function loadSyncQueue(documents: DocumentStore): Promise<SyncQueue> {
  const initialState: SyncQueueState = { edits: [], conflicts: [] };
  const { store, commit, commitBestEffort } = await loadDurableStore(
    documents,
    'syncQueue',
    initialState,
  );

  return {
    store,
    addEdit: edit => commit(({ edits }) => ({ edits: appendEdit(edits, edit) })),
    retryEdit: edit => commit(({ edits }) => ({ edits: setRejection(edits, edit, null) })),
    dismissEdit: edit => commit(state => dismissEdit(state, edit)),
    retainBands: bandIds => commitBestEffort(state => retainBands(state, bandIds)),
    // A full disk must not stop the queue from draining. If the server's answer is not stored,
    // the edit is sent again after a restart, and the server repeats its answer.
    completeEdit: (edit, conflict) =>
      commitBestEffort(state => completeEdit(state, edit, conflict)),
    rejectEdit: (edit, code) =>
      commitBestEffort(({ edits }) => ({ edits: setRejection(edits, edit, code) })),
  };
}
