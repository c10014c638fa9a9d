import { createFakeLan } from '../../../dev/fakes/fakeLan';
import { createFakeLocalNetwork } from '../../../dev/fakes/fakeLocalNetwork';
import { createLoopbackNetwork } from '../../../dev/fakes/loopbackNetwork';
import { createPlaylist, createSong } from '../../../dev/testing/factories';
import { DEFAULT_PORT } from '../local/address';
import { browseLocalSessions } from '../local/discovery';
import {
  band,
  createPhone,
  HOST_ADDRESS,
  joinHost,
  recordEvents,
  startHost,
} from './localFixtures';

const deliverPackets = () => jest.advanceTimersByTimeAsync(0);

function returnToForeground({ appLifecycle }) {
  appLifecycle.setForeground(false);
  appLifecycle.setForeground(true);
}

beforeEach(() => jest.useFakeTimers());

describe('discovery', () => {
  it("lists the band's session until it is closed, and no other band's", async () => {
    const { lan, session, transport } = await startHost();
    const otherBand = { ...band, localSecret: 'other secret' };
    await startHost({ platform: createPhone(lan, '192.168.1.30'), band: otherBand });
    const listener = jest.fn();

    browseLocalSessions(createPhone(lan), band, listener);
    await deliverPackets();
    expect(listener).toHaveBeenLastCalledWith([{ sessionId: session.id, address: HOST_ADDRESS }]);

    transport.close();
    await deliverPackets();
    expect(listener).toHaveBeenLastCalledWith([]);
  });

  it('scans again on foreground', () => {
    const platform = createPhone(createFakeLan());
    const browseServices = jest.spyOn(platform.localNetwork, 'browseServices');
    browseLocalSessions(platform, band, jest.fn());

    returnToForeground(platform);

    expect(browseServices).toHaveBeenCalledTimes(2);
  });
});

describe('content', () => {
  it('sends only the changed song after an edit', async () => {
    const host = await startHost();
    const contents = recordEvents(await joinHost(host), 'content');
    const [firstSong, secondSong] = host.content.songs;
    const songs = [firstSong, createSong({ id: secondSong.id, title: 'Edited' })];
    host.packets.length = 0;

    host.setContent({ ...host.content, songs });
    await deliverPackets();

    expect(contents).toEqual([{ ...host.content, songs }]);
    expect(JSON.stringify(host.packets)).not.toContain(firstSong.title);
  });

  it('transfers 200 songs of 50,000 two-byte characters over loopback', async () => {
    jest.useRealTimers();
    const songs = Array.from({ length: 200 }, () => createSong({ body: 'ť'.repeat(50_000) }));
    const content = { playlist: createPlaylist(songs), songs };
    const platform = { ...createPhone(), localNetwork: createLoopbackNetwork() };
    const host = await startHost({ platform, content });

    const follower = await joinHost(host, { platform, address: host.address });
    follower.transport.close();
    host.transport.close();

    expect(follower.session).toEqual(host.session);
    expect(follower.content).toEqual(content);
  });
});

describe('failures', () => {
  it('rejects an address with no host, and stops retrying', async () => {
    const result = joinHost({ lan: createFakeLan() }).catch(error => error.code);

    await jest.advanceTimersByTimeAsync(3_000);

    expect(await result).toBe('local_unreachable');
    expect(jest.getTimerCount()).toBe(0);
  });

  it('reports a denied permission to the leader and to a follower', async () => {
    const platform = createPhone();
    const expectedError = { code: 'local_access_denied' };

    platform.localNetwork.setAccessGranted(false);

    await expect(startHost({ platform })).rejects.toMatchObject(expectedError);
    await expect(joinHost({}, { platform })).rejects.toMatchObject(expectedError);
  });

  it('reports that the phone cannot listen', async () => {
    const platform = createPhone();
    jest.spyOn(platform.localNetwork, 'listen').mockRejectedValue(new Error('EPERM'));

    await expect(startHost({ platform })).rejects.toMatchObject({ code: 'local_host_failed' });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('shows another port if the default one is in use', async () => {
    const platform = createPhone(createFakeLan(), HOST_ADDRESS);
    await platform.localNetwork.listen(DEFAULT_PORT, jest.fn());

    expect((await startHost({ platform })).address).toBe(`${HOST_ADDRESS}:49152`);
  });
});

describe('reconnection', () => {
  it('listens again on foreground, and retries until the port is free', async () => {
    const host = await startHost();
    const listen = jest.spyOn(host.platform.localNetwork, 'listen');
    listen.mockRejectedValueOnce(new Error('EADDRINUSE'));

    returnToForeground(host.platform);
    await jest.advanceTimersByTimeAsync(500);

    expect(listen).toHaveBeenCalledTimes(2);
    expect((await joinHost(host)).session).toEqual(host.session);
  });

  it('completes a join during which the permission prompt closes', async () => {
    const host = await startHost();
    const platform = createPhone(host.lan);
    platform.appLifecycle.setForeground(false);
    host.lan.subscribe(
      packet => packet.type === 'data' && platform.appLifecycle.setForeground(true),
    );

    const result = joinHost(host, { platform });
    await jest.advanceTimersByTimeAsync(1);

    expect((await result).session).toEqual(host.session);
  });

  it('follows the leader to a new address', async () => {
    const host = await startHost();
    const addresses = recordEvents(host, 'address');
    const platform = createPhone(host.lan);
    const contents = recordEvents(await joinHost(host, { platform }), 'content');

    Object.assign(host.platform.localNetwork, createFakeLocalNetwork(host.lan, '192.168.1.11'));
    host.platform.networkStatus.setConnected(false);
    platform.networkStatus.setConnected(false);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(addresses).toEqual(['192.168.1.11']);
    expect(contents).toEqual([host.content]);
  });

  it('takes no content from a later session at the same address', async () => {
    const host = await startHost();
    const follower = await joinHost(host);
    const contents = recordEvents(follower, 'content');

    host.transport.close();
    await startHost({ lan: host.lan });
    await jest.advanceTimersByTimeAsync(1_000);

    const result = follower.transport.request('join_session', { sessionId: host.session.id });
    await expect(result).rejects.toMatchObject({ code: 'not_found' });
    expect(contents).toEqual([]);
  });

  it('resumes a previous session with its followers', async () => {
    const host = await startHost();
    const follower = await joinHost(host);
    const previousSession = { id: host.session.id, seq: 7, startedAt: '2027-01-01T10:00:00Z' };

    host.transport.close();
    await startHost({ lan: host.lan, previousSession });
    await jest.advanceTimersByTimeAsync(1_000);

    const result = follower.transport.request('join_session', { sessionId: host.session.id });
    expect(await result).toMatchObject({ ...previousSession, state: 'live' });
  });

  it('ends the session and leaves no timer when the host closes', async () => {
    const host = await startHost();
    const follower = await joinHost(host);
    const endEvents = recordEvents(follower, 'end_session');

    host.transport.close();
    await deliverPackets();
    follower.transport.close();

    expect(endEvents).toEqual([{ sessionId: host.session.id }]);
    expect(jest.getTimerCount()).toBe(0);
  });
});
