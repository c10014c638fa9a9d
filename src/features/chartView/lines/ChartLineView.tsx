import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { type DisplayLine, isChordOnlyLine, type Notation } from '../../../chart';
import type { ChartStyles } from './chartStyles';
import { ChordOnlyLine } from './ChordOnlyLine';
import { KeyChangeMarker } from './KeyChangeMarker';
import { LyricWord } from './LyricWord';
import { createWrapUnits } from './wrapUnits';

interface ChartLineViewProps {
  line: DisplayLine;
  notation: Notation;
  styles: ChartStyles;
}

export function ChartLineView({ line, notation, styles }: ChartLineViewProps): ReactElement {
  switch (line.type) {
    case 'blank':
      return <View style={styles.blankLine} />;
    case 'comment':
      return <Text style={styles.comment}>{line.text}</Text>;
    case 'keyChange':
      return <KeyChangeMarker newKey={line.key} notation={notation} keyStyle={styles.chord} />;
    case 'lyrics':
      if (isChordOnlyLine(line.segments)) {
        return <ChordOnlyLine segments={line.segments} styles={styles} />;
      }
      return (
        <View testID="chartLine" style={styles.line}>
          {createWrapUnits(line.segments).map((unit, index) => (
            <LyricWord key={index} unit={unit} isFirst={index === 0} styles={styles} />
          ))}
        </View>
      );
  }
}
