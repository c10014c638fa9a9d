import { useEffect } from 'react';

import type { Song } from '../../api';
import { useChartPreferencesService, useSongPreferences } from './contexts';
import type { KeySelection } from './useChartDisplay';

/** The key that the user last chose for `song` on this device. Resets when `song.key` changes. */
export function useStoredKeySelection({ id, key: writtenKey }: Song): KeySelection {
  const { setSongPreferences } = useChartPreferencesService();
  const { keyChoice } = useSongPreferences(id);
  const isStale = keyChoice !== null && keyChoice.writtenKey !== writtenKey;

  useEffect(() => {
    if (isStale) setSongPreferences(id, { keyChoice: null });
  }, [id, isStale, setSongPreferences]);

  return {
    displayKey: keyChoice && !isStale ? keyChoice.displayKey : writtenKey,
    setDisplayKey: displayKey => setSongPreferences(id, { keyChoice: { writtenKey, displayKey } }),
  };
}
