import LayoutList from 'lucide-react-native/icons/layout-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Playlist } from '../../api';
import { AppText, Icon, ListRow } from '../../components';
import {
  useLanguage,
  countDaysBetween,
  formatCalendarDate,
  getDayOfMonth,
  isSameYear,
} from '../../i18n';
import { DownloadIndicator } from '../downloads';
import { countPlaylistItems } from './playlistEntries';

interface PlaylistRowProps {
  playlist: Playlist;
  today: string;
  onPress: () => void;
}

export function PlaylistRow({ playlist, today, onPress }: PlaylistRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { date, sections, isTemplate } = playlist;

  function describeDay(): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('playlists.today');
    if (dayCount === 1) return t('playlists.tomorrow');
    if (dayCount === -1) return t('playlists.yesterday');
    return formatCalendarDate(
      date,
      language,
      isSameYear(date, today) ? 'weekday' : 'shortWithYear',
    );
  }

  const details = isTemplate
    ? sections.map(section => section.name)
    : [describeDay(), t('songs.songCount', { count: countPlaylistItems(sections) })];
  const badge = isTemplate ? (
    <Icon source={LayoutList} />
  ) : (
    <>
      <AppText variant="title" style={styles.day}>
        {getDayOfMonth(date)}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {formatCalendarDate(date, language, 'month')}
      </AppText>
    </>
  );

  return (
    <ListRow
      hasChevron
      leading={<View style={styles.badge}>{badge}</View>}
      title={playlist.name}
      subtitle={details.join(' · ')}
      trailing={<DownloadIndicator entityId={playlist.id} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 42, alignItems: 'center' },
  day: { lineHeight: 30 },
});
