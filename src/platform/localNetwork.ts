import type { Unsubscribe } from './device';

export interface TcpAddress {
  /** An IPv4 address. */
  host: string;
  port: number;
}

export interface TcpSocketListener {
  /** A chunk may end in the middle of a UTF-8 character. */
  onData(chunk: Uint8Array): void;
  /** Reports a failure or a close by the peer, at most once and never after `close`. */
  onClose(): void;
}

export interface TcpSocket {
  setListener(listener: TcpSocketListener): void;
  /** Sends `text` as UTF-8. Does nothing on a closed socket. */
  write(text: string): void;
  /** Sends the pending writes first. */
  close(): void;
}

export interface TcpServer {
  port: number;
  /** Stops accepting connections. Accepted sockets stay open. A second call does nothing. */
  close(): void;
}

export interface TcpNetwork {
  /** With port 0 the system chooses one. Rejects if `port` is in use. */
  listen(port: number, onConnection: (socket: TcpSocket) => void): Promise<TcpServer>;
  connect(address: TcpAddress): Promise<TcpSocket>;
}

/** An mDNS record, which every device on the network can read. */
export interface PublishedService {
  name: string;
  port: number;
  txt: Record<string, string>;
}

export type DiscoveredService = PublishedService & TcpAddress;

export interface LocalNetwork extends TcpNetwork {
  /** May show the system's prompt. Resolves with false only if the user has denied access. */
  requestAccess(): Promise<boolean>;
  /** Resolves with the IPv4 address on Wi-Fi, or null if the system reports none. */
  getIpAddress(): Promise<string | null>;
  /** Best effort, because a network may block mDNS. */
  publishService(service: PublishedService): Unsubscribe;
  /** Reports the whole list of this app's services after each change. */
  browseServices(listener: (services: DiscoveredService[]) => void): Unsubscribe;
}
