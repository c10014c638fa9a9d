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
  const [firstFragment] = unit;
  // Most words are one fragment, and a wrapper for each would nearly double the node count.
  if (firstFragment && unit.length === 1) {
    return <LyricFragment fragment={firstFragment} isOutdented={isFirst} styles={styles} />;
  }
  return (
    <View style={[styles.word, isFirst && styles.firstUnit]}>
      {unit.map((fragment, index) => (
        <LyricFragment key={index} fragment={fragment} styles={styles} />
      ))}
    </View>
  );
}, arePropsEqual);
