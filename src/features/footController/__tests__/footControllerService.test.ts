import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createTestStorage } from '../../../../dev/testing/testServices';
import { createFootControllerService } from '../service/footControllerService';
import { RECONNECT_DELAY_MS } from '../service/pedalConnection';
import { createPairedPlatform, DEVICE } from './pairedPlatform';

async function startService(platform = createFakePlatform()) {
  const service = await createFootControllerService(
    platform,
    createTestStorage(platform.fileSystem),
  );
  await jest.advanceTimersByTimeAsync(0);
  return { service, ...platform };
}

async function startPairedService() {
  return startService((await createPairedPlatform()).platform);
}

beforeEach(() => jest.useFakeTimers());

it('does not read the Bluetooth status before the first scan', async () => {
  const platform = createFakePlatform();
  const getStatus = jest.spyOn(platform.midiInput, 'getStatus');

  await startService(platform);
  platform.appLifecycle.setForeground(false);
  platform.appLifecycle.setForeground(true);

  expect(getStatus).not.toHaveBeenCalled();
});

it('connects to the paired pedal after a restart', async () => {
  const { midiInput } = await startPairedService();

  expect(midiInput.isConnected()).toBe(true);
});

it('reconnects when the pedal is in range again', async () => {
  const { service, midiInput } = await startPairedService();
  midiInput.setInRange(false);
  await jest.advanceTimersByTimeAsync(5 * RECONNECT_DELAY_MS);
  expect(service.connectionStore.getState()).toBe('lost');

  midiInput.setInRange(true);
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(service.connectionStore.getState()).toBe('connected');
});

it('reconnects when Bluetooth is turned on again', async () => {
  const { midiInput } = await startPairedService();
  midiInput.setStatus('off');

  midiInput.setStatus('ready');

  expect(midiInput.isConnected()).toBe(true);
});

it('detects a permission granted in the background', async () => {
  const { service, midiInput, appLifecycle } = await startService();
  jest.spyOn(midiInput, 'requestAccess').mockResolvedValue('denied');
  await service.startScan();

  appLifecycle.setForeground(false);
  appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(service.bluetoothStore.getState()).toBe('ready');
});

it.each(['forgetDevice', 'stop'] as const)('stops reconnecting after %s', async method => {
  const { service, midiInput } = await startPairedService();
  midiInput.setInRange(false);

  service[method]();
  midiInput.setInRange(true);
  await jest.advanceTimersByTimeAsync(5 * RECONNECT_DELAY_MS);

  expect(midiInput.isConnected()).toBe(false);
});

it('does not store a pedal that fails to connect', async () => {
  const { service, midiInput } = await startService();
  midiInput.setInRange(false);

  await expect(service.pairDevice(DEVICE)).resolves.toBe(false);

  expect(service.settingsStore.getState().device).toBeNull();
});
