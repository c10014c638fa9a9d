export interface UdpAddress {
  /** An IPv4 address. */
  host: string;
  port: number;
}

export interface UdpSocket {
  /** Never queues or throws: a packet that cannot be sent now is dropped. */
  send(packet: Uint8Array, destination: UdpAddress): void;
  close(): void;
}

export type OpenUdpSocket = (
  onPacket: (packet: Uint8Array, source: UdpAddress) => void,
) => UdpSocket;

/** The part of Node's `dgram.Socket` that react-native-udp also implements. */
interface DgramSocket {
  on(
    event: 'message',
    listener: (packet: Uint8Array, source: { address: string; port: number }) => void,
  ): unknown;
  on(event: 'listening' | 'error', listener: () => void): unknown;
  bind(port: number, host: string): unknown;
  send(
    packet: Uint8Array,
    offset: number,
    length: number,
    port: number,
    host: string,
    callback: () => void,
  ): void;
  close(): unknown;
}

export function isSameAddress(left: UdpAddress, right: UdpAddress): boolean {
  return left.host === right.host && left.port === right.port;
}

/** A socket can also fail without an event, so callers detect every failure by timeout. */
function ignoreError(): void {}

export function createUdpSocketOpener(
  createSocket: () => DgramSocket,
  bindHost: string,
): OpenUdpSocket {
  return onPacket => {
    const socket = createSocket();
    let state: 'binding' | 'bound' | 'closed' = 'binding';

    socket.on('error', ignoreError);
    socket.on('listening', () => {
      if (state === 'binding') state = 'bound';
    });
    socket.on('message', (packet, { address, port }) => {
      if (state === 'bound') onPacket(packet, { host: address, port });
    });
    socket.bind(0, bindHost);

    return {
      send(packet, { host, port }) {
        if (state === 'bound') socket.send(packet, 0, packet.length, port, host, ignoreError);
      },
      close() {
        if (state !== 'closed') socket.close();
        state = 'closed';
      },
    };
  };
}
