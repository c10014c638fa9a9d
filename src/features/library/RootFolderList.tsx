import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '../../components';
import { SyncPlaceholder, useSyncRefreshControl } from '../syncStatus';
import { useChildFolders, useFoldersService } from './contexts';
import { FolderRow } from './FolderRow';
import { NewFolderButton } from './NewFolderButton';

export function RootFolderList({
  onOpenFolder,
}: {
  onOpenFolder: (folderId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const folders = useChildFolders(null);
  const isLoaded = useStore(useFoldersService().replicaStore, state => state.isLoaded);
  const refreshControl = useSyncRefreshControl();

  if (folders.length === 0 && !isLoaded) {
    return <SyncPlaceholder failureTitle={t('library.loadFailed')} />;
  }
  if (folders.length === 0) {
    return (
      <EmptyState
        icon={FolderIcon}
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
        refreshControl={refreshControl}
      >
        <NewFolderButton variant="labelled" />
      </EmptyState>
    );
  }
  return (
    <ScrollView refreshControl={refreshControl}>
      {folders.map(folder => (
        <FolderRow key={folder.id} folder={folder} onPress={() => onOpenFolder(folder.id)} />
      ))}
    </ScrollView>
  );
}
