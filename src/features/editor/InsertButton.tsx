import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, layoutStyles, opacities, sizes } from '../../theme';

interface InsertButtonProps extends PropsWithChildren {
  label: string;
  onPress: () => void;
}

export function InsertButton({ label, onPress, children }: InsertButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [layoutStyles.fill, pressed && styles.pressed]}
    >
      <View style={styles.outline}>{children}</View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  pressed: { opacity: opacities.pressed },
  outline: {
    height: sizes.touchTarget,
    marginHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderStrong,
  },
}));
