import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../api';
import { Banner } from '../../components';
import { useSyncError } from '../syncStatus';

export function ConnectionBanner({ pendingCount }: { pendingCount: number }): ReactElement | null {
  const { t } = useTranslation();
  const error = useSyncError();

  if (isConnectionError(error)) {
    const message =
      pendingCount > 0
        ? t('pendingChanges.offlineWithEdits', { count: pendingCount })
        : t('pendingChanges.offline');
    return <Banner icon={CloudOff} message={message} />;
  }
  if (error !== null && pendingCount > 0) {
    return <Banner icon={CloudOff} message={t('pendingChanges.serverFailure')} />;
  }
  return null;
}
