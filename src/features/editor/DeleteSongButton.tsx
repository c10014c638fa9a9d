import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Song } from '../../api';
import { ConfirmDialog, IconButton, showToast } from '../../components';
import { useSongPlaylists } from '../playlists';
import { useSongsService } from '../songs';

interface DeleteSongButtonProps {
  song: Song;
  onDeleted: () => void;
}

export function DeleteSongButton({ song, onDeleted }: DeleteSongButtonProps): ReactElement {
  const { t } = useTranslation();
  const songs = useSongsService();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const playlistNames = useSongPlaylists(song.id).map(playlist => playlist.name);
  const sentences = [t('editor.delete.message', { title: song.title })];
  if (playlistNames.length > 0) {
    const names = [...new Set(playlistNames)].join(', ');
    sentences.push(t('editor.delete.usedIn', { count: playlistNames.length, names }));
  }

  async function deleteSong(): Promise<void> {
    await songs.deleteSong(song);
    showToast(t('editor.delete.done'));
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('editor.delete.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isDestructive
        title={t('editor.delete.title')}
        message={sentences.join(' ')}
        confirmLabel={t('common.delete')}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        onConfirm={deleteSong}
      />
    </>
  );
}
