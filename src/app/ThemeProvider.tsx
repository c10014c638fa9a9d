import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';

import type { User } from '../api';
import { usePlatform } from '../platform';
import { darkColors, layoutStyles, lightColors, ThemeContext } from '../theme';

export function ThemeProvider({
  theme,
  children,
}: PropsWithChildren<{ theme: User['theme'] }>): ReactElement {
  const { systemAppearance } = usePlatform();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = theme === 'system' ? systemThemeName : theme;
  const isDark = themeName === 'dark';
  const colors = isDark ? darkColors : lightColors;

  useEffect(() => systemAppearance.setTheme(theme), [systemAppearance, theme]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {/* Opaque, because the native launch screen stays behind the app. */}
      <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>{children}</View>
    </ThemeContext>
  );
}
