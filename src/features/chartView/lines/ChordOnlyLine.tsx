import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DisplaySegment, LabelPart } from '../../../chart';
import type { ChartStyles } from './chartStyles';
import { ChordLabel } from './ChordLabel';

interface ChordOnlyLineProps {
  segments: DisplaySegment[];
  styles: ChartStyles;
}

/** The segment's chord, then any bar line or repeat mark after it. */
function listLabels({ label, text }: DisplaySegment): LabelPart[][] {
  const marks: LabelPart[] = /^[\s,]*$/.test(text) ? [] : [{ type: 'word', text: text.trim() }];
  return [label, marks].filter(parts => parts.length > 0);
}

/** A line such as an intro, which has no lyric row. */
export function ChordOnlyLine({ segments, styles }: ChordOnlyLineProps): ReactElement {
  return (
    <View testID="chartLine" style={[styles.line, styles.chordOnlyLine]}>
      {segments.flatMap(listLabels).map((label, index) => (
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
