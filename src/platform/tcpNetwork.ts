import type { TcpNetwork, TcpServer, TcpSocket, TcpSocketListener } from './localNetwork';

interface NetSocket {
  on(event: 'data', listener: (chunk: Uint8Array | string) => void): unknown;
  on(event: 'close' | 'end' | 'error', listener: (error?: unknown) => void): unknown;
  setNoDelay(noDelay: boolean): unknown;
  write(text: string, encoding: 'utf8', callback: () => void): unknown;
  end(): unknown;
  destroy(): unknown;
}

interface NetServer {
  listening: boolean;
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(options: { host: string; port: number }, callback: () => void): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
}

/** The part of Node's `net` that react-native-tcp-socket also implements. */
export interface NetModule {
  createServer(onConnection: (socket: NetSocket) => void): NetServer;
  createConnection(
    options: { host: string; port: number; connectTimeout: number },
    onConnect: () => void,
  ): NetSocket;
}

// iOS truncates it to whole seconds.
const CONNECT_TIMEOUT_MS = 4_000;
const CLOSE_TIMEOUT_MS = 2_000;

function wrapSocket(socket: NetSocket): TcpSocket {
  let listener: TcpSocketListener | null = null;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingWriteCount = 0;
  let isOpen = true;

  function handleClose(): void {
    clearTimeout(closeTimer);
    socket.destroy();
    if (!isOpen) return;
    isOpen = false;
    listener?.onClose();
  }

  // On Android `end` discards the writes that are still queued.
  function endIfDrained(): void {
    if (!isOpen && pendingWriteCount === 0) socket.end();
  }

  socket.setNoDelay(true);
  socket.on('data', chunk => {
    if (isOpen && typeof chunk !== 'string') listener?.onData(chunk);
  });
  // On Android a write between `end` and `close` throws in native code.
  socket.on('end', handleClose);
  socket.on('error', handleClose);
  socket.on('close', handleClose);

  return {
    setListener(newListener) {
      listener = newListener;
    },
    write(text) {
      if (!isOpen) return;
      pendingWriteCount += 1;
      socket.write(text, 'utf8', () => {
        pendingWriteCount -= 1;
        endIfDrained();
      });
    },
    close() {
      if (!isOpen) return;
      isOpen = false;
      closeTimer = setTimeout(handleClose, CLOSE_TIMEOUT_MS);
      endIfDrained();
    },
  };
}

function wrapServer(server: NetServer): TcpServer {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`The listening server has no port: address=${address}`);
  }
  // On Android a second `close` throws in native code, and an error has already closed the server.
  return { port: address.port, close: () => server.listening && server.close() };
}

/** `listenHost` is the address of the interface that servers accept connections on. */
export function createTcpNetwork(net: NetModule, listenHost: string): TcpNetwork {
  return {
    async listen(port, onConnection) {
      const server = net.createServer(socket => onConnection(wrapSocket(socket)));
      await new Promise<void>((resolve, reject) => {
        server.on('error', reject);
        server.listen({ host: listenHost, port }, resolve);
      });
      return wrapServer(server);
    },
    connect: ({ host, port }) =>
      new Promise((resolve, reject) => {
        // Android's `interface: 'wifi'` would bind the whole process to that network permanently.
        const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
        const socket = net.createConnection(options, () => resolve(wrapSocket(socket)));
        socket.on('error', reject);
      }),
  };
}
