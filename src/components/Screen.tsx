import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles, useColors } from '../theme';

interface ScreenProps extends PropsWithChildren {
  /** False where a tab bar or a toolbar applies the bottom inset. */
  hasBottomInset?: boolean;
  /** Charts use the full width of a tablet; forms and lists do not. */
  isFullWidth?: boolean;
}

export function Screen({
  hasBottomInset = true,
  isFullWidth = false,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <View style={[layoutStyles.fill, safeAreaStyle]}>
      <View style={[layoutStyles.fill, !isFullWidth && layoutStyles.contentWidth]}>{children}</View>
    </View>
  );
}
