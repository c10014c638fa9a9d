import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Song } from '../../api';
import type { DisplayOptions } from '../../chart';
import { AppText } from '../../components';
import { layoutStyles, spacing } from '../../theme';
import { AnimatedSongIcon } from '../songs';
import { ChartSummary } from './ChartSummary';
import { KeyNotices } from './KeyNotices';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface ChartHeaderProps {
  song: Song;
  options: DisplayOptions;
  bandKey?: string;
}

const ICON_SIZES_PT = { regular: 64, narrow: 52 };
// A longer title in the large style would push the chart out of view.
const MAX_LARGE_TITLE_CHARACTERS = 36;

export function ChartHeader({ song, options, bandKey }: ChartHeaderProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const iconSize = ICON_SIZES_PT[isNarrow ? 'narrow' : 'regular'];
  const hasLargeTitle = !isNarrow && song.title.length <= MAX_LARGE_TITLE_CHARACTERS;
  return (
    <View style={styles.header}>
      <AnimatedSongIcon song={song} size={iconSize} displayKey={options.displayKey} />
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant={hasLargeTitle ? 'title' : 'heading'}>
          {song.title}
        </AppText>
        {song.author !== '' && (
          <AppText variant="caption" color="textSecondary">
            {song.author}
          </AppText>
        )}
        <ChartSummary song={song} options={options} />
        <KeyNotices options={options} bandKey={bandKey} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
