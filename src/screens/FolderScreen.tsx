import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { Screen } from '../components';
import { FolderView, getFolderPath, useFolders } from '../features/library';
import type { LibraryScreenProps } from './routes';

export function FolderScreen({ navigation, route }: LibraryScreenProps<'Folder'>): ReactElement {
  const rootNavigation = useNavigation();
  const isFocused = useIsFocused();
  const folder = getFolderPath(useFolders(), route.params.folderId).at(-1);
  const isDeleted = folder === undefined;

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return (
    <Screen hasBottomInset={false}>
      {folder && (
        <FolderView
          folder={folder}
          onBack={navigation.goBack}
          onOpenFolder={folderId => navigation.push('Folder', { folderId })}
          onOpenSong={songId => rootNavigation.navigate('Song', { songId })}
        />
      )}
    </Screen>
  );
}
