import type { DiscoveredService, TcpAddress, Unsubscribe } from '../../src/platform';

export type Packet =
  | { type: 'connect'; address: TcpAddress; clientId: string; serverId: string }
  | { type: 'accept' | 'close'; socketId: string }
  | { type: 'data'; socketId: string; text: string }
  | { type: 'query' }
  | { type: 'publish' | 'unpublish'; service: DiscoveredService };

/** The medium between fake phones. Every subscriber gets every packet, in order, asynchronously. */
export interface FakeLan {
  send(packet: Packet): void;
  subscribe(listener: (packet: Packet) => void): Unsubscribe;
}

export function createFakeLan(): FakeLan {
  const listeners = new Set<(packet: Packet) => void>();

  return {
    send(packet) {
      void Promise.resolve().then(() => listeners.forEach(listener => listener(packet)));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
