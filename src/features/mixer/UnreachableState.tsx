import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, TextButton } from '../../components';
import { useMixerService } from './MixerContext';

const ICONS = { notFound: SlidersVertical, notResponding: WifiOff };

interface UnreachableStateProps {
  reason: keyof typeof ICONS;
  onEnterAddress: () => void;
}

export function UnreachableState({ reason, onEnterAddress }: UnreachableStateProps): ReactElement {
  const { t } = useTranslation();
  const { retry, searchMixers } = useMixerService();
  return (
    <EmptyState icon={ICONS[reason]} title={t(`mixer.${reason}`)} message={t('mixer.networkHint')}>
      <Button label={t('common.tryAgain')} onPress={retry} />
      <Button variant="outlined" label={t('mixer.address.enter')} onPress={onEnterAddress} />
      {reason === 'notResponding' && (
        <TextButton label={t('mixer.findAnother')} onPress={() => searchMixers(null)} />
      )}
    </EmptyState>
  );
}
