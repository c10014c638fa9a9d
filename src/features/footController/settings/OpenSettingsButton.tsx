import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useErrorToast } from '../../../components';
import { usePlatform } from '../../../platform';

export function OpenSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { midiInput } = usePlatform();
  const showError = useErrorToast();
  return (
    <Button
      label={t('footController.openSettings')}
      onPress={() => midiInput.openSettings().catch(showError)}
    />
  );
}
