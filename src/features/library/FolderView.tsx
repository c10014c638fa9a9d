import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Folder } from '../../api';
import { Button, ScreenHeader, useErrorToast } from '../../components';
import { sizes, spacing } from '../../theme';
import { AddSongsButton } from './AddSongsButton';
import { useFolders, useFoldersService } from './contexts';
import { FolderContents } from './FolderContents';
import { FolderMenu } from './FolderMenu';
import { getFolderPath } from './folderTree';
import { NewFolderButton } from './NewFolderButton';

interface FolderViewProps {
  folder: Folder;
  onBack: () => void;
  onOpenFolder: (folderId: string) => void;
  onOpenSong: (songId: string) => void;
}

export function FolderView({
  folder,
  onBack,
  onOpenFolder,
  onOpenSong,
}: FolderViewProps): ReactElement {
  const { t } = useTranslation();
  const folders = useFoldersService();
  const showError = useErrorToast();
  const ancestorNames = getFolderPath(useFolders(), folder.parentId).map(({ name }) => name);
  const [isRemovingSongs, setIsRemovingSongs] = useState(false);

  function removeSong(songId: string): void {
    folders.removeSong(folder, songId).catch(showError);
  }

  return (
    <>
      <ScreenHeader label={[t('library.title'), ...ancestorNames].join(' / ')} onBack={onBack}>
        <NewFolderButton variant="plain" parentId={folder.id} />
        <FolderMenu folder={folder} onRemoveSongs={() => setIsRemovingSongs(true)} />
      </ScreenHeader>
      <FolderContents
        folder={folder}
        isRemovingSongs={isRemovingSongs}
        onFolderPress={onOpenFolder}
        onSongPress={isRemovingSongs ? removeSong : onOpenSong}
      />
      <View style={styles.footer}>
        {isRemovingSongs ? (
          <Button label={t('common.done')} onPress={() => setIsRemovingSongs(false)} />
        ) : (
          <AddSongsButton folder={folder} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});
