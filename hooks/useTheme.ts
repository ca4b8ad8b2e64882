import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Scheme, type Theme, THEMES } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook that gives a style sheet for the theme in use. Each theme's sheet is built once. */
export function themedStyles<S extends StyleSheet.NamedStyles<S>>(build: (theme: Theme) => S): () => S {
  const sheets: Partial<Record<Scheme, S>> = {};
  const sheetFor = (theme: Theme): S => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): S {
    return sheetFor(useTheme());
  };
}
