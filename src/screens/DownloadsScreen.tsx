import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../components';
import { DownloadList } from '../features/downloads';
import type { ScreenProps } from './routes';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader label={t('settings.title')} onBack={navigation.goBack} />
      <DownloadList />
    </Screen>
  );
}
