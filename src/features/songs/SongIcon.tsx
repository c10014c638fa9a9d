import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Song } from '../../api';
import { getKeyPitch, getRootChanges, getSemitoneShift } from '../../chart';
import { useColors } from '../../theme';
import { getCirclePoint, getDotsPath, getLinesPath } from '../../utils/chromaticCircle';

export interface SongIconProps {
  song: Pick<Song, 'body' | 'key' | 'notation'>;
  size?: number;
  displayKey?: string;
}

export const DEGREES_PER_SEMITONE = 30;

const VIEW_BOX_SIZE = 40;
const RADIUS = 17.5;
const DOTS_PATH = getDotsPath(RADIUS);

/** The song's chord changes drawn on the chromatic circle, with the tonic as an accent dot. */
export const SongIcon = memo(function SongIcon({
  song: { body, key, notation },
  size = VIEW_BOX_SIZE,
  displayKey = key,
}: SongIconProps): ReactElement {
  const colors = useColors();
  const changesPath = useMemo(
    () => getLinesPath(getRootChanges(body, notation), RADIUS),
    [body, notation],
  );
  const tonicPoint = getCirclePoint(getKeyPitch(key), RADIUS);
  const degrees = getSemitoneShift(key, displayKey) * DEGREES_PER_SEMITONE;
  const unitsPerPoint = VIEW_BOX_SIZE / size;

  return (
    <View aria-hidden style={{ transform: [{ rotate: `${degrees}deg` }] }}>
      <Svg width={size} height={size} viewBox="-20 -20 40 40">
        <Path
          d={DOTS_PATH}
          stroke={colors.borderStrong}
          strokeWidth={1.6 * unitsPerPoint}
          strokeLinecap="round"
        />
        {changesPath !== '' && (
          <Path
            d={changesPath}
            stroke={colors.text}
            strokeWidth={0.9 * unitsPerPoint}
            strokeLinecap="round"
          />
        )}
        <Circle cx={tonicPoint.x} cy={tonicPoint.y} r={2.3} fill={colors.accent} />
      </Svg>
    </View>
  );
});
