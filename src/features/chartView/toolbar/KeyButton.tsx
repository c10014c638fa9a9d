import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components';
import { createThemedStyles, opacities, sizes } from '../../../theme';

interface KeyButtonProps {
  /** The key's English name. */
  value: string;
  label: string;
  isBlackKey: boolean;
  isSelected: boolean;
  isWrittenKey: boolean;
  onSelect: (key: string) => void;
}

const DOT_SIZE_PT = 5;

export const KeyButton = memo(function KeyButton({
  value,
  label,
  isBlackKey,
  isSelected,
  isWrittenKey,
  onSelect,
}: KeyButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={isWrittenKey ? t('chartView.writtenKey') : undefined}
      onPress={() => onSelect(value)}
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
});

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
    bottom: DOT_SIZE_PT,
    width: DOT_SIZE_PT,
    height: DOT_SIZE_PT,
    borderRadius: DOT_SIZE_PT / 2,
    backgroundColor: colors.accent,
  },
  selectedDot: { backgroundColor: colors.background },
}));
