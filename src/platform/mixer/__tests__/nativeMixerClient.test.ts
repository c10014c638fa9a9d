import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createSimulatedMixer } from '../../../../dev/fakes/simulatedMixer';

jest.mock('../../native/nativeLocalNetwork', () => ({
  UNSPECIFIED_ADDRESS: '0.0.0.0',
  getWifiAddress: async field => ({ ipAddress: '127.0.0.2', subnet: '255.255.255.252' })[field],
}));

const mixer = createSimulatedMixer('X32', '127.0.0.1');

// The library's JavaScript runs unchanged, and reads this native module when it loads.
NativeModules.UdpSockets = {
  createSocket: jest.fn(),
  close: jest.fn(),
  bind: (_id, _port, address, _options, callback) => callback(null, { address, port: 50_000 }),
  send(id, base64, port, address) {
    if (port !== 10_023) return;
    mixer.handlePacket(Buffer.from(base64, 'base64'), id, reply => {
      const data = Buffer.from(reply).toString('base64');
      DeviceEventEmitter.emit(`udp-${id}-data`, { data, address, port });
    });
  },
};
const { createNativeMixerClient } = jest.requireActual('../../native/nativeMixerClient');

it('discovers a mixer in the Wi-Fi subnet through react-native-udp', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'log').mockImplementation();

  const discovery = createNativeMixerClient().discover(new AbortController().signal);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(await discovery).toMatchObject([{ host: '127.0.0.1', port: 10_023, model: 'X32' }]);
  expect(NativeModules.UdpSockets.close).toHaveBeenCalledTimes(1);
});
