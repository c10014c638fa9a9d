import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createNameSchema } from '../../api';
import { Button, IconButton, showToast, TextPromptSheet } from '../../components';
import { useFoldersService } from './contexts';

interface NewFolderButtonProps {
  variant: 'plain' | 'filled' | 'labelled';
  parentId?: string | null;
  /** The songs that the new folder starts with. */
  songIds?: string[];
}

export function NewFolderButton({
  variant,
  parentId = null,
  songIds = [],
}: NewFolderButtonProps): ReactElement {
  const { t } = useTranslation();
  const folders = useFoldersService();
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = {
    icon: FolderPlus,
    label: t('library.newFolder'),
    onPress: () =>
      folders.canCreateFolder(parentId) ? setIsOpen(true) : showToast(t('errors.folder_too_deep')),
  };

  return (
    <>
      {variant === 'labelled' ? (
        <Button variant="outlined" {...buttonProps} />
      ) : (
        <IconButton variant={variant} {...buttonProps} />
      )}
      <TextPromptSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('library.newFolder')}
        field={{ label: t('library.folderName') }}
        schema={createNameSchema(t)}
        submitLabel={t('common.create')}
        onSubmit={name => folders.createFolder({ name, parentId, songIds })}
      />
    </>
  );
}
