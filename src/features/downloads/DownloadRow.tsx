import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, ListRow, useErrorToast } from '../../components';
import { formatCalendarDate, getCalendarDate, useLanguage } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { useDownloadsService } from './contexts';
import { getSizeInKilobytes, type OfflineEntry } from './offlineEntry';

export function DownloadRow({ entry }: { entry: OfflineEntry }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const downloads = useDownloadsService();
  const showError = useErrorToast();
  const size = t('downloads.kilobytes', { size: getSizeInKilobytes(entry) });
  const date = formatCalendarDate(
    getCalendarDate(new Date(entry.downloadedAt)),
    language,
    'shortWithYear',
  );

  return (
    <ListRow
      leading={<Icon source={entry.entityType === 'song' ? Music : ListMusic} />}
      title={entry.name}
      subtitle={`${size} · ${date}`}
      trailing={
        <IconButton
          icon={X}
          iconSize={sizes.smallIcon}
          color="textSecondary"
          label={t('downloads.removeNamed', { name: entry.name })}
          onPress={() => downloads.removeDownload(entry.entityId).catch(showError)}
          style={styles.removeButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.lg },
});
