import { AppError } from '../../i18n';
import type { LocalNetwork, Platform } from '../../platform';
import type { ReconnectTriggers } from '../reconnectingTransport';

export type LocalPlatform = ReconnectTriggers & Pick<Platform, 'localNetwork'>;

export async function requireAccess(localNetwork: LocalNetwork): Promise<void> {
  if (!(await localNetwork.requestAccess())) {
    throw new AppError('local_access_denied', 'The local network permission is denied');
  }
}
