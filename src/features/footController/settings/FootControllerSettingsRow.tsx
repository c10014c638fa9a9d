import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsLinkRow } from '../../../components';
import { useConnectionState } from '../contexts';

export function FootControllerSettingsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isConnected = useConnectionState() === 'connected';
  return (
    <SettingsLinkRow
      label={t('footController.settingsLabel')}
      value={t('footController.title')}
      detail={isConnected ? t('footController.connection.connected') : undefined}
      onPress={onPress}
    />
  );
}
