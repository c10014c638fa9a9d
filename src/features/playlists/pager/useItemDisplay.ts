import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { PlaylistItem, Song } from '../../../api';
import { getSemitoneShift, transposeKey } from '../../../chart';
import { type ChartDisplay, useChartDisplay } from '../../chartView';
import { usePlaylistsService } from '../contexts';
import { getBandKey } from '../playlistEntries';

export interface ItemSongProps {
  item: PlaylistItem;
  song: Song;
}

/** Shows `song` in the band's key, moved by the user's personal shift for `item`. */
export function useItemDisplay({ item, song }: ItemSongProps): ChartDisplay {
  const { keyShiftStore } = usePlaylistsService();
  const semitones = useStore(keyShiftStore, shifts => shifts[item.id] ?? 0);
  const bandKey = getBandKey(item, song);

  return useChartDisplay(song, {
    bandKey,
    displayKey: semitones === 0 ? bandKey : transposeKey(bandKey, semitones, song.key),
    setDisplayKey: key => keyShiftStore.setState({ [item.id]: getSemitoneShift(bandKey, key) }),
  });
}

/** Clears the personal shifts when the calling screen closes. */
export function useKeyShiftScope(): void {
  const { keyShiftStore } = usePlaylistsService();
  useEffect(() => () => keyShiftStore.setState({}, true), [keyShiftStore]);
}
