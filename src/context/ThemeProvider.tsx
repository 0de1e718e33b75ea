import { useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../theme';
import { ThemeContext } from '../theme/useTheme';

export interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** Provides the theme for `appearance` and applies it to the status bar, keyboard and system pickers. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    Appearance.setColorScheme?.(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
