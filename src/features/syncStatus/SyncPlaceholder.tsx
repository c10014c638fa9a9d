import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Skeleton, useAsyncAction } from '../../components';
import { translateError } from '../../i18n';
import { useSyncError, useSyncService } from './contexts';

/** Replaces a list that has never synced: a skeleton, or the failure with a retry button. */
export function SyncPlaceholder({ failureTitle }: { failureTitle: string }): ReactElement {
  const { t } = useTranslation();
  const error = useSyncError();
  const retry = useAsyncAction(useSyncService().scheduler.requestSync);

  if (error === null) {
    return <Skeleton />;
  }
  return (
    <EmptyState icon={CloudOff} title={failureTitle} message={translateError(t, error)}>
      <Button label={t('common.tryAgain')} isLoading={retry.isPending} onPress={retry.execute} />
    </EmptyState>
  );
}
