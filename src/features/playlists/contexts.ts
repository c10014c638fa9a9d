import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Playlist, Song } from '../../api';
import { useRequiredContext } from '../../utils/useRequiredContext';
import { useSongsService } from '../songs';
import { groupPlaylists, type PlaylistGroups } from './groupPlaylists';
import { listPlaylistEntries, type PlaylistEntry } from './playlistEntries';
import type { PlaylistsService } from './playlistsService';

export const PlaylistsContext = createContext<PlaylistsService | null>(null);

export function usePlaylistsService(): PlaylistsService {
  return useRequiredContext(PlaylistsContext);
}

export function usePlaylist(playlistId: string | undefined): Playlist | undefined {
  return useStore(usePlaylistsService().store, ({ items }) =>
    playlistId === undefined ? undefined : items.get(playlistId),
  );
}

export function usePlaylistGroups(bandId: string, today: string): PlaylistGroups {
  const items = useStore(usePlaylistsService().store, state => state.items);
  return useMemo(() => {
    const playlists = [...items.values()].filter(playlist => playlist.bandId === bandId);
    return groupPlaylists(playlists, today);
  }, [bandId, items, today]);
}

export function useHasLoadedPlaylists(bandId: string): boolean {
  return useStore(usePlaylistsService().replicaStore, state => state.loadedBandIds.has(bandId));
}

/** Joins the items with `songs`, which defaults to the songs of this device. */
export function usePlaylistEntries(playlist: Playlist, songs?: readonly Song[]): PlaylistEntry[] {
  const storedSongs = useStore(useSongsService().store, state => state.items);
  return useMemo(() => {
    const songsById = songs ? new Map(songs.map(song => [song.id, song])) : storedSongs;
    return listPlaylistEntries(playlist, songsById);
  }, [playlist, songs, storedSongs]);
}

/** Returns the playlists and templates that hold the song. */
export function useSongPlaylists(songId: string): Playlist[] {
  const items = useStore(usePlaylistsService().store, state => state.items);
  return [...items.values()].filter(playlist =>
    playlist.sections.some(section => section.items.some(item => item.songId === songId)),
  );
}
