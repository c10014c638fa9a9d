import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Song } from '../../../api';
import { formatKey } from '../../../chart';
import { AppText } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { useUser } from '../../auth';
import { getBandKey, type PagerState } from '../../playlists';

/** Stays above the chart, whose own top is scrolled out of view for most of a song. */
export function SongHeading({
  song,
  pager: { entries, index },
}: {
  song: Song;
  pager: PagerState;
}): ReactElement {
  const { t } = useTranslation();
  const notation = useUser(user => user.notation);

  function describeNextSong(): string {
    const next = entries[index + 1];
    if (!next) return t('playlists.pager.last');
    if (!next.song) return t('playlists.pager.next', { song: t('playlists.deletedSong.title') });
    const key = formatKey(getBandKey(next.item, next.song), notation);
    return t('playlists.pager.next', { song: `${next.song.title}, ${key}` });
  }

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {song.title}
      </AppText>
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
});
