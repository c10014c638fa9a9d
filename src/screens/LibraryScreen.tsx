import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewFolderButton, RootFolderList } from '../features/library';
import { SyncBanner } from '../features/pendingChanges';
import type { LibraryScreenProps } from './routes';
import { TabScreenLayout } from './TabScreenLayout';

export function LibraryScreen({ navigation }: LibraryScreenProps<'RootFolders'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreenLayout title={t('library.title')} action={<NewFolderButton variant="filled" />}>
      <SyncBanner />
      <RootFolderList onOpenFolder={folderId => navigation.navigate('Folder', { folderId })} />
    </TabScreenLayout>
  );
}
