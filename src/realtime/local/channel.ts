import type { z } from 'zod';

import type { TcpSocket } from '../../platform';
import { createFrameDecoder } from './frameDecoder';

export interface Channel<Outgoing> {
  send(message: Outgoing): void;
  close(): void;
}

interface ChannelOptions<Incoming> {
  socket: TcpSocket;
  schema: z.ZodType<Incoming>;
  maxFrameBytes: number;
  onMessage(message: Incoming): void;
  /** Called once, whichever side closes the channel. */
  onClose(): void;
}

const HEARTBEAT_INTERVAL_MS = 2_000;
const MAX_MISSED_HEARTBEATS = 3;

/**
 * Exchanges newline-delimited JSON over `socket`. An empty line is a heartbeat. The channel closes
 * after an invalid or oversized frame, or if the peer's heartbeats stop.
 */
export function openChannel<Incoming, Outgoing>({
  socket,
  schema,
  maxFrameBytes,
  onMessage,
  onClose,
}: ChannelOptions<Incoming>): Channel<Outgoing> {
  const decodeFrames = createFrameDecoder(maxFrameBytes);
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  let missedHeartbeatCount = 0;
  let isClosed = false;

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    clearInterval(heartbeatTimer);
    socket.close();
    onClose();
  }

  function sendHeartbeat(): void {
    missedHeartbeatCount += 1;
    if (missedHeartbeatCount > MAX_MISSED_HEARTBEATS) return close();
    socket.write('\n');
  }

  function parseMessages(chunk: Uint8Array): Incoming[] | null {
    try {
      const frames = decodeFrames(chunk).filter(frame => frame !== '');
      return frames.map(frame => schema.parse(JSON.parse(frame)));
    } catch {
      return null;
    }
  }

  function handleData(chunk: Uint8Array): void {
    missedHeartbeatCount = 0;
    const messages = parseMessages(chunk);
    if (!messages) return close();
    for (const message of messages) {
      if (!isClosed) onMessage(message);
    }
  }

  socket.setListener({ onData: handleData, onClose: close });
  return { send: message => socket.write(`${JSON.stringify(message)}\n`), close };
}
