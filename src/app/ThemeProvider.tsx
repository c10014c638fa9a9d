import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import type { User } from '../api';
import { ThemeContext } from '../theme';

export function ThemeProvider({
  theme,
  children,
}: PropsWithChildren<{ theme: User['theme'] }>): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = theme === 'system' ? systemThemeName : theme;
  return (
    <ThemeContext value={themeName}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
