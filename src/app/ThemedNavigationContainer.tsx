import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { type Colors, darkColors, lightColors, useThemeName } from '../theme';

function createNavigationTheme(baseTheme: Theme, { background, text, border }: Colors): Theme {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: background, text, border },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, lightColors),
  dark: createNavigationTheme(DarkTheme, darkColors),
};

export function ThemedNavigationContainer({ children }: PropsWithChildren): ReactElement {
  const theme = NAVIGATION_THEMES[useThemeName()];
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
