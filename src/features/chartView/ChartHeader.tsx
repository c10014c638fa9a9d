import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Song } from '../../api';
import type { DisplayOptions } from '../../chart';
import { AppText } from '../../components';
import { layoutStyles, spacing } from '../../theme';
import { AnimatedSongIcon } from '../songs';
import { ChartSummary } from './ChartSummary';
import { KeyNotices } from './KeyNotices';

interface ChartHeaderProps {
  song: Song;
  options: DisplayOptions;
  bandKey?: string;
}

const ICON_SIZE_PT = 64;

export function ChartHeader({ song, options, bandKey }: ChartHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AnimatedSongIcon song={song} size={ICON_SIZE_PT} displayKey={options.displayKey} />
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant="title">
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
