import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { ChartStyles } from './chartStyles';

interface SyllableConnectorProps extends PropsWithChildren {
  styles: ChartStyles;
}

/**
 * Draws a hairline from the syllable in `children` to the end of a wider chord. The hairline spans
 * the column and is masked behind the syllable, because in React Native's Yoga a `flexGrow` child
 * can widen a content-sized parent to the whole row.
 */
export function SyllableConnector({ styles, children }: SyllableConnectorProps): ReactElement {
  return (
    <View>
      <View testID="syllableConnector" style={styles.hairline} />
      <View style={styles.syllable}>
        <View style={styles.hairlineMask} />
        {children}
      </View>
    </View>
  );
}
