import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { createThemedStyles, opacities, sizes } from '../../../theme';

interface ToolbarButtonProps extends Omit<PressableProps, 'style'> {
  isFilled?: boolean;
  width: number;
}

/** A toolbar button whose content is text. */
export function ToolbarButton({
  isFilled = false,
  width,
  ...pressableProps
}: ToolbarButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.button,
        { width },
        isFilled && styles.filled,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: sizes.radius,
  },
  filled: { backgroundColor: colors.text },
  pressed: { opacity: opacities.pressed },
}));
