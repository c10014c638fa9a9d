import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, opacities, sizes } from '../theme';
import { AppText } from './AppText';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** `label` is the upper-case action of a row or banner; `link` is underlined text. */
  variant?: 'label' | 'link';
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  variant = 'label',
  color,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
    >
      {variant === 'link' ? (
        <AppText variant="caption" color={color ?? 'textSecondary'} style={styles.link}>
          {label}
        </AppText>
      ) : (
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.compactTouchTarget,
    minHeight: sizes.compactTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
  link: { textDecorationLine: 'underline' },
});
