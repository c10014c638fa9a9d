import { io } from 'socket.io-client';

import type { ApiClient } from '../api';
import type { Platform } from '../platform';
import type { LiveTransport } from './liveTransport';
import {
  type Connection,
  type ConnectionListener,
  createReconnectingTransport,
  type ReconnectTriggers,
} from './reconnectingTransport';

type TokenSource = Pick<ApiClient, 'getTokens' | 'refreshTokens'>;

function openSocket(apiUrl: string, api: TokenSource, listener: ConnectionListener): Connection {
  const token = api.getTokens().accessToken;
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    // The library would stop retrying after a refused handshake or a disconnect by the server.
    reconnection: false,
  });

  socket.on('connect', listener.onOpen);
  socket.on('disconnect', listener.onClose);
  socket.on('connect_error', error => {
    if (error.message !== 'not_authenticated') return listener.onClose();
    // The next attempt repeats a failed refresh. A refused one signs the user out.
    api.refreshTokens(token).then(listener.onClose, listener.onClose);
  });
  socket.onAny(listener.onEvent);

  return {
    sendRequest: (name, payload, onAck) => socket.emit(name, payload, onAck),
    close: () => socket.disconnect(),
  };
}

/** Connects to the server. The transport starts disconnected and emits `connect`. */
export function createSocketTransport(
  platform: ReconnectTriggers & Pick<Platform, 'apiUrl'>,
  api: TokenSource,
): LiveTransport {
  return createReconnectingTransport({
    platform,
    openConnection: listener => openSocket(platform.apiUrl, api, listener),
    failureCode: 'network_error',
  });
}
