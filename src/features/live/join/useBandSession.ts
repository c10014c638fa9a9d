import { useTranslation } from 'react-i18next';

import type { LiveSession } from '../../../realtime';
import { useUser } from '../../auth';
import { useActiveBand, useCanEdit } from '../../bands';
import { usePlaylist } from '../../playlists';
import { useIsLeading, useLiveService, useLiveState } from '../contexts';
import { useEndWarning } from '../endTime/useEndWarning';
import { isLedBy, type LiveMode, type LiveState } from '../service/liveState';

export interface BandSession {
  mode: LiveMode;
  description: string;
  /** Set from five minutes before the end time. */
  warning: string | null;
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

function findCandidate(state: LiveState, bandId: string, isLeading: boolean): Candidate | null {
  const { joined, isConnected, localSessions, serverSessionsByBandId } = state;
  const isJoined = joined?.session.bandId === bandId && joined.session.state === 'live';
  const current = isJoined
    ? ({ type: 'joined', mode: joined.mode, session: joined.session } as const)
    : null;
  if (current && isLeading) return current;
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
  const user = { id: useUser(({ id }) => id), canEdit: useCanEdit(bandId) };
  const state = useLiveState(liveState => liveState);
  const candidate = findCandidate(state, bandId, useIsLeading());
  const storedPlaylist = usePlaylist(candidate?.session?.playlistId);
  const warning = useEndWarning(candidate?.session);
  if (!candidate) return null;

  const isJoined = candidate.type === 'joined';
  const isLeader = candidate.type !== 'discovered' && isLedBy(candidate, user);
  const playlistName = ((isJoined && state.joined?.content?.playlist) || storedPlaylist)?.name;

  function describeSession(session: LiveSession | undefined): string {
    if (!session) return t('live.banner.local');
    const name = session.leaderName || t('bands.roles.leader');
    const playlist = playlistName ?? t('live.banner.unknownPlaylist');
    if (isLeader) return t('live.banner.youLead', { playlist });
    if (session.canTakeOver) return t('live.banner.noLeader', { playlist });
    return t('live.banner.leading', { name, playlist });
  }

  return {
    mode: candidate.mode,
    description: describeSession(candidate.session),
    warning,
    actionLabel: t(isJoined || isLeader ? 'live.banner.open' : 'live.banner.join'),
    isJoined,
    isLeader,
    join: async () => {
      if (candidate.type === 'discovered') await live.joinLocalSession(bandId, candidate.address);
      if (candidate.type === 'server') live.joinSession(candidate.session);
    },
  };
}
