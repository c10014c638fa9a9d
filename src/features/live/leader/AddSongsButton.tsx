import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist, PlaylistItem } from '../../../api';
import { Button, useErrorToast } from '../../../components';
import { getSongLimit, insertSongsAfter } from '../../playlistEditor';
import { usePlaylistsService } from '../../playlists';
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
        limit={getSongLimit(t, playlist.sections)}
        onSubmit={addSongs}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
