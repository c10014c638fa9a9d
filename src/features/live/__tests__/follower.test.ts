import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLiveServer, type FakeLiveServer } from '../../../../dev/fakes/fakeLiveServer';
import { BAND_ID, createBand, USER_ID } from '../../../../dev/testing/factories';
import { openTab, pressButton } from '../../../../dev/testing/renderApp';
import { setKeyOverride } from '../../playlistEditor';
import {
  advanceTime,
  createPosition,
  createSession,
  expectActiveLyric,
  playlist,
  renderFollower,
  renderLiveApp,
  runAction,
  SESSION_ID as sessionId,
} from './liveApp';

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

it('keeps a personal key across minimizing, without a write', async () => {
  const { http } = await renderFollower();
  await pressButton('Up a semitone');

  await pressButton('Minimize');
  await pressButton('Open');

  expect(screen.getByText('You: Ab · Band: G')).toBeOnTheScreen();
  expect(http.requests.filter(({ route }) => !route.startsWith('GET'))).toEqual([]);
});

it.each([
  ['drops the personal shift when the band gets the same key', 'Ab', 'Ab'],
  ['keeps the personal shift when the band gets another key', 'A', 'Bb'],
])('%s', async (_name, keyOverride, expectedKey) => {
  const { http, liveServer } = await renderFollower();
  await pressButton('Up a semitone');
  const sections = setKeyOverride(playlist.sections, createPosition(0, '').itemId, keyOverride);
  http.routes['GET /bands'] = { body: { items: [createBand({ role: 'member', revision: 2 })] } };
  http.routes['GET /playlists'] = {
    body: { items: [{ ...playlist, sections, revision: 2 }], deletedIds: [], revision: 2 },
  };

  await runAction(() => liveServer.emit('band_changed', { bandId: BAND_ID }));

  expect(screen.getByLabelText(`Key: ${expectedKey}`)).toBeOnTheScreen();
});

it('announces a session to a member who is reading a song of a playlist', async () => {
  const { liveServer } = await renderLiveApp({ role: 'member' });
  await openTab('Playlists');
  await pressButton(/Sunday evening/);
  await pressButton(/River/);

  await runAction(() => liveServer.startSession(createSession()));
  await pressButton('Join');

  expectActiveLyric('DawnVerse');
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
