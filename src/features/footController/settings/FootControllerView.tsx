import type { ReactElement } from 'react';

import { usePairedDevice } from '../contexts';
import { PairedDeviceView } from './PairedDeviceView';
import { PairingView } from './PairingView';

export function FootControllerView(): ReactElement {
  const device = usePairedDevice();
  return device ? <PairedDeviceView device={device} /> : <PairingView />;
}
