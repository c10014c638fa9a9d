import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import type { ConflictNotice, PendingEdit } from '../../../sync';
import { useSyncService } from '../../syncStatus';

function countRejectedEdits(
  { edits, conflicts }: { edits: PendingEdit[]; conflicts: ConflictNotice[] },
  playlistId: string,
): number {
  const refusedEdits = edits.filter(edit => edit.rejectionCode !== null);
  const losingEdits = conflicts.flatMap(({ edit, winner }) => (winner === 'stored' ? [edit] : []));
  return [...refusedEdits, ...losingEdits].filter(edit => edit.entity.id === playlistId).length;
}

/** A rejected edit is undone on screen, and the live screen has no sync banner to explain that. */
export function useRejectedEditToast(playlistId: string): void {
  const { t } = useTranslation();
  const { store } = useSyncService().content.queue;

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (countRejectedEdits(state, playlistId) > countRejectedEdits(previousState, playlistId))
          showToast(t('live.editRejected'));
      }),
    [playlistId, store, t],
  );
}
