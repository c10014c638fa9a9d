import { useMemo } from 'react';

import type { Song } from '../../api';
import { type DisplayMode, type DisplayOptions, matchKeyMode, type Spelling } from '../../chart';
import { usePlatform } from '../../platform';
import { useUser } from '../auth';
import { useChartPreferences, useChartPreferencesService, useSongPreferences } from './contexts';
import { useStableCallback } from './useStableCallback';

/** The source of the displayed key. Each screen decides where the choice is kept. */
export interface KeySelection {
  displayKey: string;
  /** The key that a playlist sets for the whole band. */
  bandKey?: string;
  setDisplayKey: (key: string) => void;
}

export interface ChartDisplay {
  song: Song;
  options: DisplayOptions;
  bandKey?: string;
  selectKey: (key: string) => void;
  setMode: (mode: DisplayMode) => void;
  setCapo: (fret: number) => void;
  setSpelling: (spelling: Spelling) => void;
}

/** The user's view of `song`. None of its setters sends a request or changes the song. */
export function useChartDisplay(song: Song, keySelection: KeySelection): ChartDisplay {
  const { haptics } = usePlatform();
  const preferences = useChartPreferencesService();
  const { capo, spelling } = useSongPreferences(song.id);
  const mode = useChartPreferences(state => state.mode);
  const notation = useUser(user => user.notation);
  const displayKey = matchKeyMode(keySelection.displayKey, song.key);
  const options = useMemo(
    () => ({ writtenKey: song.key, displayKey, capo, spelling, notation, mode }),
    [song.key, displayKey, capo, spelling, notation, mode],
  );

  const selectKey = useStableCallback((key: string) => {
    if (key === displayKey) return;
    haptics.trigger('selection');
    keySelection.setDisplayKey(key);
  });

  return {
    song,
    options,
    bandKey: keySelection.bandKey,
    selectKey,
    setMode: preferences.setMode,
    setCapo: fret => preferences.setSongPreferences(song.id, { capo: fret }),
    setSpelling: value => preferences.setSongPreferences(song.id, { spelling: value }),
  };
}
