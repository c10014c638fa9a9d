import NetInfo from '@react-native-community/netinfo';
import { readFileSync } from 'node:fs';
import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }));

function mockNativeModule(name, methodNames) {
  NativeModules[name] = Object.fromEntries(methodNames.split(' ').map(key => [key, jest.fn()]));
  return NativeModules[name];
}

// The libraries' JavaScript runs unchanged, and reads these native modules when it loads.
const tcp = mockNativeModule(
  'TcpSockets',
  'addListener removeListeners connect listen close write end destroy setNoDelay',
);
const zeroconf = mockNativeModule(
  'RNZeroconf',
  'checkLocalNetworkAccess registerService unregisterService scan stop',
);
const network = jest.requireActual('../native/nativeLocalNetwork').createNativeLocalNetwork();

const CONNECTION = { localAddress: '127.0.0.1', localPort: 50_000 };
const SERVICE = { name: 'kvinta-1', port: 50_000, txt: { id: '1' } };

async function connectSocket() {
  const result = network.connect({ host: '127.0.0.1', port: 50_000 });
  const [id] = tcp.connect.mock.lastCall;
  const emitEvent = (name, fields) => DeviceEventEmitter.emit(name, { id, ...fields });
  emitEvent('connect', { connection: CONNECTION });
  const socket = await result;
  const listener = { onData: jest.fn(), onClose: jest.fn() };
  socket.setListener(listener);
  return { socket, listener, emitEvent };
}

async function startServer(onConnection) {
  const result = network.listen(0, onConnection);
  const [id] = tcp.listen.mock.lastCall;
  DeviceEventEmitter.emit('listening', { id, connection: CONNECTION });
  return { id, server: await result };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('TCP', () => {
  it('delivers the bytes of a chunk undecoded', async () => {
    const { listener, emitEvent } = await connectSocket();

    emitEvent('data', { data: Buffer.from([0xc5]).toString('base64') });

    expect([...listener.onData.mock.lastCall[0]]).toEqual([0xc5]);
  });

  it('ends a socket only after its pending write', async () => {
    const { socket, emitEvent } = await connectSocket();

    socket.write('last frame');
    socket.close();
    expect(tcp.end).not.toHaveBeenCalled();

    emitEvent('written', { msgId: 0 });
    expect(tcp.end).toHaveBeenCalledTimes(1);
  });

  it('destroys a closed socket whose write never completes', async () => {
    const { socket } = await connectSocket();

    socket.write('last frame');
    socket.close();
    jest.advanceTimersByTime(2_000);

    expect(tcp.destroy).toHaveBeenCalledTimes(1);
  });

  it.each(['end', 'error', 'close'])('writes nothing and closes once after "%s"', async name => {
    const { socket, listener, emitEvent } = await connectSocket();

    emitEvent(name);
    socket.write('late frame');
    emitEvent('close');

    expect(tcp.write).not.toHaveBeenCalled();
    expect(listener.onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['connect', () => network.connect({ host: '127.0.0.1', port: 50_000 })],
    ['listen', () => network.listen(50_000, jest.fn())],
  ])('rejects a failed %s', async (methodName, callMethod) => {
    const result = callMethod();

    DeviceEventEmitter.emit('error', { id: tcp[methodName].mock.lastCall[0], error: 'failure' });

    await expect(result).rejects.toThrow('failure');
  });

  it('accepts a socket on the port that the system chose', async () => {
    const { id, server } = await startServer(socket => socket.write('ť'));

    DeviceEventEmitter.emit('connection', { id, info: { id: 5_000, connection: CONNECTION } });

    expect(server.port).toBe(50_000);
    expect(tcp.write).toHaveBeenCalledWith(5_000, Buffer.from('ť').toString('base64'), 0);
  });

  it('closes the native server once while a socket is still open', async () => {
    const { id, server } = await startServer(jest.fn());
    DeviceEventEmitter.emit('connection', { id, info: { id: 5_001, connection: CONNECTION } });

    server.close();
    server.close();

    expect(tcp.close).toHaveBeenCalledTimes(1);
  });
});

describe('mDNS', () => {
  it('withdraws a service once, by the name that the system gave it', async () => {
    zeroconf.registerService.mockResolvedValueOnce({ name: 'kvinta-1 (2)' });

    const unpublishService = network.publishService(SERVICE);
    unpublishService();
    unpublishService();
    await jest.advanceTimersByTimeAsync(0);

    expect(zeroconf.unregisterService.mock.calls).toEqual([['kvinta-1 (2)']]);
  });

  it('lists resolved IPv4 services until they are removed', () => {
    const listener = jest.fn();
    const stopBrowsing = network.browseServices(listener);

    DeviceEventEmitter.emit('RNZeroconfResolved', { ...SERVICE, addresses: ['::1'] });
    DeviceEventEmitter.emit('RNZeroconfResolved', { ...SERVICE, addresses: ['::1', '127.0.0.1'] });
    DeviceEventEmitter.emit('RNZeroconfRemove', SERVICE);
    stopBrowsing();

    expect(listener.mock.calls).toEqual([[[{ ...SERVICE, host: '127.0.0.1' }]], [[]]]);
    expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
  });

  it('scans for the service type that Info.plist declares', () => {
    network.browseServices(jest.fn())();

    const [, type, protocol] = zeroconf.scan.mock.lastCall;
    expect(readFileSync('ios/Kvinta/Info.plist', 'utf8')).toContain(`>_${type}._${protocol}<`);
  });

  it.each([
    ['granted', true],
    ['unknown', true],
    ['denied', false],
  ])('resolves the permission "%s" as %s', async (status, expectedResult) => {
    zeroconf.checkLocalNetworkAccess.mockResolvedValueOnce(status);

    expect(await network.requestAccess()).toBe(expectedResult);
  });
});

it.each([
  [{ ipAddress: '192.168.1.20' }, '192.168.1.20'],
  [{ ipAddress: '0.0.0.0' }, null],
  [{}, null],
  [null, null],
])('reads the Wi-Fi details %j as the address %s', async (details, expectedAddress) => {
  NetInfo.fetch.mockResolvedValueOnce({ details });

  expect(await network.getIpAddress()).toBe(expectedAddress);
});
