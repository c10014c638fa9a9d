import type { ReactElement } from 'react';
import { type StyleProp, Text, View, type ViewStyle } from 'react-native';

import type { LabelPart } from '../../../chart';
import type { ChartStyles } from './chartStyles';
import { preserveTrailingSpace } from './wrapUnits';

interface ChordLabelProps {
  parts: LabelPart[];
  styles: ChartStyles;
  style: StyleProp<ViewStyle>;
}

const PART_STYLE_NAMES = { chord: 'chord', superscript: 'superscript', word: 'labelWord' } as const;

export function ChordLabel({ parts, styles, style }: ChordLabelProps): ReactElement {
  const [firstPart] = parts;
  // Most labels have one part, and layout time grows with the node count.
  if (firstPart && parts.length === 1) {
    return (
      <Text testID="chord" style={[styles[PART_STYLE_NAMES[firstPart.type]], style]}>
        {firstPart.text}
      </Text>
    );
  }
  // Native text cannot raise a nested run, so the parts are siblings aligned at the top.
  return (
    <View testID="chord" style={[styles.labelParts, style]}>
      {parts.map((part, index) => (
        <Text key={index} style={styles[PART_STYLE_NAMES[part.type]]}>
          {preserveTrailingSpace(part.text)}
        </Text>
      ))}
    </View>
  );
}
