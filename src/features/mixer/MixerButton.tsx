import { useNavigation } from '@react-navigation/native';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import type { ColorName } from '../../theme';

export function MixerButton({ color }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={SlidersVertical}
      color={color}
      label={t('mixer.title')}
      onPress={() => navigation.navigate('Mixer')}
    />
  );
}
