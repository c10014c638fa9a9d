import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, EmptyState, ErrorText, useAsyncAction } from '../../../components';
import { useBluetoothError, useFootControllerService } from '../contexts';
import { OpenSettingsButton } from './OpenSettingsButton';
import { ScanResults } from './ScanResults';

const ICONS_BY_STATE = {
  unpaired: Bluetooth,
  notFound: BluetoothSearching,
  off: BluetoothOff,
  denied: BluetoothOff,
  unsupported: BluetoothOff,
};

export function PairingView(): ReactElement {
  const { t } = useTranslation();
  const { scanStore, startScan, resetScan } = useFootControllerService();
  const { phase, devices } = useStore(scanStore);
  const bluetoothError = useBluetoothError();
  const scan = useAsyncAction(startScan);

  useEffect(() => resetScan, [resetScan]);

  if (phase === 'scanning' || devices.length > 0) {
    return (
      <ScanResults devices={devices} isScanning={phase === 'scanning'} onScan={scan.execute} />
    );
  }

  const state = bluetoothError ?? (phase === 'finished' ? 'notFound' : 'unpaired');
  return (
    <EmptyState
      icon={ICONS_BY_STATE[state]}
      title={t(`footController.states.${state}.title`)}
      message={t(`footController.states.${state}.message`)}
    >
      {state === 'denied' && <OpenSettingsButton />}
      {state !== 'unsupported' && (
        <Button
          label={t(state === 'unpaired' ? 'footController.scan' : 'footController.scanAgain')}
          variant={state === 'denied' ? 'outlined' : 'filled'}
          isLoading={scan.isPending}
          onPress={scan.execute}
        />
      )}
      <ErrorText message={scan.errorMessage} />
    </EmptyState>
  );
}
