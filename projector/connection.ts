import { io } from 'socket.io-client';

import type { Schemas } from '../src/api/types';

export type ConnectionFailure = 'notFound' | 'rateLimited' | 'unreachable';

export interface ConnectionListeners {
  onSlide(lines: string[]): void;
  onEnd(): void;
  /** Called only before the first slide. Later failures keep the last slide on screen. */
  onFailure(failure: ConnectionFailure): void;
}

const REFUSAL_RETRY_DELAY_MS = 10_000;

/** Follows the session with `projectorId`. Returns a function that disconnects. */
export function connectProjector(projectorId: string, listeners: ConnectionListeners): () => void {
  const socket = io('/projector', {
    auth: { projectorId },
    transports: ['websocket'],
    forceNew: true,
  });
  let retryTimer: number | undefined;
  let hasJoined = false;

  function disconnectSocket(): void {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  function endSession(): void {
    disconnectSocket();
    listeners.onEnd();
  }

  function handleConnectError({ message }: Error): void {
    if (message === 'not_found') {
      return hasJoined ? endSession() : listeners.onFailure('notFound');
    }
    if (!hasJoined) {
      listeners.onFailure(message === 'rate_limited' ? 'rateLimited' : 'unreachable');
    }
    // Socket.IO retries a lost connection, but not a refused handshake.
    if (!socket.active) {
      retryTimer = window.setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  }

  socket.on('slide', ({ lines }: Schemas['Slide']) => {
    hasJoined = true;
    listeners.onSlide(lines);
  });
  socket.on('end_session', endSession);
  socket.on('connect_error', handleConnectError);
  return disconnectSocket;
}
