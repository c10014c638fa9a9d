import type { Band } from '../../api';
import type { Platform, PublishedService, Unsubscribe } from '../../platform';
import { formatAddress } from './address';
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

/** Reports the whole list of the band's sessions on the network after each change. */
export function browseLocalSessions(
  { localNetwork }: Pick<Platform, 'localNetwork'>,
  { localSecret }: Pick<Band, 'localSecret'>,
  listener: (sessions: DiscoveredSession[]) => void,
): Unsubscribe {
  return localNetwork.browseServices(services => {
    // A session that was published again can appear under two names.
    const sessionsById = new Map<string, DiscoveredSession>();
    for (const service of services) {
      const { id: sessionId = '', proof } = service.txt;
      if (proof === createProof(localSecret, 'discovery', [sessionId])) {
        sessionsById.set(sessionId, { sessionId, address: formatAddress(service) });
      }
    }
    listener([...sessionsById.values()]);
  });
}
