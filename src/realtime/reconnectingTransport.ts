import { AppError, type AppErrorCode } from '../i18n';
import type { Platform } from '../platform';
import { createEmitter, type Emitter } from './emitter';
import {
  type LiveAck,
  type LiveEvents,
  type LiveRequests,
  type LiveTransport,
  unwrapAck,
} from './liveTransport';

export type ReconnectTriggers = Pick<Platform, 'appLifecycle' | 'networkStatus'>;

export interface Connection {
  sendRequest(name: keyof LiveRequests, payload: object, onAck: (ack: LiveAck) => void): void;
  close(): void;
}

/** A connection calls its listener only after `openConnection` has returned. */
export interface ConnectionListener {
  onOpen(): void;
  onEvent: Emitter<LiveEvents>['emit'];
  /** Reports a failed attempt as well as a lost connection. */
  onClose(): void;
}

interface ReconnectingTransportOptions {
  platform: ReconnectTriggers;
  openConnection(listener: ConnectionListener): Connection;
  /** The code of a request that gets no answer. */
  failureCode: AppErrorCode;
  /** Called after each failed attempt or lost connection. */
  onFailure?(): void;
}

const CONNECT_TIMEOUT_MS = 15_000;
const REQUEST_TIMEOUT_MS = 4_000;
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4_000;

/** The jitter spreads the clients that reconnect after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function createReconnectingTransport({
  platform,
  openConnection,
  failureCode,
  onFailure,
}: ReconnectingTransportOptions): LiveTransport {
  const emitter = createEmitter<LiveEvents>();
  const pendingRejections = new Set<() => void>();
  let connection: Connection | null = null;
  let isConnected = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    // A replaced connection may still report, and must not affect the current one.
    const attempt = openConnection({
      onOpen: () => attempt === connection && handleOpen(),
      onEvent: (name, payload) => attempt === connection && emitter.emit(name, payload),
      onClose: () => attempt === connection && handleFailure(),
    });
    connection = attempt;
    timer = setTimeout(handleFailure, CONNECT_TIMEOUT_MS);
  }

  function handleOpen(): void {
    if (isConnected) return;
    clearTimeout(timer);
    failureCount = 0;
    isConnected = true;
    emitter.emit('connect', undefined);
  }

  function closeConnection(): void {
    const closedConnection = connection;
    clearTimeout(timer);
    connection = null;
    isConnected = false;
    closedConnection?.close();
    pendingRejections.forEach(rejectRequest => rejectRequest());
    pendingRejections.clear();
  }

  function reconnectAfter(delayMs: number): void {
    const wasConnected = isConnected;
    closeConnection();
    timer = setTimeout(connect, delayMs);
    if (wasConnected) emitter.emit('disconnect', undefined);
  }

  function handleFailure(): void {
    reconnectAfter(getRetryDelayMs(failureCount++));
    onFailure?.();
  }

  function sendRequest(name: keyof LiveRequests, payload: object): Promise<LiveAck> {
    return new Promise((resolve, reject) => {
      if (!connection || !isConnected) {
        throw new AppError(failureCode, `There is no connection for request=${name}`);
      }
      // A dead connection reports nothing, so a missing answer is its first sign.
      const requestTimer = setTimeout(handleFailure, REQUEST_TIMEOUT_MS);
      function rejectRequest(): void {
        clearTimeout(requestTimer);
        reject(new AppError(failureCode, `request=${name} was not acknowledged`));
      }
      pendingRejections.add(rejectRequest);
      connection.sendRequest(name, payload, ack => {
        clearTimeout(requestTimer);
        pendingRejections.delete(rejectRequest);
        resolve(ack);
      });
    });
  }

  const subscriptions = [
    // A socket does not survive a change of network, even if it still appears to be open.
    platform.networkStatus.subscribe(() => reconnectAfter(0)),
    platform.appLifecycle.subscribe(isForeground => {
      if (isForeground && !isConnected) reconnectAfter(0);
    }),
  ];
  connect();

  return {
    isConnected: () => isConnected,
    subscribe: emitter.subscribe,
    request: (name, payload) => sendRequest(name, payload).then(unwrapAck),
    close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      closeConnection();
    },
  };
}
