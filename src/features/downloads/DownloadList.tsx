import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState, ScreenTitle } from '../../components';
import { useDownloadsService } from './contexts';
import { DownloadRow } from './DownloadRow';
import { getSizeInKilobytes } from './offlineEntry';

export function DownloadList(): ReactElement {
  const { t } = useTranslation();
  const entries = useStore(useDownloadsService().store, state => state.entries);

  if (entries.length === 0) {
    return (
      <>
        <ScreenTitle title={t('downloads.title')} />
        <EmptyState
          icon={CircleArrowDown}
          title={t('downloads.emptyTitle')}
          message={t('downloads.emptyMessage')}
        />
      </>
    );
  }

  const totalKilobytes = entries.reduce((sum, entry) => sum + getSizeInKilobytes(entry), 0);
  const size = t('downloads.kilobytes', { size: totalKilobytes });
  return (
    <>
      <ScreenTitle title={t('downloads.title')} subtitle={t('downloads.subtitle', { size })} />
      <FlatList
        data={entries}
        keyExtractor={entry => entry.entityId}
        renderItem={({ item }) => <DownloadRow entry={item} />}
      />
    </>
  );
}
