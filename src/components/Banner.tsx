import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { TextButton } from './TextButton';

const TONE_COLORS = {
  neutral: { fill: 'surface', content: 'text' },
  error: { fill: 'accentSurface', content: 'accent' },
  accent: { fill: 'accent', content: 'background' },
  inverse: { fill: 'text', content: 'background' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface BannerProps {
  message: string;
  icon?: IconSource;
  tone?: keyof typeof TONE_COLORS;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
  /** Truncates the message, which keeps the height constant. */
  isSingleLine?: boolean;
}

export function Banner({
  message,
  icon,
  tone = 'neutral',
  action,
  trailing,
  isSingleLine = false,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      {icon && <Icon source={icon} color={content} size={sizes.smallIcon} />}
      <AppText
        aria-live="polite"
        color={content}
        numberOfLines={isSingleLine ? 1 : undefined}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <TextButton label={action.label} color={content} onPress={action.onPress} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.compactTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
  },
  message: { flex: 1, paddingVertical: spacing.sm, fontSize: 15, lineHeight: 20 },
});
