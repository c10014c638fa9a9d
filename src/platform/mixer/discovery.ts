import { type Mixer, MIXER_TIMEOUT_MS } from './mixerClient';
import { decodeOscMessage, encodeOscMessage } from './osc';
import { INFO_REQUEST, parseMixerInfo } from './protocol';
import { isSameAddress, type OpenUdpSocket, type UdpAddress, type UdpSocket } from './udpSocket';

const BATCH_SIZE = 64;
const BATCH_INTERVAL_MS = 50;
const BIND_DELAY_MS = 50;
/** Every address is probed again in each round, because a probe or its reply may be lost. */
const ROUND_INTERVAL_MS = 500;

interface ScanOptions {
  openSocket: OpenUdpSocket;
  addresses: UdpAddress[];
  /** The scan ends early when this many mixers have replied. */
  maxMixerCount: number;
  signal: AbortSignal;
}

/** Returns the function that stops probing and closes `socket`. */
function startProbing(socket: UdpSocket, addresses: UdpAddress[]): () => void {
  const probe = encodeOscMessage(INFO_REQUEST);
  const sendProbes = (): void => addresses.forEach(address => socket.send(probe, address));
  const firstRoundTimer = setTimeout(sendProbes, BIND_DELAY_MS);
  const roundTimer = setInterval(sendProbes, ROUND_INTERVAL_MS);

  return () => {
    clearTimeout(firstRoundTimer);
    clearInterval(roundTimer);
    socket.close();
  };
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
    const pendingAddresses = [...addresses];
    const stopFunctions: (() => void)[] = [];
    const batchTimer = setInterval(startBatch, BATCH_INTERVAL_MS);
    const timeoutTimer = setTimeout(finishScan, MIXER_TIMEOUT_MS);
    signal.addEventListener('abort', finishScan);

    // A probe to an absent host occupies the send buffer until ARP times out, and a whole subnet
    // of them can block a socket. Each batch therefore has its own.
    function startBatch(): void {
      const batch = pendingAddresses.splice(0, BATCH_SIZE);
      if (batch.length > 0) stopFunctions.push(startProbing(openSocket(handlePacket), batch));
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
      clearTimeout(timeoutTimer);
      signal.removeEventListener('abort', finishScan);
      stopFunctions.forEach(stopProbing => stopProbing());
      resolve(mixers);
    }
  });
}
