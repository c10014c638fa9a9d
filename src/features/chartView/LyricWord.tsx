import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChartStyles } from './chartStyles';
import { LyricFragment } from './LyricFragment';
import type { WrapUnit } from './wrapUnits';

interface LyricWordProps {
  unit: WrapUnit;
  isFirst: boolean;
  styles: ChartStyles;
}

/** Compares by value: a key change rebuilds every unit, but most of them carry no chord. */
function arePropsEqual(previous: LyricWordProps, next: LyricWordProps): boolean {
  return (
    previous.styles === next.styles &&
    previous.isFirst === next.isFirst &&
    JSON.stringify(previous.unit) === JSON.stringify(next.unit)
  );
}

export const LyricWord = memo(function LyricWord({
  unit,
  isFirst,
  styles,
}: LyricWordProps): ReactElement {
  return (
    <View style={[styles.word, isFirst && styles.firstUnit]}>
      {unit.map((fragment, index) => (
        <LyricFragment key={index} fragment={fragment} styles={styles} />
      ))}
    </View>
  );
}, arePropsEqual);
