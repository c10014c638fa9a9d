import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, SettingsLinkRow } from '../../components';
import type { MixerBus } from '../../platform/mixer';
import { BusList } from './BusList';
import { getBusLabels } from './labels';
import { useMixerService } from './MixerContext';

export function BusRow({ bus, buses }: { bus: MixerBus; buses: MixerBus[] }): ReactElement {
  const { t } = useTranslation();
  const { selectBus } = useMixerService();
  const [isOpen, setIsOpen] = useState(false);
  const { title, subtitle } = getBusLabels(t, bus);

  function selectAndClose(busNumber: number): void {
    selectBus(busNumber);
    setIsOpen(false);
  }

  return (
    <>
      <SettingsLinkRow
        label={t('mixer.myBus')}
        value={title}
        detail={subtitle}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('mixer.chooseBus')}
        layout="rows"
      >
        <BusList buses={buses} selectedNumber={bus.number} onSelect={selectAndClose} />
      </BottomSheet>
    </>
  );
}
