import type { ReactElement } from 'react';

import { ChartToolbar, useChartPreferences, useChartPreferencesService } from '../../chartView';
import { type ItemSongProps, useItemDisplay } from './useItemDisplay';

export function ItemToolbar(props: ItemSongProps): ReactElement {
  const display = useItemDisplay(props);
  const { togglePlaylistKeyPicker } = useChartPreferencesService();
  const isPickerOpen = useChartPreferences(state => state.isPlaylistKeyPickerOpen);
  return (
    <ChartToolbar
      display={display}
      isPickerOpen={isPickerOpen}
      onTogglePicker={togglePlaylistKeyPicker}
    />
  );
}
