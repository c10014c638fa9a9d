import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Playlist } from '../../api';
import { ActionMenu, IconButton, type MenuAction } from '../../components';
import { DeletePlaylistDialog } from './DeletePlaylistDialog';

interface PlaylistMenuProps {
  playlist: Playlist;
  onCopy: () => void;
  onDeleted: () => void;
}

export function PlaylistMenu({ playlist, onCopy, onDeleted }: PlaylistMenuProps): ReactElement {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { isTemplate } = playlist;
  const actions: MenuAction[] = [
    {
      label: t(isTemplate ? 'playlists.useTemplate' : 'playlists.duplicate'),
      icon: Copy,
      onPress: onCopy,
    },
    {
      label: t(isTemplate ? 'playlists.delete.template' : 'playlists.delete.playlist'),
      icon: Trash,
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOverlay('menu')} />
      <ActionMenu
        title={playlist.name}
        actions={actions}
        isOpen={overlay === 'menu'}
        onClose={closeOverlay}
      />
      <DeletePlaylistDialog
        playlist={playlist}
        onDeleted={onDeleted}
        isOpen={overlay === 'delete'}
        onClose={closeOverlay}
      />
    </>
  );
}
