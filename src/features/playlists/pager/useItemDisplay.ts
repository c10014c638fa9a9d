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
  const shift = useStore(keyShiftStore, shifts => shifts[item.id]);
  const bandKey = getBandKey(item, song);
  // A user who has already selected the key that the band then gets must not be moved twice.
  const isBandKey = shift !== undefined && getSemitoneShift(bandKey, shift.key) === 0;
  useEffect(() => {
    if (isBandKey) keyShiftStore.setState({ [item.id]: undefined });
  }, [isBandKey, item.id, keyShiftStore]);

  return useChartDisplay(song, {
    bandKey,
    displayKey: shift && !isBandKey ? transposeKey(bandKey, shift.semitones, song.key) : bandKey,
    setDisplayKey: key =>
      keyShiftStore.setState({ [item.id]: { key, semitones: getSemitoneShift(bandKey, key) } }),
  });
}

/** Clears the personal shifts when the calling screen closes. */
export function useKeyShiftScope(): void {
  const { keyShiftStore } = usePlaylistsService();
  useEffect(() => () => keyShiftStore.setState({}, true), [keyShiftStore]);
}
