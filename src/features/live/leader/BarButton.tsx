import type { ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet } from 'react-native';

import { AppText, Icon, type IconSource } from '../../../components';
import { type ColorName, opacities, sizes, spacing, useColors } from '../../../theme';

interface BarButtonProps extends Omit<PressableProps, 'style' | 'children'> {
  icon?: IconSource;
  text: string;
  color?: ColorName;
  isFilled?: boolean;
}

export function BarButton({
  icon,
  text,
  color = 'text',
  isFilled = false,
  ...pressableProps
}: BarButtonProps): ReactElement {
  const fillStyle = { backgroundColor: useColors()[color] };
  const contentColor = isFilled ? 'background' : color;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, isFilled && fillStyle, pressed && styles.pressed]}
      {...pressableProps}
    >
      {icon && <Icon source={icon} color={contentColor} size={sizes.smallIcon} />}
      <AppText
        variant="value"
        color={contentColor}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {text}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.compactTouchTarget,
    height: sizes.compactTouchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.radius,
  },
  pressed: { opacity: opacities.pressed },
  text: { flexShrink: 1 },
});
