import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getSemitoneShift } from '../../chart';
import { timings } from '../../theme';
import { DEGREES_PER_SEMITONE, SongIcon, type SongIconProps } from './SongIcon';

/** A SongIcon that rotates by the shorter direction when `displayKey` changes. */
export function AnimatedSongIcon({
  song,
  size,
  displayKey,
}: Required<SongIconProps>): ReactElement {
  const targetDegrees = getSemitoneShift(song.key, displayKey) * DEGREES_PER_SEMITONE;
  const degrees = useSharedValue(targetDegrees);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => {
    const fullTurnCount = Math.round((degrees.get() - targetDegrees) / 360);
    degrees.set(withTiming(targetDegrees + fullTurnCount * 360, timings.long));
  }, [degrees, targetDegrees]);

  return (
    <Animated.View style={[{ width: size, height: size }, rotationStyle]}>
      <SongIcon song={song} size={size} />
    </Animated.View>
  );
}
