import { useTranslation } from 'react-i18next';

import { type AsyncAction, useAsyncAction } from '../../components';
import type { Entity, PendingEdit } from '../../sync';
import { useSyncService } from '../syncStatus';
import { getEntityHandler } from './entityHandlers';

/** Ends the review of `edit`, after saving the given version, if any, as a new entity. */
export function useResolveEdit(edit: PendingEdit): AsyncAction<[versionToKeep?: Entity]> {
  const { t } = useTranslation();
  const { content } = useSyncService();

  return useAsyncAction(async (versionToKeep?: Entity) => {
    if (versionToKeep) {
      await getEntityHandler(edit.entityType).createCopy(
        versionToKeep,
        t('pendingChanges.copySuffix'),
        content,
      );
    }
    await content.queue.dismissEdit(edit);
  });
}
