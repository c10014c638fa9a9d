import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '../../api';
import { Button, showToast, useErrorToast } from '../../components';
import { useActiveBand } from '../bands';
import { SongPickerSheet, useBandSongs } from '../songs';
import { useFoldersService } from './contexts';

export function AddSongsButton({ folder }: { folder: Folder }): ReactElement {
  const { t } = useTranslation();
  const folders = useFoldersService();
  const showError = useErrorToast();
  const bandSongs = useBandSongs(useActiveBand().id);
  const [isOpen, setIsOpen] = useState(false);
  const availableSongs = useMemo(() => {
    const folderSongIds = new Set(folder.songIds);
    return bandSongs.filter(song => !folderSongIds.has(song.id));
  }, [bandSongs, folder.songIds]);

  function openPicker(): void {
    const hasEverySong = bandSongs.length > 0 && availableSongs.length === 0;
    if (hasEverySong) showToast(t('library.hasEverySong'));
    else setIsOpen(true);
  }

  return (
    <>
      <Button variant="outlined" icon={Plus} label={t('playlists.addSongs')} onPress={openPicker} />
      <SongPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        songs={availableSongs}
        onSubmit={songIds => folders.addSongs(folder, songIds).catch(showError)}
      />
    </>
  );
}
