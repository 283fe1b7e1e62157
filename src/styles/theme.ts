import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

const LARGE_TEXT_FONT_SCALE = 1.25;

export type Theme = {
  colors: Colors;
  isDark: boolean;
  fontScale: number;
  /** Side-by-side layouts stack vertically when this is true. */
  isLargeText: boolean;
};

export function createTheme(isDark: boolean, fontScale: number): Theme {
  return {
    colors: isDark ? darkColors : lightColors,
    isDark,
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}

export const ThemeContext = createContext(createTheme(false, 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that builds the style sheet once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
