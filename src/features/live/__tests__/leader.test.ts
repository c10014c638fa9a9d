import { fireEvent, screen } from '@testing-library/react-native';

import { BAND_ID, createBand, USER_ID } from '../../../../dev/testing/factories';
import { OFFLINE_ROUTES, pressButton } from '../../../../dev/testing/renderApp';
import {
  advanceTime,
  createPosition,
  createSession,
  expectActiveLyric,
  MINUTE_MS,
  openStartSheet,
  playlist,
  pressOverlayButton,
  renderLiveApp,
  runAction,
  SESSION_ID as sessionId,
  songs,
} from './liveApp';

const PLAYLIST_WRITE = `PUT /playlists/${playlist.id}`;
const RECONNECT_TIMEOUT_MS = 6000;

async function renderLeader(plannedEnd: string | null = null) {
  const app = await renderLiveApp();
  await runAction(() =>
    app.liveServer.startSession(createSession({ leaderId: USER_ID, plannedEnd })),
  );
  await pressButton('Open');
  const getPlaylistWrite = () =>
    app.http.requests.find(({ route }) => route === PLAYLIST_WRITE)?.body;
  return { ...app, getPlaylistWrite };
}

it('starts on the first section that is not a comment', async () => {
  const { liveServer } = await renderLiveApp();
  await openStartSheet();

  await pressOverlayButton('Start live session');

  expect(liveServer.getSession()?.currentItem).toEqual(createPosition(0, 'verse-1'));
  expectActiveLyric('DawnVerse');
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

it('sends pending edits before it starts a session', async () => {
  const { http } = await renderLeader();
  await pressButton('Up a semitone');
  await pressButton('Save for band');
  await pressButton('Minimize');
  await openStartSheet();
  await pressOverlayButton('End session');
  await pressOverlayButton('End session');
  http.routes[PLAYLIST_WRITE] = ({ body }) => ({ body: { item: body, conflict: null } });
  http.requests.length = 0;
  fireEvent.press(screen.getByRole('radio', { name: 'Internet' }));

  await pressOverlayButton('Start live session');

  const writes = http.requests.map(({ route }) => route).filter(route => !route.startsWith('GET'));
  expect(writes).toEqual([PLAYLIST_WRITE, 'POST /live-sessions']);
});

it('offers to join the session of another leader instead of starting a second', async () => {
  const { liveServer } = await renderLiveApp();
  await runAction(() => liveServer.startSession(createSession()));
  await openStartSheet();
  expect(screen.queryByText('End session')).toBeNull();

  await pressOverlayButton('Join');

  expect(screen.getByText('Following Ján')).toBeOnTheScreen();
});

it('shows taps while disconnected and sends the latest after the rejoin', async () => {
  const { liveServer } = await renderLeader();
  await runAction(() => liveServer.setReachable(false));
  await pressButton('Next song');
  await pressButton('Chorus');
  expectActiveLyric('RiverChorus');

  liveServer.setReachable(true);
  await advanceTime(RECONNECT_TIMEOUT_MS);

  expect(liveServer.getSession()?.currentItem).toEqual(createPosition(1, 'chorus-1'));
});

it('resumes with an unsent position after a restart of the app', async () => {
  const { liveServer, platform } = await renderLeader();
  await runAction(() => liveServer.setReachable(false));
  await pressButton('Chorus');
  screen.unmount();
  liveServer.setReachable(true);

  await renderLiveApp({ liveServer, platform });
  await pressButton('Open');

  expectActiveLyric('DawnChorus');
  expect(liveServer.getSession()?.currentItem).toEqual(createPosition(0, 'chorus-1'));
});

it('returns as a follower after a takeover', async () => {
  const { liveServer, otherDevice } = await renderLeader();

  await runAction(liveServer.allowTakeover);
  await runAction(() => otherDevice.request('takeover', { sessionId }));

  expect(screen.getByText('Following Ján')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Chorus' })).toBeNull();
});

it('ends a session while disconnected and tells the server later', async () => {
  const { liveServer } = await renderLeader();
  await runAction(() => liveServer.setReachable(false));
  await pressButton('End');
  await pressButton('End session');
  expect(screen.getByText('Ended')).toBeOnTheScreen();

  liveServer.setReachable(true);
  await advanceTime(RECONNECT_TIMEOUT_MS);

  expect(liveServer.getSession()).toBeNull();
});

it('extends the end time by 15 minutes from the warning', async () => {
  const endTimeMs = Date.now() + 2 * MINUTE_MS;
  const { liveServer } = await renderLeader(new Date(endTimeMs).toISOString());

  await pressButton('+15 min');

  expect(liveServer.getSession()?.plannedEnd).toBe(
    new Date(endTimeMs + 15 * MINUTE_MS).toISOString(),
  );
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shares the projector ID with its link', async () => {
  const { platform } = await renderLeader();
  const shareText = jest.spyOn(platform.shareSheet, 'shareText');

  await pressOverlayButton('Share projector ID K7M4QX');

  expect(shareText).toHaveBeenCalledWith(
    expect.stringContaining(`${platform.apiUrl}/projector?id=K7M4QX`),
  );
});

it('saves the personal key as the override of the item', async () => {
  const { getPlaylistWrite } = await renderLeader();
  await pressButton('Up a semitone');

  await pressButton('Save for band');

  expect(getPlaylistWrite()).toMatchObject({
    sections: [{ items: [{ keyOverride: 'Ab' }, { keyOverride: null }] }],
  });
  expect(screen.queryByText(/You:/)).toBeNull();
});

it('adds an unplanned song after the current one', async () => {
  const { getPlaylistWrite } = await renderLeader();
  await pressButton('Song list');
  await pressButton('Add a song to play next');

  fireEvent.press(screen.getByRole('checkbox', { name: /Encore/ }));
  await pressButton('Add 1 song');

  const expectedItems = [0, 2, 1].map(index => ({ songId: songs[index]?.id }));
  expect(getPlaylistWrite()).toMatchObject({ sections: [{ items: expectedItems }] });
});

it('replaces the control bar with an explanation after a demotion', async () => {
  const { http, liveServer } = await renderLeader();
  http.routes['GET /bands'] = { body: { items: [createBand({ role: 'member' })] } };

  await runAction(() => liveServer.emit('band_changed', { bandId: BAND_ID }));

  expect(screen.getByText('You’re no longer a leader')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Chorus' })).toBeNull();
});

it.each([
  ['refuses', { status: 422, body: { code: 'validation_failed', message: 'invalid songId' } }],
  ['discards', { body: { item: playlist, conflict: { winner: 'stored', overwritten: null } } }],
])('tells the leader when the server %s an edit of the playlist', async (_outcome, response) => {
  const { http } = await renderLeader();
  http.routes[PLAYLIST_WRITE] = response;
  await pressButton('Up a semitone');

  await pressButton('Save for band');

  expect(screen.getByText(/Your change to the playlist wasn’t saved/)).toBeOnTheScreen();
});

it('starts a local session while the internet session of another leader is unreachable', async () => {
  const { http, liveServer } = await renderLiveApp();
  Object.assign(http.routes, OFFLINE_ROUTES);
  await runAction(() => liveServer.startSession(createSession()));
  await runAction(() => liveServer.setReachable(false));
  await openStartSheet();

  await pressOverlayButton('Start live session');

  expect(screen.getByTestId('hostAddress')).toBeOnTheScreen();
});
