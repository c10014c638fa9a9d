import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../../theme';
import { KeyNotices } from '../../chartView';
import { type ItemSongProps, useItemDisplay } from '../../playlists';
import { useIsLeading } from '../contexts';

/** Sits below the chart, where it neither scrolls away nor moves the line being read. */
export function KeyNoticeBar(props: ItemSongProps): ReactElement {
  const styles = useStyles();
  const { options, bandKey } = useItemDisplay(props);
  // SaveKeyBanner already names a leader's personal key.
  const isLeading = useIsLeading();
  return (
    <View style={styles.bar}>
      <KeyNotices options={options} bandKey={isLeading ? undefined : bandKey} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    backgroundColor: colors.surface,
  },
}));
