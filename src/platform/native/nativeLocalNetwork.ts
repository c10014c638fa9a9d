import NetInfo from '@react-native-community/netinfo';
import TcpSockets from 'react-native-tcp-socket';

import type { LocalNetwork } from '../localNetwork';
import { createTcpNetwork } from '../tcpNetwork';
import { browseServices, publishService, requestAccess } from './nativeDiscovery';

export const UNSPECIFIED_ADDRESS = '0.0.0.0';

export async function getWifiAddress(field: 'ipAddress' | 'subnet'): Promise<string | null> {
  // Wi-Fi is not the default interface while it has no internet access.
  const state = await NetInfo.fetch('wifi');
  const details: Record<string, unknown> = { ...state.details };
  const address = details[field];
  return typeof address === 'string' && address !== UNSPECIFIED_ADDRESS ? address : null;
}

export function createNativeLocalNetwork(): LocalNetwork {
  return {
    ...createTcpNetwork(TcpSockets, UNSPECIFIED_ADDRESS),
    requestAccess,
    getIpAddress: () => getWifiAddress('ipAddress'),
    publishService,
    browseServices,
  };
}
