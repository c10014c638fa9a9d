import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import type { ColorName } from '../../theme';
import { useNoteSheets } from './contexts';
import type { DisplayedSong } from './noteTargets';

interface NotesButtonProps extends DisplayedSong {
  color?: ColorName;
}

/** The header button that opens the song note and lists all notes. */
export function NotesButton({ song, options, color }: NotesButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openSongNotes } = useNoteSheets();
  return (
    <IconButton
      icon={NotebookPen}
      color={color}
      label={t('notes.title')}
      onPress={() => openSongNotes({ song, options })}
    />
  );
}
