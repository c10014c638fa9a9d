import { type Mixer, MIXER_TIMEOUT_MS, type MixerConnection, type MixState } from './mixerClient';
import { type MixerSession, startMixerSession } from './mixerSession';
import { decodeOscMessage, encodeOscMessage, type OscMessage } from './osc';
import { INFO_REQUEST, parseMixerInfo } from './protocol';
import { isSameAddress, type OpenUdpSocket, type UdpAddress } from './udpSocket';

const HEARTBEAT_INTERVAL_MS = 200;

interface ConnectionOptions {
  openSocket: OpenUdpSocket;
  mixer: Mixer;
  busNumber: number | null;
  listener(state: MixState): void;
}

/** Keeps the names, so that the faders stay on the screen while they are disabled. */
export function invalidateLevels(state: MixState, status: MixState['status']): MixState {
  const channels = state.channels.map(channel => ({ ...channel, level: null, isConfirmed: false }));
  return { ...state, status, channels };
}

export function openMixerConnection({
  openSocket,
  mixer,
  busNumber,
  listener,
}: ConnectionOptions): MixerConnection {
  let state: MixState = { status: 'connecting', mixer, buses: [], channels: [] };
  let session: MixerSession | null = null;
  let socket = openSocket(handlePacket);
  let timeoutTimer = setTimeout(handleTimeout, MIXER_TIMEOUT_MS);
  const heartbeatTimer = setInterval(() => sendMessage(INFO_REQUEST), HEARTBEAT_INTERVAL_MS);

  function sendMessage(message: OscMessage): void {
    socket.send(encodeOscMessage(message), mixer);
  }

  function setState(nextState: MixState): void {
    if (JSON.stringify(nextState) === JSON.stringify(state)) return;
    state = nextState;
    listener(state);
  }

  function handlePacket(packet: Uint8Array, source: UdpAddress): void {
    const message = decodeOscMessage(packet);
    if (!message || !isSameAddress(source, mixer)) return;
    const info = parseMixerInfo(message, source);
    session ??= info && startMixerSession({ ...info, busNumber, sendMessage, onState: setState });
    if (!session) return;
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(handleTimeout, MIXER_TIMEOUT_MS);
    session.handleMessage(message);
  }

  function closeSession(): void {
    clearTimeout(timeoutTimer);
    session?.close();
    session = null;
    socket.close();
  }

  // A socket can stop silently after a network change. A new port also excludes late replies.
  function handleTimeout(): void {
    closeSession();
    socket = openSocket(handlePacket);
    timeoutTimer = setTimeout(handleTimeout, MIXER_TIMEOUT_MS);
    setState(invalidateLevels(state, 'notResponding'));
  }

  return {
    setSend: (channelNumber, level) => session?.setSend(channelNumber, level),
    close() {
      clearInterval(heartbeatTimer);
      closeSession();
    },
  };
}
