import { createContext, useContext } from 'react';
import { darkPalette, lightPalette, type Palette } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Palette;
}

export const lightTheme: Theme = { isDark: false, colors: lightPalette };
export const darkTheme: Theme = { isDark: true, colors: darkPalette };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/**
 * Returns a hook for the styles of the current theme. `buildStyles` runs once
 * for each theme, not once for each component instance.
 */
export function createStyleHook<Styles>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles = stylesByPalette.get(colors) ?? buildStyles(colors);
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
