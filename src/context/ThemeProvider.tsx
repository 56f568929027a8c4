import { useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme, View } from 'react-native';
import { useSettings } from '../settings/useSettings';
import { darkTheme, lightTheme, ThemeContext } from '../theme';

/** Follows the theme setting, and the device while the setting is "system". */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const themeSetting = useSettings().theme;
  const deviceScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? deviceScheme : themeSetting;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  // Native surfaces, such as the keyboard and the pickers, follow this value.
  useEffect(() => {
    Appearance.setColorScheme(
      themeSetting === 'system' ? 'auto' : themeSetting,
    );
  }, [themeSetting]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
        {children}
      </View>
    </ThemeContext>
  );
}
