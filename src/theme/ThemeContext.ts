import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export type ThemeName = 'light' | 'dark';

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return useThemeName() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create<Styles>(buildStyles(lightColors)),
    dark: StyleSheet.create<Styles>(buildStyles(darkColors)),
  };
  return function useStyles(): Styles {
    return stylesByTheme[useThemeName()];
  };
}
