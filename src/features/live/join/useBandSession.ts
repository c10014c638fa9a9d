import { useTranslation } from 'react-i18next';

import type { LiveSession } from '../../../realtime';
import { useUser } from '../../auth';
import { useActiveBand } from '../../bands';
import { usePlaylist } from '../../playlists';
import { useLiveService, useLiveState } from '../contexts';
import { isLedBy, type LiveMode, type LiveState } from '../service/liveState';

export interface BandSession {
  mode: LiveMode;
  description: string;
  actionLabel: string;
  isJoined: boolean;
  isLeader: boolean;
  /** Does nothing if the session is already joined. */
  join: () => Promise<void>;
}

/** A local session reveals its leader and playlist only after the handshake. */
type Candidate =
  | { type: 'joined' | 'server'; mode: LiveMode; session: LiveSession }
  | { type: 'discovered'; mode: 'local'; session?: undefined; address: string };

function findCandidate(state: LiveState, bandId: string, userId: string): Candidate | null {
  const { joined, isConnected, localSessions, serverSessionsByBandId } = state;
  const isJoined = joined?.session.bandId === bandId && joined.session.state === 'live';
  const current = isJoined
    ? ({ type: 'joined', mode: joined.mode, session: joined.session } as const)
    : null;
  if (current && isLedBy(current.session, userId)) return current;
  if (current?.mode === 'local' && isConnected) return current;

  // A leader who loses the internet continues on Wi-Fi, while the server's session stays live.
  const localSession = localSessions.find(({ sessionId }) => sessionId !== joined?.session.id);
  if (localSession) return { type: 'discovered', mode: 'local', address: localSession.address };
  const session = serverSessionsByBandId[bandId];
  if (session && session.id !== current?.session.id)
    return { type: 'server', mode: 'internet', session };
  return current;
}

/** Returns the session that the active band is playing, or null. */
export function useBandSession(): BandSession | null {
  const { t } = useTranslation();
  const live = useLiveService();
  const bandId = useActiveBand().id;
  const userId = useUser(user => user.id);
  const state = useLiveState(liveState => liveState);
  const candidate = findCandidate(state, bandId, userId);
  const storedPlaylist = usePlaylist(candidate?.session?.playlistId);
  if (!candidate) return null;

  const isJoined = candidate.type === 'joined';
  const isLeader = candidate.session?.leaderId === userId;
  const playlistName = ((isJoined && state.joined?.content?.playlist) || storedPlaylist)?.name;

  function describeSession(session: LiveSession | undefined): string {
    if (!session) return t('live.banner.local');
    const name = session.leaderName || t('bands.roles.leader');
    const playlist = playlistName ?? t('live.banner.unknownPlaylist');
    return t(isLeader ? 'live.banner.youLead' : 'live.banner.leading', { name, playlist });
  }

  return {
    mode: candidate.mode,
    description: describeSession(candidate.session),
    actionLabel: t(isJoined || isLeader ? 'live.banner.open' : 'live.banner.join'),
    isJoined,
    isLeader,
    join: async () => {
      if (candidate.type === 'discovered') await live.joinLocalSession(bandId, candidate.address);
      if (candidate.type === 'server') live.joinSession(candidate.session);
    },
  };
}
