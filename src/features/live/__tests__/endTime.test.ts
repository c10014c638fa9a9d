import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/renderApp';
import {
  advanceTime,
  createSession,
  MINUTE_MS,
  renderFollower,
  renderLiveApp,
  runAction,
  SESSION_ID as sessionId,
} from './liveApp';

function getTimeAfter(durationMs: number) {
  return new Date(Date.now() + durationMs).toISOString();
}

it('warns five minutes before the end, also while disconnected', async () => {
  const { liveServer } = await renderFollower({ plannedEnd: getTimeAfter(6 * MINUTE_MS) });
  await runAction(() => liveServer.setReachable(false));
  expect(screen.queryByRole('alert')).toBeNull();

  jest.setSystemTime(Date.now() + MINUTE_MS);
  await advanceTime(1000);

  expect(screen.getByRole('alert')).toHaveTextContent('Ends in 5 min');
  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
});

it('warns on the tabs while the session is minimized', async () => {
  await renderFollower({ plannedEnd: getTimeAfter(3 * MINUTE_MS) });

  await pressButton('Minimize');

  expect(screen.getByText('Ends in 3 min')).toBeOnTheScreen();
});

it('counts the minutes after the end time', async () => {
  await renderFollower({ plannedEnd: getTimeAfter(-4 * MINUTE_MS) });

  expect(screen.getByRole('alert')).toHaveTextContent('4 min over');
});

it('requests the notification permission on joining a session without an end time', async () => {
  const { liveServer, platform } = await renderLiveApp();
  const requestAccess = jest.spyOn(platform.notificationScheduler, 'requestAccess');
  await runAction(() => liveServer.startSession(createSession()));

  await pressButton('Join');

  expect(requestAccess).toHaveBeenCalledTimes(1);
});

it('schedules, moves and cancels the notification with the end time', async () => {
  const { platform, otherDevice } = await renderFollower();
  const timestampsMs = [];

  for (const plannedEnd of [getTimeAfter(30 * MINUTE_MS), getTimeAfter(45 * MINUTE_MS), null]) {
    await runAction(() => otherDevice.request('update_session', { sessionId, plannedEnd }));
    timestampsMs.push(
      platform.notificationScheduler
        .listNotifications()
        .map(({ timestampMs }) => timestampMs - Date.now()),
    );
  }

  expect(timestampsMs).toEqual([[25 * MINUTE_MS], [40 * MINUTE_MS], []]);
});

it('leaves the chart open and cancels the notification when the session ends', async () => {
  const { platform, otherDevice } = await renderFollower({
    plannedEnd: getTimeAfter(30 * MINUTE_MS),
  });

  await runAction(() => otherDevice.request('end_session', { sessionId }));

  expect(screen.getByText('The session has ended')).toBeOnTheScreen();
  expect(screen.getByText('DawnVerse')).toBeOnTheScreen();
  expect(platform.notificationScheduler.listNotifications()).toEqual([]);
});
