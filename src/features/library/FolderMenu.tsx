import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createNameSchema, type Folder } from '../../api';
import { ActionMenu, ConfirmDialog, IconButton, TextPromptSheet } from '../../components';
import { useSongsByIds } from '../songs';
import { useFoldersService } from './contexts';

interface FolderMenuProps {
  folder: Folder;
  onRemoveSongs: () => void;
}

export function FolderMenu({ folder, onRemoveSongs }: FolderMenuProps): ReactElement {
  const { t } = useTranslation();
  const folders = useFoldersService();
  const hasSongs = useSongsByIds(folder.songIds).length > 0;
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  const removeAction = {
    label: t('library.removeSongs'),
    icon: CircleMinus,
    onPress: onRemoveSongs,
  };
  const actions = [
    { label: t('library.rename'), icon: Pencil, onPress: () => setOpenOverlay('rename') },
    ...(hasSongs ? [removeAction] : []),
    {
      label: t('library.delete'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => setOpenOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOpenOverlay('menu')} />
      <ActionMenu
        isOpen={openOverlay === 'menu'}
        onClose={closeOverlay}
        title={folder.name}
        actions={actions}
      />
      <TextPromptSheet
        isOpen={openOverlay === 'rename'}
        onClose={closeOverlay}
        title={t('library.rename')}
        field={{ label: t('library.folderName') }}
        schema={createNameSchema(t)}
        initialText={folder.name}
        submitLabel={t('common.save')}
        onSubmit={name => folders.renameFolder(folder, name)}
      />
      <ConfirmDialog
        isOpen={openOverlay === 'delete'}
        onClose={closeOverlay}
        title={t('library.deleteTitle')}
        message={t('library.deleteMessage', { name: folder.name })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => folders.deleteFolder(folder)}
      />
    </>
  );
}
