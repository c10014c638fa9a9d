import { v4 as createUuid } from 'uuid';

import type { TcpAddress, TcpNetwork, TcpSocket, TcpSocketListener } from '../../src/platform';
import type { FakeLan } from './fakeLan';

const CONNECT_TIMEOUT_MS = 3_000;
const FIRST_EPHEMERAL_PORT = 49_152;

function createSocket(lan: FakeLan, socketId: string, peerId: string): TcpSocket {
  let listener: TcpSocketListener | null = null;
  let isClosed = false;

  const unsubscribe = lan.subscribe(packet => {
    if (!('socketId' in packet) || packet.socketId !== socketId) return;
    if (packet.type === 'data') listener?.onData(new TextEncoder().encode(packet.text));
    if (packet.type === 'close') {
      close();
      listener?.onClose();
    }
  });

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    unsubscribe();
    lan.send({ type: 'close', socketId: peerId });
  }

  return {
    setListener(newListener) {
      listener = newListener;
    },
    write(text) {
      if (!isClosed) lan.send({ type: 'data', socketId: peerId, text });
    },
    close,
  };
}

function connectSocket(lan: FakeLan, address: TcpAddress): Promise<TcpSocket> {
  const [clientId, serverId] = [createUuid(), createUuid()];

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`ETIMEDOUT: host=${address.host} port=${address.port}`));
    }, CONNECT_TIMEOUT_MS);
    const unsubscribe = lan.subscribe(packet => {
      if (packet.type !== 'accept' || packet.socketId !== clientId) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(createSocket(lan, clientId, serverId));
    });
    lan.send({ type: 'connect', address, clientId, serverId });
  });
}

export function createFakeTcpNetwork(lan: FakeLan, ipAddress: string): TcpNetwork {
  const servers = new Set<{ port: number }>();
  let nextEphemeralPort = FIRST_EPHEMERAL_PORT;

  return {
    connect: address => connectSocket(lan, address),
    async listen(requestedPort, onConnection) {
      const port = requestedPort || nextEphemeralPort++;
      if ([...servers].some(server => server.port === port)) {
        throw new Error(`EADDRINUSE: port=${port}`);
      }
      const unsubscribe = lan.subscribe(packet => {
        if (packet.type !== 'connect') return;
        if (packet.address.host !== ipAddress || packet.address.port !== port) return;
        lan.send({ type: 'accept', socketId: packet.clientId });
        onConnection(createSocket(lan, packet.serverId, packet.clientId));
      });
      const server = {
        port,
        close(): void {
          servers.delete(server);
          unsubscribe();
        },
      };
      servers.add(server);
      return server;
    },
  };
}
