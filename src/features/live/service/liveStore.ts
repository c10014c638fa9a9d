import { createStore } from 'zustand/vanilla';

import type { UserStorage } from '../../../storage';
import type { JoinedSession, LiveState, LiveStore } from './liveState';

type StoredState = Pick<LiveState, 'joined' | 'pendingEndIds'> & { savedAtMs: number };

/** After this long without contact, a session counts as over rather than interrupted. */
export const MAX_INTERRUPTION_MS = 30 * 60_000;

/** `interruptedSession` is the session that was live when the app last stopped. */
export async function loadLiveStore(
  storage: UserStorage,
): Promise<{ store: LiveStore; interruptedSession: JoinedSession | null }> {
  const persistedStore = await storage.loadPersistedStore<StoredState>('liveSession', {
    joined: null,
    pendingEndIds: [],
    savedAtMs: 0,
  });
  const storedState = persistedStore.getState();
  const store = createStore<LiveState>(() => ({
    joined: null,
    isConnected: false,
    serverSessionsByBandId: {},
    localSessions: [],
    pendingEndIds: storedState.pendingEndIds,
  }));

  store.subscribe(({ joined, pendingEndIds }, previousState) => {
    if (joined === previousState.joined && pendingEndIds === previousState.pendingEndIds) return;
    // A local leader sends the content again after each handshake.
    const storedSession = joined?.session.state === 'live' ? { ...joined, content: null } : null;
    persistedStore.setState({ joined: storedSession, pendingEndIds, savedAtMs: Date.now() });
  });

  const isRecent = Date.now() - storedState.savedAtMs < MAX_INTERRUPTION_MS;
  return { store, interruptedSession: isRecent ? storedState.joined : null };
}
