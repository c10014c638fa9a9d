import { scanAddresses } from './discovery';
import type { Mixer, MixerClient } from './mixerClient';
import { openMixerConnection } from './mixerConnection';
import { MIXER_PORTS } from './protocol';
import type { OpenUdpSocket } from './udpSocket';

interface OscMixerClientOptions {
  openSocket: OpenUdpSocket;
  /** Resolves with the IPv4 addresses that discovery probes. */
  listHosts(): Promise<string[]>;
  ports?: number[];
}

export function createOscMixerClient({
  openSocket,
  listHosts,
  ports = Object.values(MIXER_PORTS),
}: OscMixerClientOptions): MixerClient {
  function scanHosts(
    hosts: string[],
    maxMixerCount: number,
    signal: AbortSignal,
  ): Promise<Mixer[]> {
    const addresses = hosts.flatMap(host => ports.map(port => ({ host, port })));
    return scanAddresses({ openSocket, addresses, maxMixerCount, signal });
  }

  return {
    discover: async signal => scanHosts(await listHosts(), Infinity, signal),
    async probeHost(host, signal) {
      const [mixer] = await scanHosts([host], 1, signal);
      return mixer ?? null;
    },
    connect: (mixer, busNumber, listener) =>
      openMixerConnection({ openSocket, mixer, busNumber, listener }),
  };
}
