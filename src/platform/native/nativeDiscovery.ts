import Zeroconf from 'react-native-zeroconf';

import { createTaskQueue } from '../../utils/taskQueue';
import type { Unsubscribe } from '../device';
import type { DiscoveredService, PublishedService } from '../localNetwork';

/** NSBonjourServices in Info.plist must list it. */
const SERVICE_TYPE = { type: 'kvinta', protocol: 'tcp' };

// A service that is published again must be withdrawn first, or its name conflicts with itself.
const enqueueTask = createTaskQueue();

/** Resolves with null on failure: without mDNS, followers can still type the address. */
async function callZeroconf<Result>(
  call: (zeroconf: Zeroconf) => Promise<Result>,
): Promise<Result | null> {
  const zeroconf = new Zeroconf();
  const result = await call(zeroconf).catch(() => null);
  zeroconf.removeDeviceListeners();
  return result;
}

export async function requestAccess(): Promise<boolean> {
  const status = await callZeroconf(zeroconf => zeroconf.checkLocalNetworkAccess(SERVICE_TYPE));
  return status !== 'denied';
}

export function publishService(service: PublishedService): Unsubscribe {
  // The system changes a name that is in use.
  let publishedName: string | undefined;

  async function publish(zeroconf: Zeroconf): Promise<void> {
    publishedName = (await zeroconf.publishService({ ...SERVICE_TYPE, ...service })).name;
  }

  async function unpublish(zeroconf: Zeroconf): Promise<void> {
    if (publishedName) await zeroconf.unpublishService(publishedName);
    publishedName = undefined;
  }

  void enqueueTask(() => callZeroconf(publish));
  return () => enqueueTask(() => callZeroconf(unpublish));
}

export function browseServices(listener: (services: DiscoveredService[]) => void): Unsubscribe {
  const zeroconf = new Zeroconf();
  const servicesByName = new Map<string, DiscoveredService>();

  zeroconf.on('resolved', ({ name, port, txt, ipv4: [host] }) => {
    if (!host) return;
    servicesByName.set(name, { name, host, port, txt });
    listener([...servicesByName.values()]);
  });
  zeroconf.on('remove', name => {
    if (servicesByName.delete(name)) listener([...servicesByName.values()]);
  });
  zeroconf.scan(SERVICE_TYPE);

  return () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}
