export type { ColorName, ThemeColors, Tint } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { DARK_THEME, LIGHT_THEME } from './theme';
export type { FontWeight, TextVariant, Theme } from './theme';
export { getTintByIndex, getTintByKey, NEUTRAL_TINT_INDEX } from './tints';
export { useNavigationTheme } from './useNavigationTheme';
export { useTheme } from './useTheme';
