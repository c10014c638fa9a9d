import type { Song } from '../../api';
import type { AppErrorCode } from '../../i18n';
import type { TcpAddress, TcpNetwork, TcpSocket } from '../../platform';
import type { LiveAck, LiveContent, LiveSession } from '../liveTransport';
import type { Connection } from '../reconnectingTransport';
import { type Channel, openChannel } from './channel';
import { type FollowerMessage, type HostMessage, hostMessageSchema } from './messages';
import type { LocalEvent } from './payloadSchemas';
import { createNonce, createProof, isProofEqual } from './proof';

interface FollowerConnectionOptions {
  network: TcpNetwork;
  address: TcpAddress;
  secret: string;
  /** The first call completes the connection. `session` is the state at the handshake. */
  onContent(content: LiveContent, session: LiveSession): void;
  onEvent(event: LocalEvent): void;
  onClose(errorCode: AppErrorCode): void;
}

// The server accepts a song of up to 1 MB.
const MAX_HOST_FRAME_BYTES = 1_100_000;

/** Opens a follower's end of the socket. It accepts nothing before the host's valid proof. */
export function connectToHost(options: FollowerConnectionOptions): Connection {
  const { network, address, secret, onContent, onEvent, onClose } = options;
  const nonce = createNonce();
  const songsById = new Map<string, Song>();
  const ackListenersById = new Map<number, (ack: LiveAck) => void>();
  let channel: Channel<FollowerMessage> | null = null;
  let expectedProof: string | null = null;
  let session: LiveSession | null = null;
  let errorCode: AppErrorCode = 'local_unreachable';
  let lastRequestId = 0;
  let isClosed = false;

  function close(): void {
    isClosed = true;
    channel?.close();
  }

  function handleHandshakeMessage(message: HostMessage): void {
    if (message.type === 'challenge' && !expectedProof) {
      const nonces = [nonce, message.nonce];
      expectedProof = createProof(secret, 'host', nonces);
      return channel?.send({ type: 'proof', proof: createProof(secret, 'follower', nonces) });
    }
    if (
      message.type === 'accepted' &&
      expectedProof &&
      isProofEqual(message.proof, expectedProof)
    ) {
      session = message.session;
      return;
    }
    errorCode = 'local_rejected';
    close();
  }

  function handleMessage(message: HostMessage): void {
    if (!session) return handleHandshakeMessage(message);
    switch (message.type) {
      case 'song':
        songsById.set(message.song.id, message.song);
        return;
      case 'playlist': {
        const songs = message.songIds.flatMap(songId => songsById.get(songId) ?? []);
        return onContent({ playlist: message.playlist, songs }, session);
      }
      case 'event':
        return onEvent(message.event);
      case 'ack':
        ackListenersById.get(message.id)?.(message.ack);
        ackListenersById.delete(message.id);
        return;
      default:
        return close();
    }
  }

  function startHandshake(socket: TcpSocket): void {
    if (isClosed) return socket.close();
    channel = openChannel({
      socket,
      schema: hostMessageSchema,
      maxFrameBytes: MAX_HOST_FRAME_BYTES,
      onMessage: handleMessage,
      onClose: () => onClose(errorCode),
    });
    channel.send({ type: 'hello', nonce });
  }

  network.connect(address).then(startHandshake, () => onClose(errorCode));

  return {
    sendRequest(name, payload, onAck) {
      lastRequestId += 1;
      ackListenersById.set(lastRequestId, onAck);
      channel?.send({ type: 'request', id: lastRequestId, request: { name, payload } });
    },
    close,
  };
}
