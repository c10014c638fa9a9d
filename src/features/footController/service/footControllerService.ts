import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Platform } from '../../../platform';
import type { BluetoothStatus, MidiDevice } from '../../../platform/midi';
import type { UserStorage } from '../../../storage';
import { type ConnectionState, createPedalConnection } from './pedalConnection';
import { createPedalMapper, type PedalMapper, type PedalSettings } from './pedalMapper';
import { createPedalScanner, type ScanState } from './pedalScanner';

export interface FootControllerService {
  settingsStore: StoreApi<PedalSettings>;
  /** Null until the user scans or has a paired pedal, since reading it can show a prompt. */
  bluetoothStore: StoreApi<BluetoothStatus | null>;
  connectionStore: StoreApi<ConnectionState>;
  scanStore: StoreApi<ScanState>;
  mapper: PedalMapper;
  /** Asks for the Bluetooth permission, and scans if Bluetooth is ready. */
  startScan(): Promise<void>;
  resetScan(): void;
  /** Resolves with whether the device connected. */
  pairDevice(device: MidiDevice): Promise<boolean>;
  forgetDevice(): void;
  stop(): void;
}

export async function createFootControllerService(
  { midiInput, appLifecycle }: Pick<Platform, 'midiInput' | 'appLifecycle'>,
  storage: UserStorage,
): Promise<FootControllerService> {
  const settingsStore = await storage.loadPersistedStore<PedalSettings>('footController', {
    device: null,
    mappings: [],
  });
  const bluetoothStore = createStore<BluetoothStatus | null>(() => null);
  const mapper = createPedalMapper(settingsStore);
  const connection = createPedalConnection(midiInput, mapper.handleMessage);
  const scanner = createPedalScanner(midiInput);
  let isStopped = false;

  function releaseBluetooth(): void {
    scanner.reset();
    connection.close();
  }

  function applyStatus(status: BluetoothStatus): void {
    if (isStopped) return;
    bluetoothStore.setState(status);
    if (status !== 'ready') return releaseBluetooth();
    const { device } = settingsStore.getState();
    if (device) connection.keepOpen(device.id);
  }

  function refreshStatus(): void {
    if (!settingsStore.getState().device && bluetoothStore.getState() === null) return;
    midiInput.getStatus().then(applyStatus, () => applyStatus('unsupported'));
  }

  async function startScan(): Promise<void> {
    const status = await midiInput.requestAccess();
    applyStatus(status);
    if (status === 'ready' && !isStopped) await scanner.start();
  }

  async function pairDevice(device: MidiDevice): Promise<boolean> {
    scanner.finish();
    await connection.open(device.id);
    const isConnected = connection.store.getState() === 'connected';
    if (isConnected) settingsStore.setState({ device });
    return isConnected;
  }

  const subscriptions = [
    midiInput.subscribeToStatus(applyStatus),
    // Android reports no event when the user grants the permission in the system settings.
    appLifecycle.subscribe(isForeground => isForeground && refreshStatus()),
    connection.store.subscribe(() => mapper.setLearningAction(null)),
  ];
  refreshStatus();

  return {
    settingsStore,
    bluetoothStore,
    connectionStore: connection.store,
    scanStore: scanner.store,
    mapper,
    startScan,
    resetScan: scanner.reset,
    pairDevice,
    forgetDevice() {
      settingsStore.setState({ device: null });
      releaseBluetooth();
    },
    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      releaseBluetooth();
    },
  };
}
