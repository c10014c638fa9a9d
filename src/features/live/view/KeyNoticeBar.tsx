import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../../theme';
import { KeyNotices } from '../../chartView';
import { type ItemSongProps, useItemDisplay } from '../../playlists';
import { useIsLeading } from '../contexts';

/** Sits below the chart, where it neither scrolls away nor moves the line being read. */
export function KeyNoticeBar(props: ItemSongProps): ReactElement | null {
  const styles = useStyles();
  const { options, bandKey } = useItemDisplay(props);
  // SaveKeyBanner already names a leader's personal key.
  const hasKeyNotice = !useIsLeading() && options.displayKey !== bandKey;
  const hasCapoNotice = options.capo > 0 && options.mode === 'chords';
  if (!hasKeyNotice && !hasCapoNotice) return null;

  return (
    <View style={styles.bar}>
      <KeyNotices options={options} bandKey={hasKeyNotice ? bandKey : undefined} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    paddingTop: 2,
    paddingBottom: spacing.xs,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
