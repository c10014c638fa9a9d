import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist } from '../../api';
import { ConfirmDialog, type SheetProps, showToast } from '../../components';
import { usePlaylistsService } from './contexts';

interface DeletePlaylistDialogProps extends SheetProps {
  playlist: Playlist;
  onDeleted: () => void;
}

export function DeletePlaylistDialog({
  playlist,
  onDeleted,
  ...sheetProps
}: DeletePlaylistDialogProps): ReactElement {
  const { t } = useTranslation();
  const playlists = usePlaylistsService();

  async function deletePlaylist(): Promise<void> {
    await playlists.deletePlaylist(playlist);
    showToast(t('playlists.delete.done', { name: playlist.name }));
    onDeleted();
  }

  return (
    <ConfirmDialog
      {...sheetProps}
      isDestructive
      title={t('playlists.delete.title', { name: playlist.name })}
      message={t('playlists.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={deletePlaylist}
    />
  );
}
