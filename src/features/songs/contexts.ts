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

/** Returns the band's songs in the alphabetical order of the user's language. */
export function useBandSongs(bandId: string): Song[] {
  const language = useLanguage();
  const items = useStore(useSongsService().store, state => state.items);
  const sortSongs = useMemo(() => createSongSorter(language), [language]);
  return useMemo(
    () => sortSongs([...items.values()].filter(song => song.bandId === bandId)),
    [bandId, items, sortSongs],
  );
}

export function useHasLoadedSongs(bandId: string): boolean {
  return useStore(useSongsService().replicaStore, state => state.loadedBandIds.has(bandId));
}
