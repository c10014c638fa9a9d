import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Song } from '../../api';
import { useLanguage } from '../../i18n';
import { useRequiredContext } from '../../utils/useRequiredContext';
import { createSongSorter } from './songSorter';
import type { SongsService } from './songsService';

export const SongsContext = createContext<SongsService | null>(null);

export function useSongsService(): SongsService {
  return useRequiredContext(SongsContext);
}

export function useSong(songId: string | undefined): Song | undefined {
  return useStore(useSongsService().store, ({ items }) =>
    songId === undefined ? undefined : items.get(songId),
  );
}

/** Returns a function that sorts songs in the alphabetical order of the user's language. */
function useSongSorter(): (songs: readonly Song[]) => Song[] {
  const language = useLanguage();
  return useMemo(() => createSongSorter(language), [language]);
}

/** A null `bandId` selects the shared database. */
export function useBandSongs(bandId: string | null): Song[] {
  const items = useStore(useSongsService().store, state => state.items);
  const sortSongs = useSongSorter();
  return useMemo(
    () => sortSongs([...items.values()].filter(song => song.bandId === bandId)),
    [bandId, items, sortSongs],
  );
}

/** Leaves out the songs that are deleted or that the user cannot read. */
export function useSongsByIds(songIds: readonly string[]): Song[] {
  const items = useStore(useSongsService().store, state => state.items);
  const sortSongs = useSongSorter();
  return useMemo(
    () => sortSongs(songIds.flatMap(songId => items.get(songId) ?? [])),
    [items, songIds, sortSongs],
  );
}

export function useHasLoadedSongs(bandId: string | null): boolean {
  return useStore(useSongsService().replicaStore, state => state.loadedBandIds.has(bandId));
}
