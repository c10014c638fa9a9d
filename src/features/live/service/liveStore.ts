import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { UserStorage } from '../../../storage';
import type { JoinedSession, LiveState, LiveStore } from './liveState';

const STORED_FIELDS = ['joined', 'pendingEndIds', 'isDiscoveryEnabled'] as const;

type StoredState = Pick<LiveState, (typeof STORED_FIELDS)[number]> & { savedAtMs: number };

/** After this long without contact, a session counts as over rather than interrupted. */
export const MAX_INTERRUPTION_MS = 30 * 60_000;

/** `interruptedSession` is the session that was live when the app last stopped. */
export async function loadLiveStore(
  storage: UserStorage,
): Promise<{ store: LiveStore; interruptedSession: JoinedSession | null }> {
  const persistedStore = await storage.loadPersistedStore<StoredState>('liveSession', {
    joined: null,
    pendingEndIds: [],
    // On iOS the first scan shows the Local Network prompt, which must follow a tap.
    isDiscoveryEnabled: Platform.OS !== 'ios',
    savedAtMs: 0,
  });
  const storedState = persistedStore.getState();
  const store = createStore<LiveState>(() => ({
    joined: null,
    isConnected: false,
    serverSessionsByBandId: {},
    isDiscoveryEnabled: storedState.isDiscoveryEnabled,
    localSessions: [],
    pendingEndIds: storedState.pendingEndIds,
  }));

  store.subscribe((state, previousState) => {
    if (STORED_FIELDS.every(field => state[field] === previousState[field])) return;
    const { joined, pendingEndIds, isDiscoveryEnabled } = state;
    // A local leader sends the content again after each handshake.
    const storedSession = joined?.session.state === 'live' ? { ...joined, content: null } : null;
    persistedStore.setState({
      joined: storedSession,
      pendingEndIds,
      isDiscoveryEnabled,
      savedAtMs: Date.now(),
    });
  });

  const isRecent = Date.now() - storedState.savedAtMs < MAX_INTERRUPTION_MS;
  return { store, interruptedSession: isRecent ? storedState.joined : null };
}
