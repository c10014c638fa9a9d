import type { DiscoveredService } from '../../src/platform';
import { createFakeLan, type FakeLan, type Packet } from '../fakes/fakeLan';
import { readSessionValue, writeSessionValue } from './sessionValues';

/** Connects the tabs of one browser profile. The offline switch does not affect it. */
export function createBroadcastLan(): FakeLan {
  // A BroadcastChannel does not deliver a message to its sender.
  const tabLan = createFakeLan();
  const channel = new BroadcastChannel('kvinta-lan');
  channel.onmessage = (event: MessageEvent<Packet>) => tabLan.send(event.data);

  // A phone withdraws the services of an app that exits.
  const servicesByName = new Map<string, DiscoveredService>();
  window.addEventListener('pagehide', () =>
    servicesByName.forEach(service => channel.postMessage({ type: 'unpublish', service })),
  );

  return {
    subscribe: tabLan.subscribe,
    send(packet) {
      if (packet.type === 'publish') servicesByName.set(packet.service.name, packet.service);
      tabLan.send(packet);
      channel.postMessage(packet);
    },
  };
}

export function getTabIpAddress(): string {
  const getRandomOctet = (): number => 1 + Math.floor(Math.random() * 254);
  const ipAddress =
    readSessionValue('ipAddress') ?? `192.168.${getRandomOctet()}.${getRandomOctet()}`;
  writeSessionValue('ipAddress', ipAddress);
  return ipAddress;
}
