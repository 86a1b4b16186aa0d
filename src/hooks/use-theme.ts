import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { createTheme, type Theme } from '@/constants/theme';

export const ThemeContext = createContext(createTheme('light', 'blue'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that depends on the theme. Each theme's sheet is built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
