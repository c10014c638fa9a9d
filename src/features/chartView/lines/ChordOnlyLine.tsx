import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DisplaySegment } from '../../../chart';
import type { ChartStyles } from './chartStyles';
import { ChordLabel } from './ChordLabel';

interface ChordOnlyLineProps {
  segments: DisplaySegment[];
  styles: ChartStyles;
}

/** A line such as an intro, which has no lyric row. */
export function ChordOnlyLine({ segments, styles }: ChordOnlyLineProps): ReactElement {
  return (
    <View testID="chartLine" style={[styles.line, styles.chordOnlyLine]}>
      {segments.map(({ label }, index) => (
        <ChordLabel
          key={index}
          parts={label}
          styles={styles}
          style={[styles.chordOnlyLabel, index === 0 && styles.firstUnit]}
        />
      ))}
    </View>
  );
}
