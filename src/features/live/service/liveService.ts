import { createStore } from 'zustand/vanilla';

import type { Playlist } from '../../../api';
import { AppError } from '../../../i18n';
import { createSocketTransport, type LivePosition, type LiveSession } from '../../../realtime';
import { listPlaylistEntries, type PlaylistsService } from '../../playlists';
import { createActiveConnection, type SessionSource } from './activeConnection';
import type { LiveDependencies } from './dependencies';
import { startEndNotification } from './endNotification';
import {
  createJoinedSession,
  type JoinedSession,
  type LiveMode,
  type LiveStore,
  type SessionSettings,
} from './liveState';
import { loadLiveStore } from './liveStore';
import { startLiveSyncTriggers, startRefreshTriggers } from './liveTriggers';
import { startLocalDiscovery } from './localDiscovery';
import { openFollowerSource, openHostSource, reopenLocalSource } from './localSessions';
import { createPosition } from './positions';
import { createServerSessions, type SessionStart } from './serverSessions';
import { startSessionExpiry } from './sessionExpiry';
import { applyEnd } from './sessionUpdates';

interface StartOptions {
  playlist: Playlist;
  mode: LiveMode;
  plannedEnd: string | null;
}

export interface LiveService {
  store: LiveStore;
  /** The user's personal keys in the joined session. */
  keyShiftStore: PlaylistsService['keyShiftStore'];
  startSession(options: StartOptions): Promise<void>;
  joinSession(session: LiveSession): void;
  joinLocalSession(bandId: string, address: string): Promise<void>;
  /** Starts the search for local sessions, which may show the system's permission prompt. */
  enableDiscovery(): void;
  /** A leader's change applies to `store` at once, and is sent when there is a connection. */
  setPosition(position: LivePosition): void;
  updateSession(settings: SessionSettings): void;
  endSession(): void;
  takeOver(): Promise<void>;
  stop(): void;
}

function createSessionStart(
  { songs }: LiveDependencies,
  { playlist, plannedEnd }: StartOptions,
): SessionStart {
  const [firstEntry] = listPlaylistEntries(playlist, songs.store.getState().items);
  if (!firstEntry) throw new AppError('not_found', `playlistId=${playlist.id} has no items`);
  return { playlistId: playlist.id, currentItem: createPosition(playlist, firstEntry), plannedEnd };
}

function createKeyShiftStore(store: LiveStore): LiveService['keyShiftStore'] {
  const keyShiftStore = createStore(() => ({}));
  store.subscribe(({ joined }, previousState) => {
    if (joined?.session.id !== previousState.joined?.session.id) keyShiftStore.setState({}, true);
  });
  return keyShiftStore;
}

export async function createLiveService(dependencies: LiveDependencies): Promise<LiveService> {
  const { store, interruptedSession } = await loadLiveStore(dependencies.storage);
  const socket = createSocketTransport(dependencies.platform, dependencies.api);
  const serverSessions = createServerSessions(dependencies, store, socket);
  const connection = createActiveConnection(store, dependencies.onError);
  const enableDiscovery = (): void => store.setState({ isDiscoveryEnabled: true });

  function enterSession(source: SessionSource): void {
    // The leader can set an end time in mid-song, when a permission prompt would cover the chart.
    void dependencies.platform.notificationScheduler.requestAccess();
    connection.open(source);
    // Opening a local source has already obtained access to the local network.
    if (source.joined.mode === 'local') enableDiscovery();
  }

  function joinSession(session: LiveSession): void {
    enterSession({ joined: createJoinedSession('internet', session), transport: socket });
  }

  function resumeSession(joined: JoinedSession): void {
    if (joined.mode === 'internet') return connection.open({ joined, transport: socket });
    // If a follower fails to reconnect, discovery announces the session again while it lasts.
    reopenLocalSource(dependencies, joined).then(connection.open, error => {
      if (joined.isHost) dependencies.onError(error);
    });
  }

  async function startSession(options: StartOptions): Promise<void> {
    const start = createSessionStart(dependencies, options);
    if (options.mode === 'local') enterSession(await openHostSource(dependencies, start));
    else joinSession(await serverSessions.createSession(start));
  }

  function endSession(): void {
    const { joined } = store.getState();
    if (!joined) return;
    // This closes the connection, and a local host that closes tells its followers.
    store.setState({ joined: applyEnd(joined) });
    if (joined.mode === 'internet') serverSessions.endSession(joined.session.id);
  }

  function refreshState(): void {
    void serverSessions.refreshSession();
    void connection.get()?.rejoinSession();
  }

  const stopFunctions = [
    startEndNotification(dependencies, store),
    startLocalDiscovery(dependencies, store),
    startSessionExpiry(dependencies, store),
    startLiveSyncTriggers(dependencies, store, socket),
    startRefreshTriggers(dependencies, refreshState),
    socket.subscribe('connect', serverSessions.refreshSession),
    connection.stop,
    socket.close,
  ];
  if (interruptedSession) resumeSession(interruptedSession);

  return {
    store,
    keyShiftStore: createKeyShiftStore(store),
    startSession,
    joinSession,
    joinLocalSession: (bandId, address) =>
      openFollowerSource(dependencies, bandId, address).then(enterSession),
    enableDiscovery,
    setPosition: currentItem => connection.get()?.publishChanges({ currentItem }),
    updateSession: settings => connection.get()?.publishChanges(settings),
    endSession,
    takeOver: async () => connection.get()?.takeOver(),
    stop: () => stopFunctions.forEach(stop => stop()),
  };
}
