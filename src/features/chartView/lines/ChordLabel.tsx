import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { LabelPart } from '../../../chart';
import type { ChartStyles } from './chartStyles';
import { preserveTrailingSpace } from './wrapUnits';

interface ChordLabelProps {
  parts: LabelPart[];
  styles: ChartStyles;
}

const PART_STYLE_NAMES = { chord: 'chord', superscript: 'superscript', word: 'labelWord' } as const;

export function ChordLabel({ parts, styles }: ChordLabelProps): ReactElement {
  // Native text cannot raise a nested run, so the parts are siblings aligned at the top.
  return (
    <View testID="chord" style={styles.label}>
      {parts.map((part, index) => (
        <Text key={index} style={styles[PART_STYLE_NAMES[part.type]]}>
          {preserveTrailingSpace(part.text)}
        </Text>
      ))}
    </View>
  );
}
