import { useStore } from 'zustand';

import type { ConflictNotice, PendingEdit } from '../../sync';
import { useSyncService } from '../syncStatus';

interface PendingChanges {
  /** Several queued edits of one entity count once. */
  pendingCount: number;
  reviewCount: number;
  rejectedEdits: PendingEdit[];
  conflicts: ConflictNotice[];
}

export function usePendingChanges(): PendingChanges {
  const { edits, conflicts } = useStore(useSyncService().content.queue.store);
  const queuedEdits = edits.filter(edit => edit.rejectionCode === null);
  const rejectedEdits = edits.filter(edit => edit.rejectionCode !== null);
  return {
    pendingCount: new Set(queuedEdits.map(edit => edit.entity.id)).size,
    reviewCount: rejectedEdits.length + conflicts.length,
    rejectedEdits,
    conflicts,
  };
}
