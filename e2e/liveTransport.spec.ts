import { randomUUID } from 'node:crypto';

import { createFakePlatform } from '../dev/fakes/createFakePlatform';
import { createFakeLiveServer } from '../dev/fakes/fakeLiveServer';
import {
  type ContractClient,
  type ContractSession,
  defineTransportContract,
} from '../dev/fakes/liveTransportContract';
import { createLoopbackNetwork } from '../dev/fakes/loopbackNetwork';
import * as factories from '../dev/testing/factories';
import { createApiClient, createTransport } from '../src/api';
import {
  createSocketTransport,
  hostLocalSession,
  joinLocalSession,
  type LiveSession,
} from '../src/realtime';
import { createLocalSession } from '../src/realtime/local/hostLocalSession';
import {
  type Account,
  createAccount,
  createBand,
  createMember,
  createSong,
  expect,
  requestJson,
  test,
} from './support';
import { buildSection, createPlaylist } from './support/playlists';

const LOCAL_OPTIONS = {
  band: { id: factories.BAND_ID, localSecret: 'band secret' },
  leader: factories.createUser(),
  content: { playlist: factories.createPlaylist(), songs: [] },
  currentItem: { sectionIdx: 0, itemIdx: 0, itemId: randomUUID(), songSectionId: null },
  plannedEnd: null,
};

async function startFakeSession(): Promise<ContractSession> {
  const server = createFakeLiveServer();
  const session = createLocalSession(LOCAL_OPTIONS, Date);
  server.startSession(session);

  function connectUser(id: string) {
    const platform = createFakePlatform();
    return { platform, transport: server.connect(platform, factories.createUser({ id })) };
  }

  return { session, leader: connectUser(session.leaderId), follower: connectUser(randomUUID()) };
}

async function startTcpSession(): Promise<ContractSession> {
  const hostPlatform = createFakePlatform({ localNetwork: createLoopbackNetwork() });
  const platform = createFakePlatform({ localNetwork: createLoopbackNetwork() });
  const host = await hostLocalSession({ ...LOCAL_OPTIONS, platform: hostPlatform });
  const { band } = LOCAL_OPTIONS;
  const { transport } = await joinLocalSession({ platform, band, address: host.address ?? '' });
  return {
    session: host.session,
    leader: { platform: hostPlatform, transport: host.transport },
    follower: { platform, transport },
  };
}

function connectAccount({ apiUrl, tokens }: Account, onExpiry = () => {}): ContractClient {
  const platform = createFakePlatform({ apiUrl });
  const sendRequest = createTransport(apiUrl);
  const api = createApiClient({
    sendRequest,
    initialTokens: tokens,
    onTokensChange() {},
    onExpiry,
  });
  return { platform, transport: createSocketTransport(platform, api) };
}

async function startServerSession(): Promise<ContractSession> {
  const leader = await createAccount();
  const band = await createBand(leader);
  const follower = await createMember(leader, band, 'admin');
  const sections = [buildSection('Worship', [await createSong(leader, band)])];
  const { id: playlistId } = await createPlaylist(leader, band, { sections });
  const session = await requestJson<LiveSession>(leader, 'POST', '/live-sessions', { playlistId });
  return { session, leader: connectAccount(leader), follower: connectAccount(follower) };
}

test.describe('in-process fake', () => defineTransportContract(startFakeSession));

test.describe('TCP on loopback', () => defineTransportContract(startTcpSession));

test.describe('Socket.IO', () => {
  defineTransportContract(startServerSession);

  test('refreshes an access token that the handshake refuses', async ({ account }) => {
    const tokens = { ...account.tokens, accessToken: 'expired' };

    const { transport } = connectAccount({ ...account, tokens });

    await expect.poll(transport.isConnected).toBe(true);
    transport.close();
  });

  test('reports an expired sign-in after the server disconnects it', async ({ account }) => {
    let hasExpired = false;
    const { transport } = connectAccount(account, () => (hasExpired = true));
    await expect.poll(transport.isConnected).toBe(true);

    const { refreshToken } = account.tokens;
    await requestJson(account, 'POST', '/auth/logout', { refreshToken });

    await expect.poll(() => hasExpired).toBe(true);
    transport.close();
  });
});
