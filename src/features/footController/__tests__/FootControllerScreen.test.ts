import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { advanceTime, pressOverlayButton, runAction } from '../../live/__tests__/liveApp';
import { SCAN_DURATION_MS } from '../service/pedalScanner';
import { createPairedPlatform } from './pairedPlatform';

async function renderScreen(options: Parameters<typeof renderApp>[0] = {}) {
  const { platform } = await renderApp(options);
  await openTab('Settings');
  await pressButton(/Foot controller/);
  return platform.midiInput;
}

it('says that no pedal was found after the scan', async () => {
  const midiInput = await renderScreen();
  midiInput.setInRange(false);

  await pressButton('Search for pedals');
  await advanceTime(SCAN_DURATION_MS);

  expect(screen.getByText('No pedal found')).toBeOnTheScreen();
});

it('says that Bluetooth is off when it is turned off during a scan', async () => {
  const midiInput = await renderScreen();
  await pressButton('Search for pedals');

  await runAction(() => midiInput.setStatus('off'));

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

it('stops scanning when the screen closes', async () => {
  const midiInput = await renderScreen();
  await pressButton('Search for pedals');

  await pressButton('Back');

  expect(midiInput.isScanning()).toBe(false);
});

it('shows a failed pairing', async () => {
  const midiInput = await renderScreen();
  await pressButton('Search for pedals');
  midiInput.setInRange(false);

  await pressButton(/Stage pedal/);

  expect(screen.getByText(/The pedal did not connect/)).toBeOnTheScreen();
});

it('saves the latching switch of a mapping', async () => {
  await renderScreen(await createPairedPlatform());
  await pressButton(/Next song/);

  fireEvent.press(screen.getByRole('switch', { name: 'Latching pedal' }));

  expect(screen.getByRole('switch', { name: 'Latching pedal' })).toBeChecked();
});

it('removes a mapping', async () => {
  await renderScreen(await createPairedPlatform());
  await pressButton(/Next song/);

  await pressOverlayButton('Remove');

  expect(screen.getByRole('button', { name: /Next song/ })).toHaveTextContent(/Not set/);
});

it('restores the mappings of a forgotten pedal when it is paired again', async () => {
  await renderScreen(await createPairedPlatform());
  await pressButton('Forget');

  await pressButton('Search for pedals');
  await pressButton(/Stage pedal/);

  expect(screen.getByRole('button', { name: /Next song/ })).toHaveTextContent(/CC 0/);
});

it('offers no section actions to a member', async () => {
  await renderScreen({ ...(await createPairedPlatform()), role: 'member' });

  expect(screen.getByText('Next song')).toBeOnTheScreen();
  expect(screen.queryByText('Next section')).toBeNull();
});
