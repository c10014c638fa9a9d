import { AppError } from '../../i18n';
import type { LocalNetwork, PublishedService, TcpServer, TcpSocket } from '../../platform';
import { coalesceCalls } from '../../utils/taskQueue';
import { DEFAULT_PORT, formatAddress } from './address';
import { type LocalPlatform, subscribeToNetworkResets } from './localPlatform';

export interface HostServer {
  address: string | null;
  close(): void;
}

interface HostServerOptions {
  platform: LocalPlatform;
  createService(port: number): PublishedService;
  onConnection(socket: TcpSocket): void;
  onAddress(address: string | null): void;
}

const LISTEN_RETRY_DELAY_MS = 500;

async function listenOnAvailablePort(
  localNetwork: LocalNetwork,
  onConnection: (socket: TcpSocket) => void,
): Promise<TcpServer> {
  try {
    return await localNetwork
      .listen(DEFAULT_PORT, onConnection)
      .catch(() => localNetwork.listen(0, onConnection));
  } catch (error) {
    throw new AppError('local_host_failed', `Listening failed with error=${String(error)}`);
  }
}

/** Listens and publishes the service, and does both again on foreground and on a network change. */
export async function startHostServer({
  platform,
  createService,
  onConnection,
  onAddress,
}: HostServerOptions): Promise<HostServer> {
  const { localNetwork } = platform;
  let server = await listenOnAvailablePort(localNetwork, onConnection);
  // Followers reconnect to the same port, so it never changes.
  const { port } = server;
  let unpublishService = localNetwork.publishService(createService(port));
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function getAddress(): Promise<string | null> {
    const host = await localNetwork.getIpAddress();
    return host && formatAddress({ host, port });
  }

  function stopListening(): void {
    clearTimeout(retryTimer);
    unpublishService();
    server.close();
  }

  const restartServer = coalesceCalls(async () => {
    if (isClosed) return;
    stopListening();
    try {
      server = await localNetwork.listen(port, onConnection);
      unpublishService = localNetwork.publishService(createService(port));
      onAddress(await getAddress());
    } catch {
      // The system releases the port asynchronously.
      retryTimer = setTimeout(restartServer, LISTEN_RETRY_DELAY_MS);
    }
    if (isClosed) stopListening();
  });

  const unsubscribe = subscribeToNetworkResets(platform, restartServer);

  return {
    address: await getAddress(),
    close() {
      isClosed = true;
      unsubscribe();
      stopListening();
    },
  };
}
