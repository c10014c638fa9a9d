import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist } from '../../api';
import { IconButton } from '../../components';
import { DeletePlaylistDialog } from '../playlists';

interface DeletePlaylistButtonProps {
  playlist: Playlist;
  onDeleted: () => void;
}

export function DeletePlaylistButton(props: DeletePlaylistButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(
    props.playlist.isTemplate ? 'playlists.delete.template' : 'playlists.delete.playlist',
  );
  return (
    <>
      <IconButton icon={Trash} label={label} onPress={() => setIsOpen(true)} />
      <DeletePlaylistDialog {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
