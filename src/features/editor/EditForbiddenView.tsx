import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '../../components';

export function EditForbiddenView({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader variant="close" label={t('editor.editSong')} onBack={onBack} />
      <EmptyState
        icon={Lock}
        title={t('editor.forbidden.title')}
        message={t('editor.forbidden.message')}
      >
        <Button label={t('common.back')} onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
