import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSong } from '../../../../dev/testing/factories';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';

async function openMetronome(fields = { bpm: 60, timeSignature: '3/4' }) {
  const { platform } = await renderApp({ songs: [createSong(fields)] });
  fireEvent.press(await screen.findByText('Hello'));
  await pressButton('Metronome');
  return platform.audioEngine;
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getDisplayedBpm() {
  return screen.getByRole('slider', { name: 'Tempo' }).props['aria-valuenow'];
}

it('shows the tempo and an uncommon time signature of the song', async () => {
  await openMetronome({ bpm: 140, timeSignature: '11/8' });

  expect(getDisplayedBpm()).toBe(140);
  expect(screen.getByRole('radio', { name: '11/8' })).toBeChecked();
});

it('sets the tempo of a song with no BPM from taps', async () => {
  await openMetronome({ bpm: null });

  for (let tapIndex = 0; tapIndex < 3; tapIndex++) {
    fireEvent.press(screen.getByText('Tap tempo'));
    await advanceTime(750);
  }

  expect(getDisplayedBpm()).toBe(80);
});

it('restores the tempo and time signature of the song', async () => {
  await openMetronome();
  await pressButton('Faster');
  fireEvent.press(screen.getByRole('radio', { name: 'More time signatures' }));
  fireEvent.press(screen.getByRole('radio', { name: '7/8' }));

  await pressButton('Restore the song’s tempo');

  expect(getDisplayedBpm()).toBe(60);
  expect(screen.getByRole('radio', { name: '3/4' })).toBeChecked();
});

it('plays the chosen sound', async () => {
  const audioEngine = await openMetronome();
  await pressButton(/Click/);
  fireEvent.press(screen.getByRole('radio', { name: 'Hi-hat' }));

  await pressButton('Start');
  await advanceTime(500);

  expect(audioEngine.listPlayedClicks()).toMatchObject([{ timbre: 'hiHat' }]);
});

it('shows the beat on the toolbar button after the sheet closes', async () => {
  await openMetronome();
  await pressButton('Start');

  await pressButton('Close');
  await advanceTime(1_500);

  expect(screen.getByRole('button', { name: 'Metronome, playing' })).toHaveTextContent('2');
});

it('stops when the chart closes', async () => {
  const audioEngine = await openMetronome();
  await pressButton('Start');
  await pressButton('Close');
  await advanceTime(500);

  await pressButton(/^Back/);
  await advanceTime(500);

  expect(audioEngine.isRunning()).toBe(false);
});

it('explains a failed start', async () => {
  const audioEngine = await openMetronome();
  audioEngine.setAvailable(false);

  await pressButton('Start');
  await advanceTime(500);

  expect(screen.getByText(/The sound can’t start/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Metronome' })).toBeOnTheScreen();
});
