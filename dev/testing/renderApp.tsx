import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { Band, Folder, Note, Playlist, Role, Song, User } from '../../src/api';
import { App } from '../../src/app/App';
import * as socketTransport from '../../src/realtime/socketTransport';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { createFakeLiveServer, type FakeLiveServer } from '../fakes/fakeLiveServer';
import { createBand, createUser } from './factories';
import { type MockHandler, type MockHttp, mockHttp } from './mockHttp';
import { TOKENS } from './testServices';

interface RenderAppOptions {
  isSignedIn?: boolean;
  user?: Partial<User>;
  role?: Role;
  bands?: Band[];
  songs?: Song[];
  playlists?: Playlist[];
  notes?: Note[];
  folders?: Folder[];
  routes?: MockHttp['routes'];
  /** Pass the platform of an earlier render to restart the app on the same device. */
  platform?: FakePlatform;
  /** Without it the socket never connects. */
  liveServer?: FakeLiveServer;
}

/** Pass as `routes` to start the app without a connection. */
export const OFFLINE_ROUTES: MockHttp['routes'] = {
  'GET /users/me': 'networkError',
  'GET /bands': 'networkError',
};

function createPageHandler(items: { bandId: string | null; revision: number }[]): MockHandler {
  return ({ params }) => ({
    body: {
      items: items.filter(item => item.bandId === (params.bandId ?? null)),
      deletedIds: [],
      revision: Math.max(1, ...items.map(item => item.revision)),
      hasMore: false,
    },
  });
}

function createUnreachableLiveServer(): FakeLiveServer {
  const liveServer = createFakeLiveServer();
  liveServer.setReachable(false);
  return liveServer;
}

/** Lets the pending promises, and the renders that they cause, finish. */
export async function flushPromises(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushPromises();
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushPromises();
}

/** Renders the whole app after its first sync. Writes are unreachable unless `routes` has them. */
export async function renderApp({
  isSignedIn = true,
  user,
  role = 'admin',
  bands = [createBand({ role })],
  songs = [],
  playlists = [],
  notes = [],
  folders = [],
  routes,
  platform = createFakePlatform(),
  liveServer = createUnreachableLiveServer(),
}: RenderAppOptions = {}): Promise<{ platform: FakePlatform; http: MockHttp }> {
  jest.useFakeTimers();
  const notesDigest = JSON.stringify(notes);
  const foldersDigest = JSON.stringify(folders);
  const http = mockHttp({
    'GET /users/me': { body: createUser(user) },
    'GET /bands': { body: { items: bands } },
    'GET /songs': createPageHandler(songs),
    'GET /playlists': createPageHandler(playlists),
    'GET /notes': { body: { items: notes, digest: notesDigest } },
    'GET /folders': { body: { items: folders, digest: foldersDigest } },
    'GET /sync-state': {
      body: { user: createUser(user), notesDigest, foldersDigest, sharedRevision: 1 },
    },
    ...routes,
  });
  jest
    .spyOn(socketTransport, 'createSocketTransport')
    .mockImplementation(() => liveServer.connect(platform, createUser(user)));
  if (isSignedIn) {
    await platform.tokenStore.writeTokens(TOKENS);
  }
  render(<App platform={platform} />);
  await flushPromises();
  return { platform, http };
}
