import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { AddressSheet } from './AddressSheet';
import { MixerContent } from './MixerContent';
import { useMixerService } from './MixerContext';

export function MonitorMix(): ReactElement {
  const service = useMixerService();
  const [isAddressOpen, setIsAddressOpen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      service.start();
      return service.stop;
    }, [service]),
  );

  return (
    <>
      <MixerContent onEnterAddress={() => setIsAddressOpen(true)} />
      <AddressSheet isOpen={isAddressOpen} onClose={() => setIsAddressOpen(false)} />
    </>
  );
}
