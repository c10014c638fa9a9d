import { memo, type ReactElement } from 'react';

import type { Song } from '../../api';
import type { DisplayOptions } from '../../chart';
import { ScreenHeader } from '../../components';
import { DownloadButton } from '../downloads';
import { NotesButton } from '../notes';
import { SongMenu } from './SongMenu';
import { useBackLabel } from './useBackLabel';

interface SongViewHeaderProps {
  song: Song;
  options: DisplayOptions;
  onBack: () => void;
  onEdit: () => void;
}

export const SongViewHeader = memo(function SongViewHeader({
  song,
  options,
  onBack,
  onEdit,
}: SongViewHeaderProps): ReactElement {
  const backLabel = useBackLabel();
  return (
    <ScreenHeader label={backLabel} onBack={onBack}>
      <NotesButton song={song} options={options} />
      <DownloadButton song={song} />
      <SongMenu song={song} options={options} onEdit={onEdit} />
    </ScreenHeader>
  );
});
