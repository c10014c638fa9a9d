import NetInfo from '@react-native-community/netinfo';
import TcpSockets from 'react-native-tcp-socket';

import type { LocalNetwork } from '../localNetwork';
import { createTcpNetwork } from '../tcpNetwork';
import { browseServices, publishService, requestAccess } from './nativeDiscovery';

const UNSPECIFIED_ADDRESS = '0.0.0.0';

async function getIpAddress(): Promise<string | null> {
  // Wi-Fi is not the default interface while it has no internet access.
  const { details } = await NetInfo.fetch('wifi');
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : null;
  return typeof ipAddress === 'string' && ipAddress !== UNSPECIFIED_ADDRESS ? ipAddress : null;
}

export function createNativeLocalNetwork(): LocalNetwork {
  return {
    ...createTcpNetwork(TcpSockets, UNSPECIFIED_ADDRESS),
    requestAccess,
    getIpAddress,
    publishService,
    browseServices,
  };
}
