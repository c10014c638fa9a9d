import type { LiveTransport } from '../../../realtime';
import type { JoinedSession, LiveStore } from './liveState';
import { createSessionConnection, type SessionConnection } from './sessionConnection';

export interface SessionSource {
  joined: JoinedSession;
  transport: LiveTransport;
  /** Absent for the server's socket, which outlives a session. */
  close?: () => void;
}

/** Holds the connection of the joined session, and closes it when that session ends. */
export interface ActiveConnection {
  get(): SessionConnection | undefined;
  /** Closes the previous connection. */
  open(source: SessionSource): void;
  /** Also closes every source that is opened later. */
  stop(): void;
}

export function createActiveConnection(
  store: LiveStore,
  onError: (error: unknown) => void,
): ActiveConnection {
  let active: { source: SessionSource; connection: SessionConnection } | null = null;
  let isStopped = false;

  function closeConnection(): void {
    const previous = active;
    active = null;
    previous?.connection.unsubscribe();
    previous?.source.close?.();
  }

  function openConnection(source: SessionSource): void {
    if (isStopped) return source.close?.();
    const { joined, transport } = source;
    closeConnection();
    const connection = createSessionConnection({
      store,
      transport,
      sessionId: joined.session.id,
      onError,
    });
    active = { source, connection };
    store.setState({ joined, isConnected: transport.isConnected() });
    void connection.rejoinSession();
  }

  store.subscribe(({ joined }) => {
    if (joined?.session.state !== 'live') closeConnection();
  });

  return {
    get: () => active?.connection,
    open: openConnection,
    stop: () => {
      isStopped = true;
      closeConnection();
    },
  };
}
