import net from 'node:net';

import { createTcpNetwork } from '../../src/platform/tcpNetwork';
import { DEFAULT_PORT } from '../../src/realtime/local/address';
import { createFakeLan } from './fakeLan';
import { createFakeLocalNetwork, type FakeLocalNetwork } from './fakeLocalNetwork';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** The phone's TCP adapter over Node's sockets on loopback, with no mDNS. */
export function createLoopbackNetwork(): FakeLocalNetwork {
  const { connect, listen } = createTcpNetwork(net, LOOPBACK_ADDRESS);

  return {
    ...createFakeLocalNetwork(createFakeLan(), LOOPBACK_ADDRESS),
    connect,
    // Concurrent tests must not share a port.
    listen: (port, onConnection) => listen(port === DEFAULT_PORT ? 0 : port, onConnection),
  };
}
