import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLiveServer, type FakeLiveServer } from '../../../../dev/fakes/fakeLiveServer';
import { BAND_ID, createBand, USER_ID } from '../../../../dev/testing/factories';
import { openTab, pressButton } from '../../../../dev/testing/renderApp';
import type { Role } from '../../../api';
import type { LiveSession } from '../../../realtime';
import {
  advanceTime,
  createPosition,
  createSession,
  expectActiveLyric,
  MINUTE_MS,
  renderLiveApp,
  runAction,
  SESSION_ID as sessionId,
} from './liveApp';

async function renderFollower(overrides: Partial<LiveSession> = {}, role: Role = 'member') {
  const app = await renderLiveApp({ role });
  await runAction(() => app.liveServer.startSession(createSession(overrides)));
  await pressButton('Join');
  const publishPosition = (seq: number, itemIdx: number, sectionId: string) =>
    runAction(() =>
      app.liveServer.emit('position', { sessionId, seq, ...createPosition(itemIdx, sectionId) }),
    );
  return { ...app, publishPosition };
}

/** Its position events reach no client. */
function createLossyServer(): FakeLiveServer {
  const liveServer = createFakeLiveServer();
  return {
    ...liveServer,
    connect: (platform, user) => {
      const transport = liveServer.connect(platform, user);
      return {
        ...transport,
        subscribe: (name, listener) =>
          transport.subscribe(name, name === 'position' ? jest.fn() : listener),
      };
    },
  };
}

function getTimeAfter(durationMs: number) {
  return new Date(Date.now() + durationMs).toISOString();
}

it('announces a session on every tab', async () => {
  const { liveServer } = await renderLiveApp({ role: 'member' });

  await runAction(() => liveServer.startSession(createSession()));

  for (const tab of ['Songs', 'Playlists', 'Settings']) {
    await openTab(tab);
    expect(screen.getByText('Ján is leading Sunday evening')).toBeOnTheScreen();
  }
});

it('marks a live band in the band picker', async () => {
  await renderLiveApp({ bands: [createBand({ isLive: true })] });

  await pressButton(/Evening Team/);

  expect(screen.getByText(/Live now/)).toBeOnTheScreen();
});

it('applies only the highest seq', async () => {
  const { publishPosition } = await renderFollower();

  await publishPosition(5, 1, 'chorus-1');
  await publishPosition(4, 0, 'chorus-1');

  expectActiveLyric('RiverChorus');
});

it('keeps the view and syncs after a position with an unknown item', async () => {
  const { http, publishPosition } = await renderFollower({
    currentItem: createPosition(1, 'chorus-1'),
  });
  const syncCount = http.countRequests('GET /bands');

  await publishPosition(1, 7, 'verse-1');

  expectActiveLyric('RiverChorus');
  expect(http.countRequests('GET /bands')).toBe(syncCount + 1);
});

it('syncs after band_changed', async () => {
  const { http, liveServer } = await renderLiveApp();
  const syncCount = http.countRequests('GET /bands');

  await runAction(() => liveServer.emit('band_changed', { bandId: BAND_ID }));

  expect(http.countRequests('GET /bands')).toBe(syncCount + 1);
});

it('pauses after paging by hand, until the next position', async () => {
  const { publishPosition } = await renderFollower();
  await pressButton('Song list');
  await pressButton(/River/);
  expect(screen.getByText('Back to live')).toBeOnTheScreen();

  await publishPosition(1, 0, 'chorus-1');

  expectActiveLyric('DawnChorus');
  expect(screen.queryByText('Back to live')).toBeNull();
});

it('pauses after a drag of the chart', async () => {
  await renderFollower();
  const nativeEvent = {
    contentOffset: { y: 80 },
    contentSize: { height: 900 },
    layoutMeasurement: { height: 500 },
  };

  fireEvent(screen.getByTestId('chart'), 'scrollBeginDrag');
  fireEvent.scroll(screen.getByTestId('chart'), { nativeEvent });

  expect(screen.getByText('Back to live')).toBeOnTheScreen();
});

it.each(['foreground', 'interval'])('recovers a lost position on %s', async trigger => {
  const { liveServer, platform, otherDevice } = await renderLiveApp({
    liveServer: createLossyServer(),
  });
  await runAction(() => liveServer.startSession(createSession()));
  await pressButton('Join');
  await runAction(() =>
    otherDevice.request('position', { sessionId, seq: 1, ...createPosition(1, 'chorus-1') }),
  );
  expectActiveLyric('DawnVerse');

  if (trigger === 'interval') await advanceTime(20_000);
  else await runAction(() => [false, true].forEach(platform.appLifecycle.setForeground));

  expectActiveLyric('RiverChorus');
});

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

it('keeps a personal key across minimizing, without a write', async () => {
  const { http } = await renderFollower();
  await pressButton('Up a semitone');

  await pressButton('Minimize');
  await pressButton('Open');

  expect(screen.getByText('You: Ab · Band: G')).toBeOnTheScreen();
  expect(http.requests.filter(({ route }) => !route.startsWith('GET'))).toEqual([]);
});

it('lets an admin take over and continue the seq', async () => {
  const { liveServer } = await renderFollower({ seq: 8 }, 'admin');
  await runAction(liveServer.allowTakeover);

  await pressButton('Take over');
  await pressButton('Chorus');

  expect(liveServer.getSession()).toMatchObject({ leaderId: USER_ID, seq: 9 });
});

it('offers no takeover to a member', async () => {
  const { liveServer } = await renderFollower();

  await runAction(liveServer.allowTakeover);

  expect(screen.getByText('No one is leading')).toBeOnTheScreen();
  expect(screen.queryByText('Take over')).toBeNull();
});
