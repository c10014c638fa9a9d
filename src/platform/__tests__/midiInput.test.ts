import { PermissionsAndroid, Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';

import { createFakeMidiInput } from '../../../dev/fakes/fakeMidiInput';
import { createNativeMidiInput } from '../native/nativeMidiInput';

jest.mock('react-native-ble-manager', () => ({
  __esModule: true,
  default: {},
  BleScanMode: { LowLatency: 2 },
}));

const DEVICE = { id: 'stage-pedal', name: 'Stage pedal' };
const MESSAGE = { type: 'cc', number: 64, value: 127 } as const;
const CHARACTERISTIC_UUID = '7772e5db-3868-4112-a1a9-f2669d106bf3';

function createEvent() {
  const listeners = new Set<(event: object) => void>();
  const subscribe = (listener: (event: object) => void) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return Object.assign(subscribe, {
    emit: (event: object) => listeners.forEach(listener => listener(event)),
  });
}

function mockBleManager() {
  const createMethod = (result?: unknown) => jest.fn().mockResolvedValue(result);
  const manager = {
    start: createMethod(),
    checkState: createMethod('on'),
    scan: createMethod(),
    stopScan: createMethod(),
    getConnectedPeripherals: createMethod([]),
    connect: createMethod(),
    disconnect: createMethod(),
    retrieveServices: createMethod(),
    read: createMethod([]),
    startNotification: createMethod(),
    onDidUpdateState: createEvent(),
    onDiscoverPeripheral: createEvent(),
    onDisconnectPeripheral: createEvent(),
    onDidUpdateValueForCharacteristic: createEvent(),
  };
  Object.assign(BleManager, manager);
  return manager;
}

function createListener() {
  return { onMessage: jest.fn(), onDisconnect: jest.fn() };
}

function createNativeFixture() {
  const manager = mockBleManager();
  return {
    manager,
    input: createNativeMidiInput(),
    advertiseDevice: () => manager.onDiscoverPeripheral.emit({ ...DEVICE, advertising: {} }),
    dropConnection: () => manager.onDisconnectPeripheral.emit({ peripheral: DEVICE.id }),
    sendMessage: () =>
      manager.onDidUpdateValueForCharacteristic.emit({
        peripheral: DEVICE.id,
        characteristic: CHARACTERISTIC_UUID,
        value: [0x80, 0x80, 0xb0, 0x40, 0x7f],
      }),
  };
}

function createFakeFixture() {
  const input = createFakeMidiInput();
  return {
    input,
    advertiseDevice: () => input.setInRange(true),
    dropConnection: () => input.setInRange(false),
    sendMessage: () => input.emitMessage(MESSAGE),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['native', createNativeFixture],
  ['fake', createFakeFixture],
])('%s MidiInput', (_name, createFixture) => {
  it('reports an advertising device', async () => {
    const { input, advertiseDevice } = createFixture();
    const onDevice = jest.fn();
    await input.startScan(onDevice);

    advertiseDevice();

    expect(onDevice).toHaveBeenCalledWith(DEVICE);
  });

  it('delivers a message once after connecting twice', async () => {
    const { input, sendMessage } = createFixture();
    const listener = createListener();
    await input.connect(DEVICE.id, listener);
    await input.connect(DEVICE.id, listener);

    sendMessage();

    expect(listener.onMessage.mock.calls).toEqual([[MESSAGE]]);
  });

  it('reports a lost connection', async () => {
    const { input, dropConnection } = createFixture();
    const listener = createListener();
    await input.connect(DEVICE.id, listener);

    dropConnection();

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('reports nothing after disconnect', async () => {
    const { input, dropConnection, sendMessage } = createFixture();
    const listener = createListener();
    await input.connect(DEVICE.id, listener);

    input.disconnect();
    sendMessage();
    dropConnection();

    expect(listener.onMessage).not.toHaveBeenCalled();
    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });
});

describe('native adapter', () => {
  it('does not start Bluetooth before access is requested', () => {
    const { input, manager } = createNativeFixture();

    input.subscribeToStatus(jest.fn());
    input.stopScan();
    input.disconnect();

    expect(manager.start).not.toHaveBeenCalled();
  });

  it('waits for the answer to the iOS permission prompt', async () => {
    const { input, manager } = createNativeFixture();
    manager.checkState.mockResolvedValue('unknown');
    const status = input.requestAccess();
    await jest.advanceTimersByTimeAsync(0);

    manager.onDidUpdateState.emit({ state: 'unauthorized' });

    await expect(status).resolves.toBe('denied');
  });

  it.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('on Android API %i reports the refusal of %j', async (apiLevel, expectedNames) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    const request = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(jest.fn());

    await expect(createNativeFixture().input.requestAccess()).resolves.toBe('denied');

    expect(request).toHaveBeenCalledWith(expectedNames.map(name => `android.permission.${name}`));
  });

  it('lists a device that the system is already connected to', async () => {
    const { input, manager } = createNativeFixture();
    const onDevice = jest.fn();
    manager.getConnectedPeripherals.mockResolvedValue([DEVICE]);

    await input.startScan(onDevice);

    expect(onDevice).toHaveBeenCalledWith(DEVICE);
  });

  it('cancels a connection attempt after its timeout', async () => {
    const { input, manager } = createNativeFixture();
    manager.connect.mockReturnValue(new Promise(() => undefined));
    const result = input.connect(DEVICE.id, createListener()).catch(String);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toContain('timed out');
    expect(manager.disconnect).toHaveBeenCalledWith(DEVICE.id);
  });

  it('releases a device that has no MIDI characteristic', async () => {
    const { input, manager } = createNativeFixture();
    manager.read.mockRejectedValue('Characteristic not found');

    await expect(input.connect(DEVICE.id, createListener())).rejects.toThrow('not found');

    expect(manager.disconnect).toHaveBeenCalledWith(DEVICE.id);
  });
});
