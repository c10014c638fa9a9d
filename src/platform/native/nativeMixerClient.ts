import UdpSockets from 'react-native-udp';

import {
  createOscMixerClient,
  createUdpSocketOpener,
  type DgramSocket,
  listSubnetHosts,
  type MixerClient,
} from '../mixer';
import { getWifiAddress, UNSPECIFIED_ADDRESS } from './nativeLocalNetwork';

async function listHosts(): Promise<string[]> {
  const ipAddress = await getWifiAddress('ipAddress');
  return ipAddress === null ? [] : listSubnetHosts(ipAddress, await getWifiAddress('subnet'));
}

function createSocket(): DgramSocket {
  const socket = UdpSockets.createSocket({ type: 'udp4' });
  // The library inherits `on` from the `events` package, which ships no types.
  return socket as typeof socket & Pick<DgramSocket, 'on'>;
}

export function createNativeMixerClient(): MixerClient {
  const openSocket = createUdpSocketOpener(createSocket, UNSPECIFIED_ADDRESS);
  return createOscMixerClient({ openSocket, listHosts });
}
