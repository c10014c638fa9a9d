import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../components';
import { FootControllerView } from '../features/footController';
import type { ScreenProps } from './routes';

export function FootControllerScreen({ navigation }: ScreenProps<'FootController'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader label={t('settings.title')} onBack={navigation.goBack} />
      <FootControllerView />
    </Screen>
  );
}
