import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Song } from '../../api';
import { type DisplayOptions, formatKey } from '../../chart';
import { AppText } from '../../components';

interface ChartSummaryProps {
  song: Song;
  options: DisplayOptions;
}

const TEXT_PROPS = { variant: 'value', color: 'textSecondary' } as const;
const SEPARATOR_WIDTH_PT = 22;

/** The key and the tempo. The tempo wraps to a second row as a whole. */
export function ChartSummary({ song, options }: ChartSummaryProps): ReactElement {
  const { t } = useTranslation();
  const key = formatKey(options.displayKey, options.notation);
  const writtenKey = formatKey(options.writtenKey, options.notation);

  function describeKey(): string {
    if (options.mode === 'numbers') return `1 = ${key}`;
    return key === writtenKey ? key : `${key} · ${t('chartView.writtenIn', { key: writtenKey })}`;
  }

  return (
    <View accessible style={styles.summary}>
      <AppText testID="chartKey" {...TEXT_PROPS}>
        {describeKey()}
      </AppText>
      <View>
        <AppText aria-hidden align="center" style={styles.separator} {...TEXT_PROPS}>
          ·
        </AppText>
        <AppText {...TEXT_PROPS}>
          {song.bpm ? `${song.bpm} BPM · ${song.timeSignature}` : song.timeSignature}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SEPARATOR_WIDTH_PT,
    marginTop: 2,
    overflow: 'hidden',
  },
  // Lies in the column gap, so it is clipped when the tempo starts a row.
  separator: { position: 'absolute', left: -SEPARATOR_WIDTH_PT, width: SEPARATOR_WIDTH_PT },
});
