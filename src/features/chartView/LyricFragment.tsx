import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { ChartStyles } from './chartStyles';
import { ChordLabel } from './ChordLabel';
import { SyllableConnector } from './SyllableConnector';
import type { Fragment } from './wrapUnits';

interface LyricFragmentProps {
  fragment: Fragment;
  styles: ChartStyles;
}

/** A label and its syllable share one column, which aligns their left edges without measuring. */
export function LyricFragment({ fragment, styles }: LyricFragmentProps): ReactElement {
  const lyric = (
    <Text testID="lyric" style={styles.lyric}>
      {fragment.text}
    </Text>
  );
  if (fragment.label.length === 0) return lyric;

  return (
    <View style={styles.fragment}>
      <ChordLabel parts={fragment.label} styles={styles} />
      {fragment.endsMidWord ? (
        <SyllableConnector styles={styles}>{lyric}</SyllableConnector>
      ) : (
        lyric
      )}
    </View>
  );
}
