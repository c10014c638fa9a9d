import Loader from 'lucide-react-native/icons/loader';
import { type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { type ColorName, sizes } from '../theme';
import { Icon } from './Icon';

interface SpinnerProps {
  color?: ColorName;
  size?: number;
}

const ROTATION_DURATION_MS = 1600;

export function Spinner({ color = 'text', size = sizes.smallIcon }: SpinnerProps): ReactElement {
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => {
    const rotation = withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
    degrees.set(withRepeat(rotation, -1));
  }, [degrees]);

  return (
    <Animated.View style={rotationStyle}>
      <Icon source={Loader} color={color} size={size} />
    </Animated.View>
  );
}
