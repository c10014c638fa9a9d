import type { Band } from '../../api';
import type { DiscoveredService, PublishedService, Unsubscribe } from '../../platform';
import { formatAddress } from './address';
import { type LocalPlatform, subscribeToNetworkResets } from './localPlatform';
import { createProof } from './proof';

export interface DiscoveredSession {
  sessionId: string;
  /** The value to pass to `joinLocalSession`. */
  address: string;
}

/** Only members can tell which band the record belongs to, and it differs for each session. */
export function createService(secret: string, sessionId: string, port: number): PublishedService {
  return {
    name: `kvinta-${sessionId}`,
    port,
    txt: { id: sessionId, proof: createProof(secret, 'discovery', [sessionId]) },
  };
}

function findBandSessions(services: DiscoveredService[], secret: string): DiscoveredSession[] {
  // A session that was published again can appear under two names.
  const sessionsById = new Map<string, DiscoveredSession>();
  for (const service of services) {
    const { id: sessionId = '', proof } = service.txt;
    if (proof === createProof(secret, 'discovery', [sessionId])) {
      sessionsById.set(sessionId, { sessionId, address: formatAddress(service) });
    }
  }
  return [...sessionsById.values()];
}

/** Reports the whole list of the band's sessions on the network after each change. */
export function browseLocalSessions(
  platform: LocalPlatform,
  band: Pick<Band, 'localSecret'>,
  listener: (sessions: DiscoveredSession[]) => void,
): Unsubscribe {
  const startScan = (): Unsubscribe =>
    platform.localNetwork.browseServices(services =>
      listener(findBandSessions(services, band.localSecret)),
    );

  let stopScan = startScan();
  const unsubscribe = subscribeToNetworkResets(platform, () => {
    stopScan();
    stopScan = startScan();
    listener([]);
  });

  return () => {
    unsubscribe();
    stopScan();
  };
}
