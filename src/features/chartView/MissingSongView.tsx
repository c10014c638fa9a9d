import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '../../components';
import { useBackLabel } from './useBackLabel';

export function MissingSongView({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const backLabel = useBackLabel();
  return (
    <Screen isFullWidth>
      <ScreenHeader label={backLabel} onBack={onBack} />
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
