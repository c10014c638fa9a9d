import type { StoreApi } from 'zustand/vanilla';

import type { DiscoveredSession, LiveContent, LiveSession } from '../../../realtime';

export type LiveMode = 'internet' | 'local';
export type SessionSettings = Partial<Pick<LiveSession, 'plannedEnd' | 'isBlank'>>;
export type SessionChanges = SessionSettings & Partial<Pick<LiveSession, 'currentItem'>>;

/** The session that this device leads or follows. It remains after its end, for the open chart. */
export interface JoinedSession {
  mode: LiveMode;
  /** Has `pendingChanges` applied. */
  session: LiveSession;
  /** The leader's changes that are not acknowledged yet. */
  pendingChanges: SessionChanges;
  /** What a local leader sent. Null where the device's own playlist and songs are shown. */
  content: LiveContent | null;
  /** The local leader's address, if it is known. */
  address: string | null;
  /** Whether this device runs the local server. */
  isHost: boolean;
}

export interface LiveState {
  joined: JoinedSession | null;
  /** Whether `joined` is up to date on an open connection. */
  isConnected: boolean;
  serverSessionsByBandId: Record<string, LiveSession | null>;
  isDiscoveryEnabled: boolean;
  /** The active band's sessions on this Wi-Fi. */
  localSessions: DiscoveredSession[];
  /** Sessions that the user has ended and the server has not confirmed as ended. */
  pendingEndIds: string[];
}

export type LiveStore = StoreApi<LiveState>;

/** A local session runs on its leader's phone, so only the server withdraws the lead with the role. */
export function isLedBy(
  { mode, session }: Pick<JoinedSession, 'mode' | 'session'>,
  user: { id: string; canEdit: boolean },
): boolean {
  const isLeader = session.state === 'live' && session.leaderId === user.id;
  return isLeader && (user.canEdit || mode === 'local');
}

export function getSessionStatus({
  joined,
  isConnected,
}: LiveState): 'live' | 'reconnecting' | 'ended' {
  if (joined?.session.state !== 'live') return 'ended';
  return isConnected ? 'live' : 'reconnecting';
}

export function createJoinedSession(mode: LiveMode, session: LiveSession): JoinedSession {
  return { mode, session, pendingChanges: {}, content: null, address: null, isHost: false };
}

/** Ignores a late event of a session that has ended or is no longer the joined one. */
export function updateJoinedSession(
  store: LiveStore,
  sessionId: string,
  getUpdate: (joined: JoinedSession) => Partial<JoinedSession>,
): void {
  const { joined } = store.getState();
  if (joined?.session.id !== sessionId || joined.session.state !== 'live') return;
  store.setState({ joined: { ...joined, ...getUpdate(joined) } });
}
