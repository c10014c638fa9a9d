import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Song } from '../../api';
import { Screen, ScreenHeader } from '../../components';
import { DownloadButton } from '../downloads';
import { NotesButton, NoteSheetsProvider } from '../notes';
import { ChartHeader } from './ChartHeader';
import { ChartView } from './ChartView';
import { useChartPreferences, useChartPreferencesService } from './contexts';
import { SongMenu } from './SongMenu';
import { ChartToolbar } from './toolbar/ChartToolbar';
import { useChartDisplay } from './useChartDisplay';
import { useStoredKeySelection } from './useStoredKeySelection';

interface SongViewProps {
  song: Song;
  onBack: () => void;
  onEdit: () => void;
}

export function SongView({ song, onBack, onEdit }: SongViewProps): ReactElement {
  const { t } = useTranslation();
  const { toggleKeyPicker } = useChartPreferencesService();
  const isPickerOpen = useChartPreferences(state => state.isKeyPickerOpen);
  const keySelection = useStoredKeySelection(song);
  const display = useChartDisplay(song, keySelection);
  const { options } = display;

  return (
    <NoteSheetsProvider>
      <Screen isFullWidth hasBottomInset={false}>
        <ScreenHeader label={t('songs.title')} onBack={onBack}>
          <NotesButton song={song} options={options} />
          <DownloadButton song={song} />
          <SongMenu song={song} options={options} onEdit={onEdit} />
        </ScreenHeader>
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
