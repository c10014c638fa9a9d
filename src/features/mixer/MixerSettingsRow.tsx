import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SettingsLinkRow } from '../../components';
import { useMixerService } from './MixerContext';

export function MixerSettingsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const model = useStore(useMixerService().selection, ({ mixer }) => mixer?.model);
  return (
    <SettingsLinkRow
      label={t('mixer.mixer')}
      value={t('mixer.title')}
      detail={model}
      onPress={onPress}
    />
  );
}
