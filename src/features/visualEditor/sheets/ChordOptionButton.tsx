import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components';
import { createThemedStyles, opacities, sizes } from '../../../theme';

interface ChordOptionButtonProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of six buttons in a row. */
export function ChordOptionButton({
  label,
  isSelected,
  onPress,
}: ChordOptionButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.outline, isSelected && styles.selected]}>
        <AppText
          variant="chord"
          color={isSelected ? 'background' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={label.length > 3 && styles.longLabel}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { flexBasis: '16%', flexGrow: 1, padding: 2 },
  pressed: { opacity: opacities.pressed },
  outline: {
    minHeight: sizes.compactTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
  longLabel: { fontSize: 13 },
}));
