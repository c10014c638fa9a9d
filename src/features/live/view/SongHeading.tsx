import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatKey } from '../../../chart';
import { AppText } from '../../../components';
import { layoutStyles, sizes, spacing } from '../../../theme';
import { KeyNotices } from '../../chartView';
import { getBandKey, type ItemSongProps, type PagerState, useItemDisplay } from '../../playlists';

// Two lines of KeyNotices fit, so that a change of key or capo does not move the chart.
const TITLE_ROW_HEIGHT = 36;

/** Stays above the chart, whose own top is scrolled out of view for most of a song. */
export function SongHeading({
  item,
  song,
  pager: { entries, index },
}: ItemSongProps & { pager: PagerState }): ReactElement {
  const { t } = useTranslation();
  const { options, bandKey } = useItemDisplay({ item, song });

  function describeNextSong(): string {
    const next = entries[index + 1];
    if (!next) return t('playlists.pager.last');
    if (!next.song) return t('playlists.pager.next', { song: t('playlists.deletedSong.title') });
    const key = formatKey(getBandKey(next.item, next.song), options.notation);
    return t('playlists.pager.next', { song: `${next.song.title}, ${key}` });
  }

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={layoutStyles.fill}
        >
          {song.title}
        </AppText>
        <View style={styles.notices}>
          <KeyNotices options={options} bandKey={bandKey} />
        </View>
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {t('playlists.pager.position', { position: index + 1, total: entries.length })} ·{' '}
        {describeNextSong()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titleRow: {
    minHeight: TITLE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  notices: { alignItems: 'flex-end' },
});
