import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../../api';
import { Banner } from '../../../components';
import { useSyncError } from '../../syncStatus';
import { useLiveService, useLiveState } from '../contexts';

/** Offers the search for local sessions to a user who is offline and has never used it. */
export function DiscoveryBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { enableDiscovery } = useLiveService();
  const isEnabled = useLiveState(state => state.isDiscoveryEnabled);
  const isOffline = isConnectionError(useSyncError());
  if (isEnabled || !isOffline) return null;

  return (
    <Banner
      icon={Wifi}
      message={t('live.discovery.message')}
      action={{ label: t('live.discovery.action'), onPress: enableDiscovery }}
    />
  );
}
