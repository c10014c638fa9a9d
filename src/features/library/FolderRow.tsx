import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Folder } from '../../api';
import { Icon, ListRow } from '../../components';
import { useSongsByIds } from '../songs';
import { useChildFolders } from './contexts';

export function FolderRow({
  folder,
  onPress,
}: {
  folder: Folder;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const folderCount = useChildFolders(folder.id).length;
  const counts = [t('songs.songCount', { count: useSongsByIds(folder.songIds).length })];
  if (folderCount > 0) {
    counts.unshift(t('library.folderCount', { count: folderCount }));
  }

  return (
    <ListRow
      leading={
        <View style={styles.icon}>
          <Icon source={FolderIcon} />
        </View>
      }
      title={folder.name}
      subtitle={counts.join(' · ')}
      hasChevron
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  // The width of a SongIcon, so that folder names line up with song titles.
  icon: { width: 40, alignItems: 'center' },
});
