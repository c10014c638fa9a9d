import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DestructiveButton, useAsyncAction, useShareText } from '../../components';
import { translateErrorCode } from '../../i18n';
import type { PendingEdit } from '../../sync';
import { useSyncService } from '../syncStatus';
import { getEntityHandler } from './entityHandlers';
import { ReviewItem } from './ReviewItem';
import { useResolveEdit } from './useResolveEdit';

export function RejectedEditItem({ edit }: { edit: PendingEdit }): ReactElement {
  const { t } = useTranslation();
  const { content } = useSyncService();
  const shareText = useShareText();
  const retry = useAsyncAction(() => content.queue.retryEdit(edit));
  const resolution = useResolveEdit(edit);
  const handler = getEntityHandler(edit.entityType);
  const name = handler.getName(edit.entity);

  return (
    <ReviewItem
      label={t(
        edit.isDeletion ? 'pendingChanges.rejectedDeletionLabel' : 'pendingChanges.rejectedLabel',
      )}
      name={name}
      explanation={translateErrorCode(t, edit.rejectionCode ?? 'unknown')}
      errorMessage={retry.errorMessage ?? resolution.errorMessage}
    >
      {edit.rejectionCode !== 'forbidden' && !edit.isDeletion && (
        <Button
          variant="outlined"
          isCompact
          label={t('pendingChanges.keepCopy.stored')}
          onPress={() => resolution.execute(edit.entity)}
        />
      )}
      <Button variant="outlined" isCompact label={t('common.tryAgain')} onPress={retry.execute} />
      <Button
        variant="outlined"
        isCompact
        label={t('pendingChanges.shareAsText')}
        onPress={() => shareText(handler.formatAsText(edit.entity, content))}
      />
      <DestructiveButton
        label={t('common.discard')}
        title={t('pendingChanges.discardTitle')}
        message={t('pendingChanges.discardMessage', { name })}
        confirmLabel={t('common.discard')}
        onConfirm={() => content.queue.dismissEdit(edit)}
      />
    </ReviewItem>
  );
}
