import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components';
import { sizes } from '../../theme';
import { useIsDownloaded } from './contexts';

export function DownloadIndicator({ entityId }: { entityId: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsDownloaded(entityId)) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={t('downloads.availableOffline')}>
      <Icon source={CircleArrowDown} color="textSecondary" size={sizes.smallIcon} />
    </View>
  );
}
