import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../components';
import { MonitorMix } from '../features/mixer';
import type { ScreenProps } from './routes';

export function MixerScreen({ navigation }: ScreenProps<'Mixer'>): ReactElement {
  const { t } = useTranslation();
  const isFromSettings = navigation.getState().routes.at(-2)?.name === 'Tabs';
  return (
    <Screen>
      <ScreenHeader
        label={t(isFromSettings ? 'settings.title' : 'common.back')}
        onBack={navigation.goBack}
      />
      <MonitorMix />
    </Screen>
  );
}
