import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '../../components';
import type { MixerBus } from '../../platform/mixer';
import { getBusLabels } from './labels';

interface BusListProps {
  buses: MixerBus[];
  selectedNumber?: number;
  onSelect: (busNumber: number) => void;
}

export function BusList({ buses, selectedNumber, onSelect }: BusListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('mixer.myBus')}>
      {buses.map(bus => (
        <OptionRow
          key={bus.number}
          {...getBusLabels(t, bus)}
          isSelected={bus.number === selectedNumber}
          onPress={() => onSelect(bus.number)}
        />
      ))}
    </View>
  );
}
