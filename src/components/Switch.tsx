import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, layoutStyles, opacities, sizes, spacing, timings } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

interface SwitchProps {
  label: string;
  icon?: IconSource;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 18;

/** A label and its switch, as one touch target that takes the width of its parent. */
export function Switch({ label, icon, isOn, onChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  const timing = timings.short;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timing) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {icon && <Icon source={icon} />}
      <AppText style={layoutStyles.fill}>{label}</AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pressed: { opacity: opacities.pressed },
  track: {
    width: 44,
    padding: 3,
    borderRadius: sizes.radius,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderStrong,
  },
  activeTrack: { borderColor: colors.text, backgroundColor: colors.text },
  thumb: { width: 18, height: 18, backgroundColor: colors.borderStrong },
  activeThumb: { backgroundColor: colors.background },
}));
