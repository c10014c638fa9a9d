import { shallow } from 'zustand/shallow';

import type { Band } from '../../../api';
import { AppError } from '../../../i18n';
import {
  hostLocalSession,
  joinLocalSession,
  type LiveContent,
  type LiveSession,
} from '../../../realtime';
import { listPlaylistEntries } from '../../playlists';
import type { SessionSource } from './activeConnection';
import type { LiveDependencies } from './dependencies';
import { createJoinedSession, type JoinedSession } from './liveState';
import type { SessionStart } from './serverSessions';

// A kill can lose the writes of the last taps, whose seq the followers have already applied.
const RESUME_SEQ_INCREMENT = 100;

function getBand({ bands }: LiveDependencies, bandId: string): Band {
  const band = bands.store.getState().bands?.find(({ id }) => id === bandId);
  if (!band) throw new AppError('not_found', `bandId=${bandId} is not on this device`);
  return band;
}

function findContent(
  { playlists, songs }: LiveDependencies,
  playlistId: string,
): LiveContent | null {
  const playlist = playlists.store.getState().items.get(playlistId);
  if (!playlist) return null;
  const entries = listPlaylistEntries(playlist, songs.store.getState().items);
  return { playlist, songs: [...new Set(entries.flatMap(entry => entry.song ?? []))] };
}

/** Hosts the playlist, and sends each later edit of it or of its songs to the followers. */
export async function openHostSource(
  dependencies: LiveDependencies,
  { playlistId, currentItem, plannedEnd }: SessionStart,
  previousSession?: LiveSession,
): Promise<SessionSource> {
  const { platform, profile, playlists, songs } = dependencies;
  const content = findContent(dependencies, playlistId);
  if (!content) throw new AppError('not_found', `playlistId=${playlistId} is not on this device`);
  const band = getBand(dependencies, content.playlist.bandId);
  const leader = profile.store.getState().user;
  const host = await hostLocalSession({
    platform,
    band,
    leader,
    content,
    currentItem,
    plannedEnd,
    previousSession,
  });
  let sentContent = content;

  function sendChangedContent(): void {
    const nextContent = findContent(dependencies, playlistId) ?? sentContent;
    if (
      nextContent.playlist === sentContent.playlist &&
      shallow(nextContent.songs, sentContent.songs)
    )
      return;
    sentContent = nextContent;
    host.setContent(nextContent);
  }

  const closeFunctions = [
    playlists.store.subscribe(sendChangedContent),
    songs.store.subscribe(sendChangedContent),
    host.transport.close,
  ];
  return {
    joined: { ...createJoinedSession('local', host.session), address: host.address, isHost: true },
    transport: host.transport,
    close: () => closeFunctions.forEach(close => close()),
  };
}

export async function openFollowerSource(
  dependencies: LiveDependencies,
  bandId: string,
  address: string,
): Promise<SessionSource> {
  const { platform } = dependencies;
  const band = getBand(dependencies, bandId);
  const { transport, session, content } = await joinLocalSession({ platform, band, address });
  const joined = { ...createJoinedSession('local', session), content, address };
  return { joined, transport, close: transport.close };
}

/** The first sync loads the stored playlists, and may then wait long for the network. */
function waitForPlaylist(
  { playlists, scheduler }: LiveDependencies,
  playlistId: string,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = playlists.store.subscribe(({ items }) => {
      if (items.has(playlistId)) resolve();
    });
    void scheduler.requestSync().then(unsubscribe).then(resolve);
  });
}

/** Hosts or joins the local session again that was open when the app was killed. */
export async function reopenLocalSource(
  dependencies: LiveDependencies,
  { session, address, isHost }: JoinedSession,
): Promise<SessionSource> {
  if (!isHost) return openFollowerSource(dependencies, session.bandId, address ?? '');
  await waitForPlaylist(dependencies, session.playlistId);
  return openHostSource(dependencies, session, {
    ...session,
    seq: session.seq + RESUME_SEQ_INCREMENT,
  });
}
