import { createContext } from 'react';
import { useStore } from 'zustand';

import type { BluetoothStatus, MidiDevice } from '../../platform/midi';
import { useRequiredContext } from '../../utils/useRequiredContext';
import type { FootControllerService } from './service/footControllerService';
import type { ConnectionState } from './service/pedalConnection';

export type BluetoothError = Exclude<BluetoothStatus, 'ready'>;

export const FootControllerContext = createContext<FootControllerService | null>(null);

export function useFootControllerService(): FootControllerService {
  return useRequiredContext(FootControllerContext);
}

export function usePairedDevice(): MidiDevice | null {
  return useStore(useFootControllerService().settingsStore, settings => settings.device);
}

export function useConnectionState(): ConnectionState {
  return useStore(useFootControllerService().connectionStore);
}

export function useBluetoothError(): BluetoothError | null {
  const status = useStore(useFootControllerService().bluetoothStore);
  return status === 'ready' ? null : status;
}
