import { createSocket } from 'node:dgram';

import {
  createOscMixerClient,
  createUdpSocketOpener,
  type MixerClient,
} from '../../src/platform/mixer';
import { createSimulatedMixer, type SimulatedMixer, type SimulatedModel } from './simulatedMixer';

export const LOOPBACK_HOST = '127.0.0.1';
const REQUESTS_PER_DROP = 17;
const REPLIES_PER_DROP = 13;

interface LoopbackMixer {
  mixer: SimulatedMixer;
  /** The app's client on Node's sockets. It discovers on the mixer's port only. */
  client: MixerClient;
  close(): void;
}

/** Serves a simulated mixer over UDP, and drops packets in both directions. */
export async function startLoopbackMixer(model: SimulatedModel): Promise<LoopbackMixer> {
  const mixer = createSimulatedMixer(model, LOOPBACK_HOST);
  const socket = createSocket('udp4');
  let requestCount = 0;
  let replyCount = 0;

  socket.on('message', (packet, { port }) => {
    requestCount += 1;
    if (requestCount % REQUESTS_PER_DROP === 0) return;
    mixer.handlePacket(packet, port, reply => {
      replyCount += 1;
      if (replyCount % REPLIES_PER_DROP !== 0) socket.send(reply, port, LOOPBACK_HOST);
    });
  });
  await new Promise<void>(resolve => socket.bind(0, LOOPBACK_HOST, resolve));

  const client = createOscMixerClient({
    openSocket: createUdpSocketOpener(() => createSocket('udp4'), LOOPBACK_HOST),
    listHosts: async () => [LOOPBACK_HOST],
    ports: [socket.address().port],
  });
  return { mixer, client, close: () => socket.close() };
}
