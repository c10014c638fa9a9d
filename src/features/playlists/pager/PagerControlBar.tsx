import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatKey } from '../../../chart';
import { AppText } from '../../../components';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { useUser } from '../../auth';
import { getBandKey } from '../playlistEntries';
import { PagerButtons } from './PagerButtons';
import type { PagerState } from './usePagerState';

/** The position in the playlist and the next song, between the previous and next buttons. */
export function PagerControlBar(state: PagerState): ReactElement {
  const { entries, index } = state;
  const { t } = useTranslation();
  const styles = useStyles();
  const notation = useUser(user => user.notation);
  const nextEntry = entries[index + 1];
  const nextTitle = nextEntry?.song?.title ?? t('playlists.deletedSong.title');
  const position = t('playlists.pager.position', { position: index + 1, total: entries.length });

  return (
    <View style={styles.bar}>
      <PagerButtons {...state}>
        <View accessible aria-live="polite" style={styles.status}>
          <AppText
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            align="center"
          >
            {position} · {entries[index]?.section.name}
          </AppText>
          <View style={styles.nextSong}>
            <AppText variant="caption" numberOfLines={1} style={styles.nextTitle}>
              {nextEntry
                ? t('playlists.pager.next', { song: nextTitle })
                : t('playlists.pager.last')}
            </AppText>
            {nextEntry?.song && (
              <AppText variant="chord" color="accent" style={styles.nextKey}>
                {formatKey(getBandKey(nextEntry.item, nextEntry.song), notation)}
              </AppText>
            )}
          </View>
        </View>
      </PagerButtons>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
  },
  status: { flex: 1 },
  nextSong: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  nextTitle: { flexShrink: 1 },
  nextKey: { fontSize: 14, lineHeight: 19 },
}));
