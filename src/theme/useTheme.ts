import { createContext, useContext } from 'react';
import { LIGHT_THEME, type Theme } from './theme';

export const ThemeContext = createContext(LIGHT_THEME);

/** Returns the tokens of the active theme. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}
