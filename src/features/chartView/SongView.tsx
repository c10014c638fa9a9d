import type { ReactElement } from 'react';

import type { Song } from '../../api';
import { Screen } from '../../components';
import { durationsMs } from '../../theme';
import { NoteSheetsProvider } from '../notes';
import { ChartHeader } from './ChartHeader';
import { ChartView } from './ChartView';
import { useChartPreferences, useChartPreferencesService } from './contexts';
import { SongViewHeader } from './SongViewHeader';
import { ChartToolbar } from './toolbar/ChartToolbar';
import { useChartDisplay } from './useChartDisplay';
import { useDebouncedValue } from './useDebouncedValue';
import { useStoredKeySelection } from './useStoredKeySelection';

interface SongViewProps {
  song: Song;
  onBack: () => void;
  onEdit: () => void;
}

export function SongView({ song, onBack, onEdit }: SongViewProps): ReactElement {
  const { toggleKeyPicker } = useChartPreferencesService();
  const isPickerOpen = useChartPreferences(state => state.isKeyPickerOpen);
  const keySelection = useStoredKeySelection(song);
  const display = useChartDisplay(song, keySelection);
  const { options } = display;
  // The header shows no key, so it renders after the song icon's rotation.
  const delayedOptions = useDebouncedValue(options, durationsMs.long);

  return (
    <NoteSheetsProvider>
      <Screen isFullWidth hasBottomInset={false}>
        <SongViewHeader song={song} options={delayedOptions} onBack={onBack} onEdit={onEdit} />
        <ChartView
          song={song}
          options={options}
          header={<ChartHeader song={song} options={options} />}
        />
        <ChartToolbar
          display={display}
          isPickerOpen={isPickerOpen}
          onTogglePicker={toggleKeyPicker}
        />
      </Screen>
    </NoteSheetsProvider>
  );
}
