import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components';
import { createThemedStyles, opacities, sizes } from '../../../theme';

interface KeyButtonProps {
  label: string;
  isBlackKey: boolean;
  isSelected: boolean;
  isWrittenKey: boolean;
  onPress: () => void;
}

const DOT_SIZE = 5;

export function KeyButton({
  label,
  isBlackKey,
  isSelected,
  isWrittenKey,
  onPress,
}: KeyButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={isWrittenKey ? t('chartView.writtenKey') : undefined}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.key, isBlackKey && styles.blackKey, isSelected && styles.selectedKey]}>
        <AppText
          variant="chord"
          color={isSelected ? 'background' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={label.length > 2 && styles.longLabel}
        >
          {label}
        </AppText>
        {isWrittenKey && (
          <View testID="writtenKeyDot" style={[styles.dot, isSelected && styles.selectedDot]} />
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The gap between keys is a margin inside the target, so that no tap falls between two keys.
  target: { flex: 1 },
  pressed: { opacity: opacities.pressed },
  key: {
    height: sizes.touchTarget,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderStrong,
  },
  blackKey: { borderWidth: 0, backgroundColor: colors.surface },
  selectedKey: { borderColor: colors.text, backgroundColor: colors.text },
  longLabel: { fontSize: 14 },
  dot: {
    position: 'absolute',
    bottom: DOT_SIZE,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.accent,
  },
  selectedDot: { backgroundColor: colors.background },
}));
