import { v4 as createUuid } from 'uuid';

import { hasErrorCode, isConnectionError, type Schemas } from '../../../api';
import type { LiveTransport, LiveSession } from '../../../realtime';
import { coalesceCalls } from '../../../utils/taskQueue';
import { getActiveBand } from '../../bands';
import type { LiveDependencies } from './dependencies';
import type { LiveStore } from './liveState';
import { isTemporaryFailure } from './sessionConnection';

export type SessionStart = Pick<LiveSession, 'playlistId' | 'currentItem' | 'plannedEnd'>;

/** The sessions that the server holds for the user's bands, joined or not. */
export interface ServerSessions {
  /** Fetches the active band's session. Never rejects. */
  refreshSession(): Promise<void>;
  createSession(start: SessionStart): Promise<LiveSession>;
  /** Works offline: the server is told after the next connection. */
  endSession(sessionId: string): void;
}

function storeSession(store: LiveStore, bandId: string, session: LiveSession | null): void {
  const { serverSessionsByBandId, pendingEndIds } = store.getState();
  const isLive = session?.state === 'live' && !pendingEndIds.includes(session.id);
  store.setState({
    serverSessionsByBandId: { ...serverSessionsByBandId, [bandId]: isLive ? session : null },
  });
}

function findSession(store: LiveStore, sessionId: string): LiveSession | null {
  return (
    Object.values(store.getState().serverSessionsByBandId).find(
      session => session?.id === sessionId,
    ) ?? null
  );
}

function removeSession(store: LiveStore, sessionId: string): void {
  const session = findSession(store, sessionId);
  if (session) storeSession(store, session.bandId, null);
}

function subscribeToEvents(store: LiveStore, socket: LiveTransport): void {
  socket.subscribe('session_updated', session => storeSession(store, session.bandId, session));
  socket.subscribe('takeover', session => storeSession(store, session.bandId, session));
  socket.subscribe('end_session', ({ sessionId }) => removeSession(store, sessionId));
  socket.subscribe('position', ({ sessionId, seq, ...currentItem }) => {
    const session = findSession(store, sessionId);
    if (session && seq > session.seq)
      storeSession(store, session.bandId, { ...session, currentItem, seq });
  });
}

export function createServerSessions(
  { api, bands, scheduler }: LiveDependencies,
  store: LiveStore,
  socket: LiveTransport,
): ServerSessions {
  subscribeToEvents(store, socket);

  const sendPendingEnds = coalesceCalls(async () => {
    for (const sessionId of store.getState().pendingEndIds) {
      const needsRetry = await socket
        .request('end_session', { sessionId })
        .then(() => false, isTemporaryFailure);
      if (needsRetry) return;
      store.setState(state => ({
        pendingEndIds: state.pendingEndIds.filter(id => id !== sessionId),
      }));
    }
  });

  const refreshSession = coalesceCalls(async () => {
    await sendPendingEnds();
    const bandId = getActiveBand(bands.store.getState())?.id;
    if (bandId === undefined) return;
    const sessionBeforeRequest = store.getState().serverSessionsByBandId[bandId];
    // A failure keeps the last state until the next refresh.
    const response = await api
      .request<Schemas['BandLiveSession']>({ url: `/bands/${bandId}/live-session` })
      .catch(() => null);
    const hasNewerEvent = store.getState().serverSessionsByBandId[bandId] !== sessionBeforeRequest;
    if (response && !hasNewerEvent) storeSession(store, bandId, response.session);
  });

  async function createSession(start: SessionStart): Promise<LiveSession> {
    // Followers read the playlist and its songs from the server, so pending edits go first.
    await Promise.all([scheduler.requestSync(), sendPendingEnds()]);
    const syncError = scheduler.store.getState().error;
    if (isConnectionError(syncError)) throw syncError;
    const data: Schemas['LiveSessionCreate'] = { id: createUuid(), ...start };
    try {
      return await api.request<LiveSession>({ method: 'POST', url: '/live-sessions', data });
    } catch (error) {
      if (hasErrorCode(error, 'live_session_exists')) await refreshSession();
      throw error;
    }
  }

  function endSession(sessionId: string): void {
    store.setState(({ pendingEndIds }) => ({ pendingEndIds: [...pendingEndIds, sessionId] }));
    removeSession(store, sessionId);
    void sendPendingEnds();
  }

  return { refreshSession, createSession, endSession };
}
