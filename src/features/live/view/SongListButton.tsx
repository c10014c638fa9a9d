import ListMusic from 'lucide-react-native/icons/list-music';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist } from '../../../api';
import { BottomSheet, IconButton } from '../../../components';
import type { ColorName } from '../../../theme';
import { type PagerState, PlaylistEntryList } from '../../playlists';

interface SongListButtonProps {
  playlist: Playlist;
  pager: PagerState;
  color: ColorName;
  footer: ReactNode;
}

/** Opens the session's songs, from which the user jumps to any of them. */
export function SongListButton({
  playlist,
  pager: { entries, index, selectIndex },
  color,
  footer,
}: SongListButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openItem(itemId: string): void {
    setIsOpen(false);
    selectIndex(entries.findIndex(entry => entry.item.id === itemId));
  }

  return (
    <>
      <IconButton
        icon={ListMusic}
        color={color}
        label={t('live.songList')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        layout="fill"
        title={playlist.name}
        footer={footer}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <PlaylistEntryList
          playlist={playlist}
          entries={entries}
          currentIndex={index}
          onOpenItem={openItem}
        />
      </BottomSheet>
    </>
  );
}
