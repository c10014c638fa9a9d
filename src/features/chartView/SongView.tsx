import { type ReactElement, useDeferredValue } from 'react';

import type { Song } from '../../api';
import { Screen } from '../../components';
import { NoteSheetsProvider } from '../notes';
import { ChartHeader } from './ChartHeader';
import { ChartView } from './ChartView';
import { useChartPreferences, useChartPreferencesService } from './contexts';
import { SongViewHeader } from './SongViewHeader';
import { ChartToolbar } from './toolbar/ChartToolbar';
import { useChartDisplay } from './useChartDisplay';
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
  // The header shows no key, so it can render after a key tap is painted.
  const deferredOptions = useDeferredValue(options);

  return (
    <NoteSheetsProvider>
      <Screen isFullWidth hasBottomInset={false}>
        <SongViewHeader song={song} options={deferredOptions} onBack={onBack} onEdit={onEdit} />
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
