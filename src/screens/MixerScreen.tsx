import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../components';
import { MonitorMix } from '../features/mixer';
import type { ScreenProps } from './routes';

export function MixerScreen({ navigation }: ScreenProps<'Mixer'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader label={t('common.back')} onBack={navigation.goBack} />
      <MonitorMix />
    </Screen>
  );
}
