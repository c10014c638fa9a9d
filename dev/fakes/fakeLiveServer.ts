import type { User } from '../../src/api';
import type { LiveSession, LiveTransport } from '../../src/realtime';
import type { Emitter } from '../../src/realtime/emitter';
import type { LiveAck, LiveEvents } from '../../src/realtime/liveTransport';
import { createSessionState, type SessionState } from '../../src/realtime/local/sessionState';
import {
  type Connection,
  type ConnectionListener,
  createReconnectingTransport,
  type ReconnectTriggers,
} from '../../src/realtime/reconnectingTransport';

type FakeUser = Pick<User, 'id' | 'displayName'>;
type Leadership = Pick<LiveSession, 'leaderId' | 'leaderName' | 'canTakeOver'>;

/** The Socket.IO server for one band, in process. It does not check roles. */
export interface FakeLiveServer {
  /** Returns what `createSocketTransport` would for `user`. */
  connect(platform: ReconnectTriggers, user: FakeUser): LiveTransport;
  /** Replaces the current session and emits `session_updated`. */
  startSession(session: LiveSession): void;
  /** Returns null unless a session is live. */
  getSession(): LiveSession | null;
  /** Sends an event to every client without changing the session. */
  emit: Emitter<LiveEvents>['emit'];
  /** Does what the server does after 60 s without the leader. */
  allowTakeover(): void;
  /** False closes every connection and fails new ones. */
  setReachable(isReachable: boolean): void;
}

const NOT_FOUND_ACK: LiveAck = {
  session: null,
  error: { code: 'not_found', message: 'startSession was not called' },
};

// Jest's fake timers replace queueMicrotask.
function deferCall(callback: () => void): void {
  void Promise.resolve().then(callback);
}

export function createFakeLiveServer(): FakeLiveServer {
  const listeners = new Set<ConnectionListener>();
  let state: SessionState | null = null;
  // The session state has no takeover, because a local session needs its leader's phone.
  let leadership: Partial<Leadership> = {};
  let isReachable = true;

  const emit: FakeLiveServer['emit'] = (name, payload) =>
    listeners.forEach(listener => deferCall(() => listener.onEvent(name, payload)));

  function getSession(): LiveSession | null {
    const session = state?.getSession();
    return session?.state === 'live' ? { ...session, ...leadership } : null;
  }

  function emitSession(name: 'session_updated' | 'takeover'): void {
    const session = getSession();
    if (session) emit(name, session);
  }

  function handleRequest(user: FakeUser, name: string, payload: object): LiveAck {
    if (!state) return NOT_FOUND_ACK;
    if (name === 'takeover' && getSession()?.canTakeOver) {
      leadership = { leaderId: user.id, leaderName: user.displayName, canTakeOver: false };
      emitSession('takeover');
      return { session: getSession(), error: null };
    }
    const isLeader = user.id === (leadership.leaderId ?? state.getSession().leaderId);
    const { session, error } = state.handleRequest({ name, payload }, { isLeader });
    return { session: session && { ...session, ...leadership }, error };
  }

  function openConnection(user: FakeUser, listener: ConnectionListener): Connection {
    if (isReachable) listeners.add(listener);
    deferCall(isReachable ? listener.onOpen : listener.onClose);
    return {
      sendRequest(name, payload, onAck) {
        const ack = handleRequest(user, name, payload);
        deferCall(() => onAck(ack));
      },
      close: () => listeners.delete(listener),
    };
  }

  return {
    connect: (platform, user) =>
      createReconnectingTransport({
        platform,
        openConnection: listener => openConnection(user, listener),
        failureCode: 'network_error',
      }),
    startSession(initialSession) {
      state?.endSession();
      leadership = {};
      state = createSessionState({
        initialSession,
        clock: { now: () => Date.now() },
        onEvent: ({ name, payload }) =>
          name === 'session_updated' ? emitSession(name) : emit(name, payload),
      });
      emitSession('session_updated');
    },
    getSession,
    emit,
    allowTakeover() {
      leadership = { ...leadership, canTakeOver: true };
      emitSession('session_updated');
    },
    setReachable(value) {
      isReachable = value;
      if (!isReachable) listeners.forEach(listener => listener.onClose());
    },
  };
}
