import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../theme';
import { CIRCLE_INDEXES, getLinesPath } from '../utils/chromaticCircle';

const RADIUS = 76;
const FIFTH_SEMITONES = 7;
const STAR_PATH = getLinesPath(
  CIRCLE_INDEXES.map(index => [index, index + FIFTH_SEMITONES]),
  RADIUS,
);

/** The star that the circle of fifths draws on the chromatic circle. */
export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-80 -80 160 160">
        <Path
          d={STAR_PATH}
          stroke={colors.text}
          strokeWidth={Math.max(1, 100 / size)}
          strokeLinecap="round"
        />
        <Circle cy={-RADIUS} r={3.2} fill={colors.accent} />
      </Svg>
    </View>
  );
}
