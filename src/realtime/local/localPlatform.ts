import { AppError } from '../../i18n';
import type { LocalNetwork, Platform, Unsubscribe } from '../../platform';
import type { ReconnectTriggers } from '../reconnectingTransport';

export type LocalPlatform = ReconnectTriggers & Pick<Platform, 'localNetwork'>;

export async function requireAccess(localNetwork: LocalNetwork): Promise<void> {
  if (!(await localNetwork.requestAccess())) {
    throw new AppError('local_access_denied', 'The local network permission is denied');
  }
}

/**
 * Reports each return to the foreground and each change of network. After either, the system may
 * have ended a listening socket or an mDNS scan without an event.
 */
export function subscribeToNetworkResets(
  { appLifecycle, networkStatus }: ReconnectTriggers,
  listener: () => void,
): Unsubscribe {
  const subscriptions = [
    appLifecycle.subscribe(isForeground => isForeground && listener()),
    networkStatus.subscribe(listener),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
