import type { StoreApi } from 'zustand/vanilla';

import type { DisplayMode, Spelling } from '../../chart';
import type { UserStorage } from '../../storage';

export interface SongPreferences {
  /** `writtenKey` is the song's key at the time of the choice. */
  keyChoice: { writtenKey: string; displayKey: string } | null;
  capo: number;
  spelling: Spelling;
}

export interface ChartPreferences {
  mode: DisplayMode;
  isKeyPickerOpen: boolean;
  isPlaylistKeyPickerOpen: boolean;
  songsById: Record<string, SongPreferences>;
}

/** How one user reads charts on this device. None of it reaches the server. */
export interface ChartPreferencesService {
  store: StoreApi<ChartPreferences>;
  setMode: (mode: DisplayMode) => void;
  toggleKeyPicker: () => void;
  togglePlaylistKeyPicker: () => void;
  setSongPreferences: (songId: string, changes: Partial<SongPreferences>) => void;
}

const DEFAULT_PREFERENCES: ChartPreferences = {
  mode: 'chords',
  isKeyPickerOpen: true,
  isPlaylistKeyPickerOpen: false,
  songsById: {},
};
const DEFAULT_SONG_PREFERENCES: SongPreferences = { keyChoice: null, capo: 0, spelling: 'byKey' };

export function getSongPreferences(preferences: ChartPreferences, songId: string): SongPreferences {
  return preferences.songsById[songId] ?? DEFAULT_SONG_PREFERENCES;
}

export async function createChartPreferencesService(
  storage: UserStorage,
): Promise<ChartPreferencesService> {
  const store = await storage.loadPersistedStore('chartPreferences', DEFAULT_PREFERENCES);

  function setSongPreferences(songId: string, changes: Partial<SongPreferences>): void {
    const songPreferences = { ...getSongPreferences(store.getState(), songId), ...changes };
    store.setState(({ songsById }) => ({ songsById: { ...songsById, [songId]: songPreferences } }));
  }

  return {
    store,
    setMode: mode => store.setState({ mode }),
    toggleKeyPicker: () => store.setState(state => ({ isKeyPickerOpen: !state.isKeyPickerOpen })),
    togglePlaylistKeyPicker: () =>
      store.setState(state => ({ isPlaylistKeyPickerOpen: !state.isPlaylistKeyPickerOpen })),
    setSongPreferences,
  };
}
