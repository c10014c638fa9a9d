import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getFader = () => screen.getByLabelText('Lead vocal');

function incrementFader() {
  fireEvent(getFader(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
}

async function openMixerScreen(platform = createFakePlatform()) {
  await renderApp({ platform });
  await openTab('Settings');
  await pressButton(/Monitor mix/);
  return platform;
}

async function openFaders() {
  const platform = await openMixerScreen();
  await advanceTime(2_000);
  await pressButton(/Main hall/);
  await advanceTime(500);
  fireEvent.press(screen.getByText('Keys in-ear'));
  await advanceTime(500);
  return { platform, mixer: platform.mixerClient.mixer };
}

it('raises a send by 1 dB for a screen reader', async () => {
  const { mixer } = await openFaders();

  incrementFader();
  await advanceTime(200);

  expect(getFader()).toHaveAccessibilityValue({ text: '+1.0 dB' });
  expect(mixer.getValue('/ch/01/mix/03/level')).toBeCloseTo(0.775);
});

it('remembers the mixer and the bus after a restart', async () => {
  const { platform } = await openFaders();
  screen.unmount();

  await openMixerScreen(platform);
  await advanceTime(500);

  expect(screen.getByLabelText('My bus, Keys in-ear, Bus 3')).toBeOnTheScreen();
  expect(getFader()).toBeEnabled();
});

it('asks for the bus again when another mixer replies at the remembered address', async () => {
  const { platform, mixer } = await openFaders();
  screen.unmount();
  mixer.setName('Club');

  await openMixerScreen(platform);
  await advanceTime(1_000);

  expect(screen.getByText('Choose your bus')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Lead vocal')).toBeNull();
});

it('discards an unsent level and disables the faders when the bus changes', async () => {
  const { mixer } = await openFaders();
  await pressButton(/My bus/);

  incrementFader();
  fireEvent.press(screen.getByText('Guitar wedge'));

  expect(getFader()).toBeDisabled();
  await advanceTime(2_000);
  expect(mixer.writes).toEqual([]);
});

it.each([
  ['the screen closes', () => pressButton('Back')],
  [
    'the app is in the background',
    ({ appLifecycle }) => act(() => appLifecycle.setForeground(false)),
  ],
])('stops all traffic when %s', async (_, leaveScreen) => {
  const { platform, mixer } = await openFaders();

  await leaveScreen(platform);
  const packetCount = mixer.getPacketCount();
  await advanceTime(10_000);

  expect(mixer.getPacketCount()).toBe(packetCount);
});

it('reads the levels again before it enables the faders in the foreground', async () => {
  const { platform, mixer } = await openFaders();
  act(() => platform.appLifecycle.setForeground(false));
  mixer.setValue('/ch/01/mix/03/level', { tag: 'f', value: 0.5 });

  act(() => platform.appLifecycle.setForeground(true));

  expect(getFader()).toBeDisabled();
  await advanceTime(500);
  expect(getFader()).toHaveAccessibilityValue({ text: '−10.0 dB' });
});

it('links to the settings and sends nothing when local network access is denied', async () => {
  const platform = createFakePlatform();
  platform.localNetwork.setAccessGranted(false);
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openMixerScreen(platform);
  await advanceTime(2_000);

  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(platform.mixerClient.mixer.getPacketCount()).toBe(0);
});
