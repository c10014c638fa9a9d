import UdpSockets from 'react-native-udp';

import {
  createOscMixerClient,
  createUdpSocketOpener,
  listSubnetHosts,
  type MixerClient,
} from '../mixer';
import { getWifiAddress, UNSPECIFIED_ADDRESS } from './nativeLocalNetwork';

async function listHosts(): Promise<string[]> {
  const ipAddress = await getWifiAddress('ipAddress');
  return ipAddress === null ? [] : listSubnetHosts(ipAddress, await getWifiAddress('subnet'));
}

export function createNativeMixerClient(): MixerClient {
  const openSocket = createUdpSocketOpener(
    () => UdpSockets.createSocket({ type: 'udp4' }),
    UNSPECIFIED_ADDRESS,
  );
  return createOscMixerClient({ openSocket, listHosts });
}
