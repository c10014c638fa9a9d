import { createStore } from 'zustand/vanilla';

import type {
  BluetoothStatus,
  MidiConnectionListener,
  MidiDevice,
  MidiInput,
  MidiMessage,
} from '../../src/platform/midi';

const PEDAL: MidiDevice = { id: 'stage-pedal', name: 'Stage pedal' };

/** One pedal named "Stage pedal". Initially it is in range and Bluetooth is ready. */
export interface FakeMidiInput extends MidiInput {
  setStatus(status: BluetoothStatus): void;
  setInRange(isInRange: boolean): void;
  /** Does nothing while the pedal is not connected. */
  emitMessage(message: MidiMessage): void;
  /** Presses and releases a momentary switch. */
  pressSwitch(controllerNumber: number): void;
  isConnected(): boolean;
  isScanning(): boolean;
  hasOpenedSettings(): boolean;
}

export function createFakeMidiInput(): FakeMidiInput {
  const statusStore = createStore<BluetoothStatus>(() => 'ready');
  let connectionListener: MidiConnectionListener | null = null;
  let scanListener: ((device: MidiDevice) => void) | null = null;
  let isPedalInRange = true;
  let hasOpenedSettings = false;

  const isReachable = (): boolean => isPedalInRange && statusStore.getState() === 'ready';

  function reportReachability(): void {
    if (isReachable()) return scanListener?.(PEDAL);
    const listener = connectionListener;
    connectionListener = null;
    listener?.onDisconnect();
  }

  return {
    requestAccess: async () => statusStore.getState(),
    getStatus: async () => statusStore.getState(),
    subscribeToStatus: listener => statusStore.subscribe(status => listener(status)),
    async openSettings() {
      hasOpenedSettings = true;
    },
    async startScan(onDevice) {
      scanListener = onDevice;
      reportReachability();
    },
    stopScan() {
      scanListener = null;
    },
    async connect(deviceId, listener) {
      if (deviceId !== PEDAL.id || !isReachable()) {
        throw new Error(`deviceId=${deviceId} is unreachable`);
      }
      connectionListener = listener;
    },
    disconnect() {
      connectionListener = null;
    },
    setStatus(status) {
      statusStore.setState(status);
      reportReachability();
    },
    setInRange(isInRange) {
      isPedalInRange = isInRange;
      reportReachability();
    },
    emitMessage: message => connectionListener?.onMessage(message),
    pressSwitch(number) {
      connectionListener?.onMessage({ type: 'cc', number, value: 127 });
      connectionListener?.onMessage({ type: 'cc', number, value: 0 });
    },
    isConnected: () => connectionListener !== null,
    isScanning: () => scanListener !== null,
    hasOpenedSettings: () => hasOpenedSettings,
  };
}
