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
export interface DgramSocket {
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
    let bindStatus: 'pending' | 'bound' | 'failed' = 'pending';
    let isOpen = true;

    function finishBind(status: typeof bindStatus): void {
      if (bindStatus !== 'pending') return;
      bindStatus = status;
      if (!isOpen) socket.close();
    }

    socket.on('error', () => finishBind('failed'));
    socket.on('listening', () => finishBind('bound'));
    socket.on('message', (packet, { address, port }) => {
      if (isOpen) onPacket(packet, { host: address, port });
    });
    socket.bind(0, bindHost);

    return {
      send(packet, { host, port }) {
        if (!isOpen || bindStatus !== 'bound') return;
        socket.send(packet, 0, packet.length, port, host, ignoreError);
      },
      close() {
        // On Android a close can overtake a pending bind, which leaks the socket and its thread.
        if (isOpen && bindStatus !== 'pending') socket.close();
        isOpen = false;
      },
    };
  };
}
