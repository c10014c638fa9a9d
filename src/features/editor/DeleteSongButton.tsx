import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Song } from '../../api';
import { ConfirmDialog, IconButton, showToast } from '../../components';
import { useSongsService } from '../songs';

interface DeleteSongButtonProps {
  song: Song;
  onDeleted: () => void;
}

export function DeleteSongButton({ song, onDeleted }: DeleteSongButtonProps): ReactElement {
  const { t } = useTranslation();
  const songs = useSongsService();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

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
        message={t('editor.delete.message', { title: song.title })}
        confirmLabel={t('common.delete')}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        onConfirm={deleteSong}
      />
    </>
  );
}
