import { type Mixer, MIXER_TIMEOUT_MS } from './mixerClient';
import { decodeOscMessage, encodeOscMessage } from './osc';
import { INFO_REQUEST, parseMixerInfo } from './protocol';
import { isSameAddress, type OpenUdpSocket, type UdpAddress } from './udpSocket';

const BATCH_SIZE = 32;
const BATCH_INTERVAL_MS = 25;
/** Every address is probed again in each round, because a probe or its reply may be lost. */
const ROUND_INTERVAL_MS = 500;

interface ScanOptions {
  openSocket: OpenUdpSocket;
  addresses: UdpAddress[];
  /** The scan ends early when this many mixers have replied. */
  maxMixerCount: number;
  signal: AbortSignal;
}

/** Probes by unicast, because iOS allows a broadcast only with an entitlement from Apple. */
export async function scanAddresses({
  openSocket,
  addresses,
  maxMixerCount,
  signal,
}: ScanOptions): Promise<Mixer[]> {
  if (signal.aborted || addresses.length === 0) return [];

  return new Promise(resolve => {
    const mixers: Mixer[] = [];
    const probe = encodeOscMessage(INFO_REQUEST);
    let pendingAddresses = [...addresses];
    const socket = openSocket(handlePacket);
    const batchTimer = setInterval(sendBatch, BATCH_INTERVAL_MS);
    const roundTimer = setInterval(startRound, ROUND_INTERVAL_MS);
    const timeoutTimer = setTimeout(finishScan, MIXER_TIMEOUT_MS);
    signal.addEventListener('abort', finishScan);

    function sendBatch(): void {
      pendingAddresses.splice(0, BATCH_SIZE).forEach(address => socket.send(probe, address));
    }

    function startRound(): void {
      if (pendingAddresses.length === 0) pendingAddresses = [...addresses];
    }

    function handlePacket(packet: Uint8Array, source: UdpAddress): void {
      const message = decodeOscMessage(packet);
      const info = message && parseMixerInfo(message, source);
      if (!info || mixers.some(mixer => isSameAddress(mixer, source))) return;
      mixers.push(info.mixer);
      if (mixers.length === maxMixerCount) finishScan();
    }

    function finishScan(): void {
      clearInterval(batchTimer);
      clearInterval(roundTimer);
      clearTimeout(timeoutTimer);
      signal.removeEventListener('abort', finishScan);
      socket.close();
      resolve(mixers);
    }
  });
}
