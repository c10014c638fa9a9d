import type { DiscoveredService, LocalNetwork, Unsubscribe } from '../../src/platform';
import { createFakeLan, type FakeLan } from './fakeLan';
import { createFakeTcpNetwork } from './fakeTcpNetwork';

export interface FakeLocalNetwork extends LocalNetwork {
  /** Sets the result of `requestAccess`. The initial value is true. */
  setAccessGranted(isAccessGranted: boolean): void;
}

function publishService(lan: FakeLan, service: DiscoveredService): Unsubscribe {
  const unsubscribe = lan.subscribe(packet => {
    if (packet.type === 'query') lan.send({ type: 'publish', service });
  });
  lan.send({ type: 'publish', service });

  return () => {
    unsubscribe();
    lan.send({ type: 'unpublish', service });
  };
}

function browseServices(
  lan: FakeLan,
  listener: (services: DiscoveredService[]) => void,
): Unsubscribe {
  const servicesByName = new Map<string, DiscoveredService>();
  lan.send({ type: 'query' });

  return lan.subscribe(packet => {
    if (!('service' in packet)) return;
    if (packet.type === 'publish') servicesByName.set(packet.service.name, packet.service);
    else servicesByName.delete(packet.service.name);
    listener([...servicesByName.values()]);
  });
}

/** One phone on `lan`. Phones that share `lan` need different addresses. */
export function createFakeLocalNetwork(
  lan: FakeLan = createFakeLan(),
  ipAddress = '192.168.1.10',
): FakeLocalNetwork {
  let isAccessGranted = true;

  return {
    ...createFakeTcpNetwork(lan, ipAddress),
    requestAccess: async () => isAccessGranted,
    getIpAddress: async () => ipAddress,
    publishService: service => publishService(lan, { ...service, host: ipAddress }),
    browseServices: listener => browseServices(lan, listener),
    setAccessGranted(value) {
      isAccessGranted = value;
    },
  };
}
