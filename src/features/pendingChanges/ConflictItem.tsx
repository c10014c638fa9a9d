import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import type { ConflictNotice, Entity } from '../../sync';
import { getEntityHandler } from './entityHandlers';
import { ReviewItem } from './ReviewItem';
import { useResolveEdit } from './useResolveEdit';

function getLosingVersion({ winner, overwritten, edit }: ConflictNotice): Entity | null {
  if (winner === 'request') {
    return overwritten;
  }
  return edit.isDeletion ? null : edit.entity;
}

export function ConflictItem({ notice }: { notice: ConflictNotice }): ReactElement {
  const { t } = useTranslation();
  const { edit, winner } = notice;
  const { execute: resolveEdit, errorMessage } = useResolveEdit(edit);
  const losingVersion = getLosingVersion(notice);

  return (
    <ReviewItem
      label={t('pendingChanges.conflictLabel')}
      name={getEntityHandler(edit.entityType).getName(edit.entity)}
      explanation={t(
        `pendingChanges.conflicts.${edit.isDeletion ? 'deletion' : 'update'}.${winner}`,
      )}
      errorMessage={errorMessage}
    >
      {losingVersion && (
        <Button
          variant="outlined"
          isCompact
          label={t(`pendingChanges.keepCopy.${winner}`)}
          onPress={() => resolveEdit(losingVersion)}
        />
      )}
      <Button
        variant="outlined"
        isCompact
        label={t('pendingChanges.dismiss')}
        onPress={resolveEdit}
      />
    </ReviewItem>
  );
}
