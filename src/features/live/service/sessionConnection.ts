import { AppError } from '../../../i18n';
import { isConnectionFailure, type LiveTransport, type LiveSession } from '../../../realtime';
import { coalesceCalls } from '../../../utils/taskQueue';
import {
  type JoinedSession,
  type LiveStore,
  type SessionChanges,
  updateJoinedSession,
} from './liveState';
import {
  applyChanges,
  applyEnd,
  applyPosition,
  applySnapshot,
  clearSentChanges,
} from './sessionUpdates';

/** Keeps the store's joined session in step with one transport of either mode. */
export interface SessionConnection {
  /** Fetches the state, then sends the pending changes. Never rejects. */
  rejoinSession(): Promise<void>;
  publishChanges(changes: SessionChanges): void;
  takeOver(): Promise<void>;
  /** Leaves the transport open. */
  unsubscribe(): void;
}

interface ConnectionOptions {
  store: LiveStore;
  transport: LiveTransport;
  sessionId: string;
  onError: (error: unknown) => void;
}

/** Returns whether the same request can succeed later. */
export function isTemporaryFailure(error: unknown): boolean {
  const code = error instanceof AppError ? error.code : null;
  return isConnectionFailure(error) || code === 'internal_error' || code === 'not_authenticated';
}

function storeSnapshot(store: LiveStore, snapshot: LiveSession): void {
  updateJoinedSession(store, snapshot.id, joined => applySnapshot(joined, snapshot));
}

function subscribeToEvents({ store, transport, sessionId }: ConnectionOptions): (() => void)[] {
  return [
    transport.subscribe('disconnect', () => store.setState({ isConnected: false })),
    transport.subscribe('session_updated', snapshot => storeSnapshot(store, snapshot)),
    transport.subscribe('takeover', snapshot => storeSnapshot(store, snapshot)),
    transport.subscribe('position', event =>
      updateJoinedSession(store, event.sessionId, joined => applyPosition(joined, event)),
    ),
    transport.subscribe('warning', event =>
      updateJoinedSession(store, event.sessionId, joined =>
        applySnapshot(joined, { ...joined.session, plannedEnd: event.plannedEnd }),
      ),
    ),
    transport.subscribe('end_session', event =>
      updateJoinedSession(store, event.sessionId, applyEnd),
    ),
    transport.subscribe('content', content =>
      updateJoinedSession(store, sessionId, () => ({ content })),
    ),
    transport.subscribe('address', address =>
      updateJoinedSession(store, sessionId, () => ({ address })),
    ),
  ];
}

export function createSessionConnection(options: ConnectionOptions): SessionConnection {
  const { store, transport, sessionId, onError } = options;
  const updateJoined = (getUpdate: (joined: JoinedSession) => JoinedSession): void =>
    updateJoinedSession(store, sessionId, getUpdate);

  async function sendChanges(
    changes: SessionChanges,
    sendRequest: () => Promise<LiveSession>,
  ): Promise<void> {
    try {
      const snapshot = await sendRequest();
      updateJoined(joined => applySnapshot(clearSentChanges(joined, changes), snapshot));
    } catch (error) {
      if (isTemporaryFailure(error)) return;
      updateJoined(joined => clearSentChanges(joined, changes));
      onError(error);
      void rejoinSession();
    }
  }

  const sendPendingChanges = coalesceCalls(async () => {
    const { joined, isConnected } = store.getState();
    if (joined?.session.id !== sessionId || !isConnected) return;
    const { currentItem, ...settings } = joined.pendingChanges;
    if (currentItem) {
      const event = { ...currentItem, sessionId, seq: joined.session.seq };
      await sendChanges({ currentItem }, () => transport.request('position', event));
    }
    if (Object.keys(settings).length > 0) {
      await sendChanges(settings, () =>
        transport.request('update_session', { ...settings, sessionId }),
      );
    }
  });

  async function rejoinSession(): Promise<void> {
    try {
      const snapshot = await transport.request('join_session', { sessionId });
      if (store.getState().joined?.session.id !== sessionId) return;
      storeSnapshot(store, snapshot);
      // Applying a pending position again gives it a seq above the snapshot's.
      updateJoined(joined => applyChanges(joined, joined.pendingChanges));
      store.setState({ isConnected: true });
      await sendPendingChanges();
    } catch (error) {
      if (!isTemporaryFailure(error)) updateJoined(applyEnd);
    }
  }

  const unsubscribeFunctions = [
    ...subscribeToEvents(options),
    transport.subscribe('connect', rejoinSession),
  ];

  return {
    rejoinSession,
    publishChanges: changes => {
      updateJoined(joined => applyChanges(joined, changes));
      void sendPendingChanges();
    },
    takeOver: async () => storeSnapshot(store, await transport.request('takeover', { sessionId })),
    unsubscribe: () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe()),
  };
}
