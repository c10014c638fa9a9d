import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, opacities, sizes } from '../theme';
import { Icon, type IconSource } from './Icon';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'filled';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  iconSize,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon source={icon} color={variant === 'filled' ? 'background' : color} size={iconSize} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    minWidth: sizes.compactTouchTarget,
    height: sizes.touchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  plain: {},
  outlined: { borderWidth: sizes.borderWidth, borderColor: colors.borderStrong },
  filled: { backgroundColor: colors.text },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
