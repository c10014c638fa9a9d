import { act, screen } from '@testing-library/react-native';

import { createSong } from '../../../../dev/testing/factories';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { parseDurationMs } from '../duration';

const songs = [createSong({ title: 'Matins' }), createSong({ title: 'Vespers' })];
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getToolbarButton = () => screen.getByRole('button', { name: /Clock and timers/ });

async function startTimer(name) {
  const app = await renderApp({ songs });
  await pressButton(/Matins/);
  await pressButton('Clock and timers');
  await pressButton(`Start the ${name}`);
  return app;
}

it('shows a running stopwatch in the next song', async () => {
  await startTimer('stopwatch');
  await pressButton('Close');
  await pressButton('Back');

  await advanceTime(3_000);
  await pressButton(/Vespers/);

  expect(getToolbarButton()).toHaveTextContent('00:03');
});

it('counts the time in which no JavaScript timer fired', async () => {
  await startTimer('countdown');

  jest.setSystemTime(Date.now() + 60_000);
  await advanceTime(200);

  expect(getToolbarButton()).toHaveTextContent('04:00');
});

it('does not count a pause', async () => {
  await startTimer('stopwatch');
  await advanceTime(2_000);

  await pressButton('Pause the stopwatch');
  await advanceTime(5_000);
  await pressButton('Start the stopwatch');
  await advanceTime(1_000);

  expect(getToolbarButton()).toHaveTextContent('00:03');
});

it('alerts when the countdown expires', async () => {
  const { platform } = await startTimer('countdown');

  await advanceTime(300_000);

  expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  expect(platform.haptics.triggeredEffects).toEqual(['alert']);
});

it('cancels the notification of a paused countdown', async () => {
  const { platform } = await startTimer('countdown');
  expect(platform.notificationScheduler.listNotifications()).toHaveLength(1);

  await pressButton('Pause the countdown');

  expect(platform.notificationScheduler.listNotifications()).toEqual([]);
});

it.each([
  ['20', 1_200_000],
  [' 2 : 30 ', 150_000],
  ['0', null],
  ['2.5', null],
  ['2:75', null],
])('parses the duration "%s" as %s ms', (text, expectedMs) => {
  expect(parseDurationMs(text)).toBe(expectedMs);
});
