import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '../../components';

export function MissingSongView({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isFullWidth>
      <ScreenHeader label={t('songs.title')} onBack={onBack} />
      <EmptyState
        icon={Music}
        title={t('chartView.missing.title')}
        message={t('chartView.missing.message')}
      >
        <Button label={t('chartView.missing.action')} onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
