import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { type ColorName, createThemedStyles, opacities, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Spinner } from './Spinner';

const CONTENT_COLORS = {
  filled: 'background',
  outlined: 'text',
  destructive: 'background',
  destructivePlain: 'accent',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one filled button. */
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconSource;
  /** For a button in a header. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon source={icon} color={color} size={sizes.smallIcon} />}
      <AppText variant="button" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.radius,
  },
  filled: { backgroundColor: colors.text },
  outlined: { borderWidth: sizes.borderWidth, borderColor: colors.text },
  destructive: { backgroundColor: colors.accent },
  destructivePlain: {},
  compact: { minHeight: sizes.compactTouchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
