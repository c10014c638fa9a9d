import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createFakeLiveServer } from '../../../../dev/fakes/fakeLiveServer';
import { BAND_ID, createPlaylist, createSong, USER_ID } from '../../../../dev/testing/factories';
import { openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import type { Role } from '../../../api';
import type { LiveSession } from '../../../realtime';

export const OTHER_LEADER = { id: '00000000-0000-4000-8000-000000000003', displayName: 'Ján' };
export const SESSION_ID = '00000000-0000-4000-8000-000000000004';
export const MINUTE_MS = 60_000;

export function createLiveSong(title: string) {
  const body = `{comment: softly}\n{section: Verse}\n[G]${title}Verse\n{section: Chorus}\n[C]${title}Chorus`;
  return createSong({ title, body });
}

export const songs = ['Dawn', 'River', 'Encore'].map(createLiveSong);
export const playlist = createPlaylist(songs.slice(0, 2));

export function createPosition(itemIdx: number, songSectionId: string) {
  const itemId = playlist.sections[0]?.items[itemIdx]?.id ?? 'unknown-item';
  return { sectionIdx: 0, itemIdx, itemId, songSectionId };
}

export function createSession(overrides: Partial<LiveSession> = {}): LiveSession {
  return {
    id: SESSION_ID,
    bandId: BAND_ID,
    playlistId: playlist.id,
    leaderId: OTHER_LEADER.id,
    leaderName: OTHER_LEADER.displayName,
    projectorId: 'K7M4QX',
    state: 'live',
    currentItem: createPosition(0, 'verse-1'),
    seq: 0,
    plannedEnd: null,
    startedAt: new Date().toISOString(),
    isBlank: false,
    canTakeOver: false,
    ...overrides,
  };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function runAction(action: () => unknown) {
  await act(async () => void (await action()));
  await advanceTime(0);
}

export async function renderLiveApp({
  liveServer = createFakeLiveServer(),
  routes,
  ...options
}: NonNullable<Parameters<typeof renderApp>[0]> = {}) {
  const app = await renderApp({
    songs,
    playlists: [playlist],
    liveServer,
    routes: {
      [`GET /bands/${BAND_ID}/live-session`]: () => ({
        body: { session: liveServer.getSession() },
      }),
      'POST /live-sessions': ({ body }) => {
        liveServer.startSession(createSession({ ...(body as object), leaderId: USER_ID }));
        return { body: liveServer.getSession() };
      },
      ...routes,
    },
    ...options,
  });
  const otherDevice = liveServer.connect(createFakePlatform(), OTHER_LEADER);
  await advanceTime(0);
  return { ...app, liveServer, otherDevice };
}

export async function renderFollower(overrides: Partial<LiveSession> = {}, role: Role = 'member') {
  const app = await renderLiveApp({ role });
  await runAction(() => app.liveServer.startSession(createSession(overrides)));
  await pressButton('Join');
  const publishPosition = (seq: number, itemIdx: number, sectionId: string) =>
    runAction(() =>
      app.liveServer.emit('position', {
        sessionId: SESSION_ID,
        seq,
        ...createPosition(itemIdx, sectionId),
      }),
    );
  return { ...app, publishPosition };
}

export async function openStartSheet() {
  await openTab('Playlists');
  await pressButton(/Sunday evening/);
  await pressButton('Start live session');
}

/** Presses the button of the open sheet or dialog, and waits for a following transition. */
export async function pressOverlayButton(name: string) {
  const button = screen.getAllByRole('button', { name }).pop();
  if (button) fireEvent.press(button);
  await advanceTime(0);
  await advanceTime(300);
}

export function expectActiveLyric(expectedLyric: string) {
  const section = within(screen.getByTestId('currentPage')).getByTestId('activeSection');
  expect(within(section).getByTestId('lyric')).toHaveTextContent(expectedLyric);
}
