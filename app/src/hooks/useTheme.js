import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES } from '../config/theme';

export const ThemeContext = createContext(THEMES.light);

/** Returns `{ name, colors, tones, shadows, illustrationPalette, getColor }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that selects the current theme's StyleSheet. Each sheet is created once. */
export function createThemedStyles(createStyles) {
  const stylesByThemeName = {};
  return function useStyles() {
    const theme = useTheme();
    stylesByThemeName[theme.name] ??= StyleSheet.create(createStyles(theme));
    return stylesByThemeName[theme.name];
  };
}
