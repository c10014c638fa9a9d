import {
  type EventSubscription,
  Linking,
  type Permission,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import BleManager, { BleScanMode, type BleState, type Peripheral } from 'react-native-ble-manager';

import type { Unsubscribe } from '../device';
import {
  type BluetoothStatus,
  type MidiConnectionListener,
  type MidiDevice,
  type MidiInput,
  parseBleMidiPacket,
} from '../midi';

const SERVICE_UUID = '03B80E5A-EDE8-4B33-A751-6CE34EC4C700';
const CHARACTERISTIC_UUID = '7772E5DB-3868-4112-A1A9-F2669D106BF3';
const ANDROID_12_API_LEVEL = 31;
const CONNECT_TIMEOUT_MS = 10_000;
// The first read can open the system's pairing dialog, which stays for 30 s.
const SUBSCRIBE_TIMEOUT_MS = 35_000;

// The other states are transitional.
const STATUSES_BY_STATE: Partial<Record<`${BleState}`, BluetoothStatus>> = {
  on: 'ready',
  off: 'off',
  // iOS invalidates every connection in this state.
  resetting: 'off',
  unauthorized: 'denied',
  unsupported: 'unsupported',
};

function listAndroidPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

function subscribeToStatus(listener: (status: BluetoothStatus) => void): Unsubscribe {
  let lastStatus: BluetoothStatus | undefined;
  const subscription = BleManager.onDidUpdateState(({ state }) => {
    const status = STATUSES_BY_STATE[state];
    // `checkState` also emits this event, with an unchanged state.
    if (!status || status === lastStatus) return;
    lastStatus = status;
    listener(status);
  });
  return () => subscription.remove();
}

/** iOS reports the state `unknown` until the user has answered the permission prompt. */
function waitForStatus(): Promise<BluetoothStatus> {
  let unsubscribe: Unsubscribe;
  return new Promise<BluetoothStatus>((resolve, reject) => {
    unsubscribe = subscribeToStatus(resolve);
    BleManager.checkState().then(state => {
      const status = STATUSES_BY_STATE[state];
      if (status) resolve(status);
    }, reject);
  }).finally(() => unsubscribe());
}

function convertPeripheral({ id, name, advertising }: Peripheral): MidiDevice {
  return { id, name: name || advertising?.localName || null };
}

interface Connection {
  /** Rejects on a failure, on a timeout and on `close`. */
  ready: Promise<void>;
  close(): void;
}

function openConnection(deviceId: string, listener: MidiConnectionListener): Connection {
  let state: 'connecting' | 'connected' | 'closed' = 'connecting';
  let timeoutId = setTimeout(closeConnection, CONNECT_TIMEOUT_MS);
  let rejectReady: (error: unknown) => void;
  const subscriptions = [
    BleManager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
      if (peripheral !== deviceId || characteristic.toUpperCase() !== CHARACTERISTIC_UUID) return;
      parseBleMidiPacket(value).forEach(message => listener.onMessage(message));
    }),
    BleManager.onDisconnectPeripheral(({ peripheral }) => {
      // While connecting, the event may belong to the previous connection to the same device.
      if (peripheral !== deviceId || state !== 'connected') return;
      closeConnection();
      listener.onDisconnect();
    }),
  ];

  function closeConnection(): void {
    if (state === 'closed') return;
    state = 'closed';
    clearTimeout(timeoutId);
    subscriptions.forEach(subscription => subscription.remove());
    rejectReady(new Error(`Connecting to deviceId=${deviceId} timed out or was cancelled`));
    // It rejects if the system has already released the device.
    BleManager.disconnect(deviceId).catch(() => undefined);
  }

  async function subscribeToPackets(): Promise<void> {
    await BleManager.connect(deviceId);
    if (state === 'closed') return;
    clearTimeout(timeoutId);
    timeoutId = setTimeout(closeConnection, SUBSCRIBE_TIMEOUT_MS);
    await BleManager.retrieveServices(deviceId, [SERVICE_UUID]);
    await BleManager.read(deviceId, SERVICE_UUID, CHARACTERISTIC_UUID);
    await BleManager.startNotification(deviceId, SERVICE_UUID, CHARACTERISTIC_UUID);
    if (state === 'connecting') state = 'connected';
    clearTimeout(timeoutId);
  }

  const ready = new Promise<void>((resolve, reject) => {
    rejectReady = reject;
    subscribeToPackets().then(resolve, (error: unknown) => {
      reject(new Error(`Cannot connect to deviceId=${deviceId}: ${String(error)}`));
      closeConnection();
    });
  });
  return { ready, close: closeConnection };
}

export function createNativeMidiInput(): MidiInput {
  let startResult: Promise<boolean> | undefined;
  let scanSubscription: EventSubscription | undefined;
  let connection: Connection | undefined;

  async function getStatus(): Promise<BluetoothStatus> {
    const grants = await Promise.all(
      listAndroidPermissions().map(permission => PermissionsAndroid.check(permission)),
    );
    if (grants.includes(false)) return 'denied';
    // `start` shows the permission prompt on iOS, and rejects on Android without an adapter.
    startResult ??= BleManager.start({ showAlert: false }).then(
      () => true,
      () => false,
    );
    return (await startResult) ? waitForStatus() : 'unsupported';
  }

  function stopScan(): void {
    if (!scanSubscription) return;
    scanSubscription.remove();
    scanSubscription = undefined;
    // It rejects if Bluetooth is off, which has already ended the scan.
    BleManager.stopScan().catch(() => undefined);
  }

  return {
    getStatus,
    subscribeToStatus,
    stopScan,
    async requestAccess() {
      const permissions = listAndroidPermissions();
      if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
      return getStatus();
    },
    openSettings: () => Linking.openSettings(),
    async startScan(onDevice) {
      stopScan();
      const reportDevice = (peripheral: Peripheral): void =>
        onDevice(convertPeripheral(peripheral));
      scanSubscription = BleManager.onDiscoverPeripheral(reportDevice);
      await BleManager.scan({ serviceUUIDs: [SERVICE_UUID], scanMode: BleScanMode.LowLatency });
      // A device that the system is already connected to does not advertise.
      // Android ignores the UUID here, and `connect` rejects for a device without the service.
      (await BleManager.getConnectedPeripherals([SERVICE_UUID])).forEach(reportDevice);
    },
    connect(deviceId, listener) {
      connection?.close();
      connection = openConnection(deviceId, listener);
      return connection.ready;
    },
    disconnect: () => connection?.close(),
  };
}
