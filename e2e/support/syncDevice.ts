import { createFakeFileSystem, type FileSystemEntry } from '../../dev/fakes/fakeFileSystem';
import {
  ApiError,
  createApiClient,
  createTransport,
  type RequestConfig,
  type SendRequest,
} from '../../src/api';
import type { FileSystem } from '../../src/platform';
import { createUserStorage } from '../../src/storage';
import {
  createSyncScheduler,
  loadSyncedContent,
  pushEdits,
  type SyncedContent,
  type SyncStep,
} from '../../src/sync';
import type { Account, Band } from './api';

export type BandAccount = Account & { bandId: string };

/** Runs instead of one request of a sync, and decides whether and when to call `sendRequest`. */
export type RequestInterceptor = <Body>(sendRequest: () => Promise<Body>) => Promise<Body>;

export interface SyncFaults {
  interceptRequest?: RequestInterceptor;
  /** The request to intercept, counted from 0. */
  requestIndex?: number;
  isDiskFull?: boolean;
  /** After this many file system changes the app is killed, and has to be restarted. */
  fileChangeLimit?: number;
}

/** The app's sync code on a fake file system, connected to the real server. */
export interface SyncDevice {
  content: SyncedContent;
  /** Resolves with the sync's error, or null. */
  runSync(faults?: SyncFaults): Promise<unknown>;
  /** Resolves with a new instance that has only this one's files. */
  restartApp(options?: { isCacheDeleted: boolean }): Promise<SyncDevice>;
}

export function createNetworkError(): ApiError {
  return new ApiError('network_error', null, 'Simulated network failure');
}

function throwError(error: unknown): never {
  throw error;
}

/** Mirrors src/app/syncSteps.ts, which Node cannot import because it depends on React Native. */
async function loadSyncServices(
  account: BandAccount,
  fileSystem: FileSystem,
  sendRequest: SendRequest,
): Promise<{ content: SyncedContent; steps: SyncStep[] }> {
  const api = createApiClient({
    sendRequest,
    initialTokens: account.tokens,
    onTokensChange: tokens => (account.tokens = tokens),
    onExpiry: () => throwError(new Error(`The sign-in of email=${account.email} expired`)),
  });
  const storage = createUserStorage({ fileSystem, userId: 'user', onWriteError: throwError });
  const content = await loadSyncedContent(api, storage);
  const replicas = [content.replicas.songs, content.replicas.playlists];
  for (const replica of replicas) await replica.loadFromCache(account.bandId);

  async function pullBandContent(): Promise<void> {
    const { items: bands } = await api.request<{ items: Band[] }>({ url: '/bands' });
    for (const band of bands) {
      for (const replica of replicas)
        await replica.pullChanges(band.id, { serverRevision: band.revision });
    }
  }

  return {
    content,
    steps: [() => pushEdits(api, content.queue, content.replicas), pullBandContent],
  };
}

export async function startSyncDevice(
  account: BandAccount,
  initialEntries: [string, FileSystemEntry][] = [],
): Promise<SyncDevice> {
  const storedEntries = new Map(initialEntries);
  const sendToServer = createTransport(account.apiUrl);
  let faults: SyncFaults = {};
  let counters = { requestCount: 0, fileChangeCount: 0 };

  const isKilled = (): boolean => counters.fileChangeCount >= (faults.fileChangeLimit ?? Infinity);

  async function storeEntry(path: string, entry: FileSystemEntry | undefined): Promise<void> {
    if (isKilled()) return;
    counters.fileChangeCount += 1;
    if (entry === undefined) storedEntries.delete(path);
    else storedEntries.set(path, entry);
  }

  async function sendRequest<Body>(config: RequestConfig): Promise<Body> {
    if (isKilled()) throw createNetworkError();
    const isIntercepted = counters.requestCount === faults.requestIndex;
    counters.requestCount += 1;
    if (!isIntercepted || !faults.interceptRequest) return sendToServer<Body>(config);
    return faults.interceptRequest(() => sendToServer<Body>(config));
  }

  const fileSystem = createFakeFileSystem({ initialEntries, onChange: storeEntry });
  const { content, steps } = await loadSyncServices(account, fileSystem, sendRequest);

  async function runSync(syncFaults: SyncFaults = {}): Promise<unknown> {
    faults = syncFaults;
    counters = { requestCount: 0, fileChangeCount: 0 };
    fileSystem.setDiskFull(faults.isDiskFull ?? false);
    const scheduler = createSyncScheduler(steps);
    await scheduler.requestSync();
    // A retry timer would make the order of events depend on the machine's speed.
    scheduler.stop();
    fileSystem.setDiskFull(false);
    return scheduler.store.getState().error;
  }

  function restartApp({ isCacheDeleted = false } = {}): Promise<SyncDevice> {
    const isDeleted = (path: string): boolean =>
      isCacheDeleted && path.startsWith(fileSystem.cachesDirectory);
    return startSyncDevice(
      account,
      [...storedEntries].filter(([path]) => !isDeleted(path)),
    );
  }

  return { content, runSync, restartApp };
}
