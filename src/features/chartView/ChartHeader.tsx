import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Song } from '../../api';
import { type DisplayOptions, formatKey } from '../../chart';
import { AppText } from '../../components';
import { layoutStyles, spacing } from '../../theme';
import { AnimatedSongIcon } from '../songs';
import { KeyNotices } from './KeyNotices';

interface ChartHeaderProps {
  song: Song;
  options: DisplayOptions;
  bandKey?: string;
}

const ICON_SIZE = 64;

function formatSummary(t: TFunction, { song, options }: ChartHeaderProps): string {
  const key = formatKey(options.displayKey, options.notation);
  const writtenKey = formatKey(options.writtenKey, options.notation);
  const items = [
    options.mode === 'numbers' ? `1 = ${key}` : key,
    key === writtenKey ? '' : t('chartView.writtenIn', { key: writtenKey }),
    song.bpm ? `${song.bpm} BPM` : '',
    song.timeSignature,
  ];
  // Non-breaking spaces make the line wrap between items only.
  return items
    .filter(Boolean)
    .map(item => item.replace(/ /g, '\u00a0'))
    .join('\u00a0· ');
}

export function ChartHeader({ song, options, bandKey }: ChartHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AnimatedSongIcon song={song} size={ICON_SIZE} displayKey={options.displayKey} />
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant="title">
          {song.title}
        </AppText>
        {song.author !== '' && (
          <AppText variant="caption" color="textSecondary">
            {song.author}
          </AppText>
        )}
        <AppText testID="chartSummary" variant="value" color="textSecondary" style={styles.summary}>
          {formatSummary(t, { song, options })}
        </AppText>
        <KeyNotices options={options} bandKey={bandKey} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summary: { marginTop: 2 },
});
