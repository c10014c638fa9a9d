import type { TcpSocket } from '../../platform';
import type { LiveContent } from '../liveTransport';
import { openChannel } from './channel';
import { type FollowerMessage, followerMessageSchema, type HostMessage } from './messages';
import type { LocalEvent } from './payloadSchemas';
import { createNonce, createProof, isProofEqual } from './proof';
import type { SessionState } from './sessionState';

/** The host's end of one follower's socket. It sends nothing of the band before a valid proof. */
export interface HostConnection {
  sendEvent(event: LocalEvent): void;
  sendContent(): void;
  close(): void;
}

interface HostConnectionOptions {
  socket: TcpSocket;
  secret: string;
  state: SessionState;
  getContent(): LiveContent;
  onClose(): void;
}

const HANDSHAKE_TIMEOUT_MS = 5_000;
const MAX_FOLLOWER_FRAME_BYTES = 8_192;

export function acceptConnection({
  socket,
  secret,
  state,
  getContent,
  onClose,
}: HostConnectionOptions): HostConnection {
  const channel = openChannel<FollowerMessage, HostMessage>({
    socket,
    schema: followerMessageSchema,
    maxFrameBytes: MAX_FOLLOWER_FRAME_BYTES,
    onMessage: handleMessage,
    onClose() {
      clearTimeout(handshakeTimer);
      onClose();
    },
  });
  const handshakeTimer = setTimeout(channel.close, HANDSHAKE_TIMEOUT_MS);
  const sentVersionIdsBySongId = new Map<string, string>();
  let nonces: string[] | null = null;
  let isAuthenticated = false;

  function sendContent(): void {
    if (!isAuthenticated) return;
    const { playlist, songs } = getContent();
    for (const song of songs) {
      if (sentVersionIdsBySongId.get(song.id) === song.versionId) continue;
      sentVersionIdsBySongId.set(song.id, song.versionId);
      channel.send({ type: 'song', song });
    }
    channel.send({ type: 'playlist', playlist, songIds: songs.map(song => song.id) });
  }

  function sendChallenge(followerNonce: string): void {
    const nonce = createNonce();
    nonces = [followerNonce, nonce];
    channel.send({ type: 'challenge', nonce });
  }

  function verifyProof(followerProof: string, signedNonces: string[]): void {
    if (!isProofEqual(followerProof, createProof(secret, 'follower', signedNonces))) {
      channel.send({ type: 'rejected' });
      return channel.close();
    }
    clearTimeout(handshakeTimer);
    isAuthenticated = true;
    const proof = createProof(secret, 'host', signedNonces);
    channel.send({ type: 'accepted', proof, session: state.getSession() });
    sendContent();
  }

  function handleMessage(message: FollowerMessage): void {
    if (message.type === 'hello' && !nonces) return sendChallenge(message.nonce);
    if (message.type === 'proof' && nonces && !isAuthenticated) {
      return verifyProof(message.proof, nonces);
    }
    if (message.type === 'request' && isAuthenticated) {
      const ack = state.handleRequest(message.request, { isLeader: false });
      return channel.send({ type: 'ack', id: message.id, ack });
    }
    channel.close();
  }

  return {
    sendEvent(event) {
      if (isAuthenticated) channel.send({ type: 'event', event });
    },
    sendContent,
    close: channel.close,
  };
}
