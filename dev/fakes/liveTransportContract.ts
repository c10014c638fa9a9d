import { test as base, expect } from '@playwright/test';

import {
  type LiveEvents,
  type LiveRequests,
  type LiveSession,
  type LiveTransport,
  isConnectionFailure,
} from '../../src/realtime';
import type { FakePlatform } from './createFakePlatform';

export interface ContractClient {
  platform: FakePlatform;
  transport: LiveTransport;
}

export interface ContractSession {
  session: LiveSession;
  leader: ContractClient;
  /** An admin of the band. */
  follower: ContractClient;
}

function waitForEvent<Name extends keyof LiveEvents>(
  { transport }: ContractClient,
  name: Name,
): Promise<LiveEvents[Name]> {
  return new Promise(resolve => transport.subscribe(name, resolve));
}

function createPosition(session: LiveSession, seq: number): LiveRequests['position'] {
  return { ...session.currentItem, sessionId: session.id, seq, songSectionId: `refrén-${seq}` };
}

/** Defines the Playwright tests that every LiveTransport must pass. They use no browser. */
export function defineTransportContract(startSession: () => Promise<ContractSession>): void {
  const test = base.extend<{ live: ContractSession }>({
    live: async ({}, runTest) => {
      const live = await startSession();
      const transports = [live.leader.transport, live.follower.transport];
      await expect.poll(() => transports.every(transport => transport.isConnected())).toBe(true);
      await runTest(live);
      transports.forEach(transport => transport.close());
    },
  });

  test('delivers positions in order and drops stale ones', async ({ live }) => {
    const { session, leader, follower } = live;
    const positions: LiveRequests['position'][] = [];
    follower.transport.subscribe('position', position => positions.push(position));

    const results = await Promise.all(
      [1, 3, 2, 3, 4].map(seq =>
        leader.transport.request('position', createPosition(session, seq)),
      ),
    );

    expect(results.map(result => result.seq)).toEqual([1, 3, 3, 3, 4]);
    await expect.poll(() => positions).toEqual([1, 3, 4].map(seq => createPosition(session, seq)));
  });

  test('rejects an invalid request with its error code', async ({ live }) => {
    const { request } = live.follower.transport;
    const sessionId = live.session.id;

    const results = await Promise.allSettled([
      request('position', createPosition(live.session, 1)),
      request('update_session', { sessionId, isBlank: true }),
      request('end_session', { sessionId }),
      request('takeover', { sessionId }),
      request('join_session', { sessionId: live.session.playlistId }),
      live.leader.transport.request('position', createPosition(live.session, -1)),
      live.leader.transport.request('update_session', {
        sessionId,
        plannedEnd: '2020-01-01T10:00:00Z',
      }),
    ]);

    expect(results.map(result => result.status === 'rejected' && result.reason.code)).toEqual([
      'not_leader',
      'not_leader',
      'not_leader',
      'leader_connected',
      'not_found',
      'validation_failed',
      'validation_failed',
    ]);
  });

  test('warns of an end time that a partial update has kept', async ({ live }) => {
    const sessionId = live.session.id;
    const plannedEnd = new Date(Date.now() + 60_000).toISOString();
    const firstUpdate = waitForEvent(live.follower, 'session_updated');
    const warning = waitForEvent(live.follower, 'warning');

    await live.leader.transport.request('update_session', { sessionId, plannedEnd });
    const result = await live.leader.transport.request('update_session', {
      sessionId,
      isBlank: true,
    });

    expect(result).toEqual({ ...(await firstUpdate), isBlank: true });
    expect(Date.parse((await warning).plannedEnd)).toBe(Date.parse(plannedEnd));
  });

  test('rejects requests until it has reconnected, then gives the current state', async ({
    live,
  }) => {
    const { session, leader, follower } = live;
    const joinSession = (): Promise<LiveSession> =>
      follower.transport.request('join_session', { sessionId: session.id });
    const events = [waitForEvent(follower, 'disconnect'), waitForEvent(follower, 'connect')];

    follower.platform.networkStatus.setConnected(false);
    expect(await joinSession().catch(isConnectionFailure)).toBe(true);
    follower.platform.networkStatus.setConnected(true);
    await leader.transport.request('position', createPosition(session, 1));
    await Promise.all(events);

    expect(await joinSession()).toMatchObject({
      seq: 1,
      currentItem: { songSectionId: 'refrén-1' },
    });
  });

  test('ends the session for everyone', async ({ live: { session, leader, follower } }) => {
    const reference = { sessionId: session.id };
    const endEvent = waitForEvent(follower, 'end_session');

    await leader.transport.request('end_session', reference);

    expect(await endEvent).toEqual(reference);
    expect((await follower.transport.request('join_session', reference)).state).toBe('ended');
    expect((await leader.transport.request('end_session', reference)).state).toBe('ended');
    const latePosition = leader.transport.request('position', createPosition(session, 1));
    await expect(latePosition).rejects.toMatchObject({ code: 'session_ended' });
  });
}
