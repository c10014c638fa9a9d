import { v4 as createUuid } from 'uuid';

import type { Band, User } from '../../api';
import type { TcpSocket } from '../../platform';
import { createEmitter } from '../emitter';
import {
  type LiveContent,
  type LiveEvents,
  type LiveSession,
  type LiveTransport,
  unwrapAck,
} from '../liveTransport';
import { createService } from './discovery';
import { acceptConnection, type HostConnection } from './hostConnection';
import { startHostServer } from './hostServer';
import { type LocalPlatform, requireAccess } from './localPlatform';
import type { LocalEvent } from './payloadSchemas';
import { type Clock, createSessionState } from './sessionState';

export interface HostedSession {
  /** Already connected. Closing it ends the session and stops the server. */
  transport: LiveTransport;
  session: LiveSession;
  /** What a follower types, or null if the phone's address is unknown. */
  address: string | null;
  /** Sends the playlist, and each song whose `versionId` has changed, to the followers. */
  setContent(content: LiveContent): void;
}

interface HostOptions extends Pick<LiveSession, 'currentItem' | 'plannedEnd'> {
  platform: LocalPlatform;
  band: Pick<Band, 'id' | 'localSecret'>;
  leader: Pick<User, 'id' | 'displayName'>;
  content: LiveContent;
  /** Resumes this session after a restart of the app, so that its followers reconnect. */
  previousSession?: Pick<LiveSession, 'id' | 'seq' | 'startedAt'>;
  clock?: Clock;
}

export function createLocalSession(
  options: Omit<HostOptions, 'platform'>,
  clock: Clock,
): LiveSession {
  const { previousSession } = options;
  return {
    id: previousSession?.id ?? createUuid(),
    bandId: options.band.id,
    playlistId: options.content.playlist.id,
    leaderId: options.leader.id,
    leaderName: options.leader.displayName,
    projectorId: '',
    state: 'live',
    currentItem: options.currentItem,
    seq: previousSession?.seq ?? 0,
    plannedEnd: options.plannedEnd,
    startedAt: previousSession?.startedAt ?? new Date(clock.now()).toISOString(),
    isBlank: false,
    canTakeOver: false,
  };
}

/** Starts a session that followers join on this phone, with no server. */
export async function hostLocalSession(options: HostOptions): Promise<HostedSession> {
  const { platform, band, clock = Date } = options;
  await requireAccess(platform.localNetwork);

  const emitter = createEmitter<LiveEvents>();
  const connections = new Set<HostConnection>();
  const session = createLocalSession(options, clock);
  const state = createSessionState({ initialSession: session, clock, onEvent: broadcastEvent });
  let { content } = options;

  function broadcastEvent(event: LocalEvent): void {
    connections.forEach(connection => connection.sendEvent(event));
    emitter.emit(event.name, event.payload);
  }

  function addConnection(socket: TcpSocket): void {
    const connection = acceptConnection({
      socket,
      secret: band.localSecret,
      state,
      getContent: () => content,
      onClose: () => connections.delete(connection),
    });
    connections.add(connection);
  }

  function setContent(newContent: LiveContent): void {
    content = newContent;
    connections.forEach(connection => connection.sendContent());
  }

  const server = await startHostServer({
    platform,
    createService: port => createService(band.localSecret, session.id, port),
    onConnection: addConnection,
    onAddress: address => emitter.emit('address', address),
  }).catch((error: unknown) => {
    state.endSession();
    throw error;
  });

  const transport: LiveTransport = {
    isConnected: () => true,
    subscribe: emitter.subscribe,
    request: async (name, payload) =>
      unwrapAck(state.handleRequest({ name, payload }, { isLeader: true })),
    close() {
      state.endSession();
      server.close();
      connections.forEach(connection => connection.close());
    },
  };
  return { transport, session, address: server.address, setContent };
}
