import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { limits, type Playlist, type PlaylistItem } from '../../../api';
import { Button, useErrorToast } from '../../../components';
import { insertSongsAfter } from '../../playlistEditor';
import { countPlaylistItems, usePlaylistsService } from '../../playlists';
import { SongPickerSheet, useBandSongs } from '../../songs';

interface AddSongsButtonProps {
  playlist: Playlist;
  currentItem: PlaylistItem;
}

export function AddSongsButton({ playlist, currentItem }: AddSongsButtonProps): ReactElement {
  const { t } = useTranslation();
  const { updatePlaylist } = usePlaylistsService();
  const songs = useBandSongs(playlist.bandId);
  const showError = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const limit = {
    count: limits.playlistItemCount - countPlaylistItems(playlist.sections),
    message: t('playlists.editor.tooManySongs', { limit: limits.playlistItemCount }),
  };

  function addSongs(songIds: string[]): void {
    const sections = insertSongsAfter(playlist.sections, currentItem.id, songIds);
    updatePlaylist(playlist, { sections }).catch(showError);
  }

  return (
    <>
      <Button
        variant="outlined"
        icon={ListPlus}
        label={t('live.addSong')}
        onPress={() => setIsSheetOpen(true)}
      />
      <SongPickerSheet
        songs={songs}
        limit={limit}
        onSubmit={addSongs}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
