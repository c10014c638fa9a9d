import { useEffect, useRef } from 'react';

import type { Playlist, Song } from '../../../api';
import { usePlaylistEntries } from '../contexts';
import type { PlaylistEntry } from '../playlistEntries';

export interface PagerOptions {
  playlist: Playlist;
  /** Replaces the songs of this device. */
  songs?: readonly Song[];
  itemId: string;
  onItemChange: (itemId: string) => void;
}

export interface PagerState {
  entries: PlaylistEntry[];
  index: number;
  /** Ignores an index outside `entries`. */
  selectIndex: (index: number) => void;
}

/** If a sync removes the item `itemId`, selects the item that now has its index. */
export function usePagerState({ playlist, songs, itemId, onItemChange }: PagerOptions): PagerState {
  const entries = usePlaylistEntries(playlist, songs);
  const previousIndex = useRef(0);
  const fallbackIndex = Math.max(0, Math.min(previousIndex.current, entries.length - 1));
  const index = entries.find(entry => entry.item.id === itemId)?.index ?? fallbackIndex;
  const visibleItemId = entries[index]?.item.id ?? itemId;

  useEffect(() => {
    previousIndex.current = index;
    if (visibleItemId !== itemId) onItemChange(visibleItemId);
  }, [index, itemId, onItemChange, visibleItemId]);

  function selectIndex(targetIndex: number): void {
    const entry = entries[targetIndex];
    if (entry) onItemChange(entry.item.id);
  }

  return { entries, index, selectIndex };
}
