import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { ChartStyles } from './chartStyles';
import { ChordLabel } from './ChordLabel';
import { SyllableConnector } from './SyllableConnector';
import type { Fragment } from './wrapUnits';

interface LyricFragmentProps {
  fragment: Fragment;
  isOutdented?: boolean;
  styles: ChartStyles;
}

/** A label and its syllable share one column, which aligns their left edges without measuring. */
export function LyricFragment({
  fragment,
  isOutdented = false,
  styles,
}: LyricFragmentProps): ReactElement {
  const hasLabel = fragment.label.length > 0;
  const rootStyle = [styles.fragment, isOutdented && styles.firstUnit];
  const lyric = (
    <Text testID="lyric" style={[styles.lyric, !hasLabel && rootStyle]}>
      {fragment.text}
    </Text>
  );
  if (!hasLabel) return lyric;

  return (
    <View style={rootStyle}>
      <ChordLabel parts={fragment.label} styles={styles} style={styles.label} />
      {fragment.endsMidWord ? (
        <SyllableConnector styles={styles}>{lyric}</SyllableConnector>
      ) : (
        lyric
      )}
    </View>
  );
}
