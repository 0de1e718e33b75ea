import { DARK_COLORS, DARK_TINTS, LIGHT_COLORS, LIGHT_TINTS } from './colors';

const SCALES = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 },
  radii: { sm: 6, md: 8, lg: 12, xl: 20, full: 999 },
  sizes: { touchTarget: 44, row: 48, rowPadding: 14, hairline: 1 },
  fontWeights: { regular: '400', medium: '500', semibold: '600', bold: '700' },
  typography: {
    display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
    title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
    heading: { fontSize: 20, lineHeight: 24, fontWeight: '700' },
    bodyLarge: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
    body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
    bodySmall: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
    caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  },
} as const;

export const LIGHT_THEME = {
  ...SCALES,
  isDark: false,
  colors: LIGHT_COLORS,
  tints: LIGHT_TINTS,
  /** Values for the `boxShadow` style. */
  shadows: {
    raised: '0 1px 4px rgba(17, 20, 29, 0.14)',
    lifted: '0 4px 14px rgba(17, 20, 29, 0.18)',
    overlay:
      '0 0 0 1px rgba(17, 20, 29, 0.05), 0 12px 36px rgba(17, 20, 29, 0.2)',
    pinned: '4px 0 8px -2px rgba(17, 20, 29, 0.14)',
  },
};

export type Theme = typeof LIGHT_THEME;
export type TextVariant = keyof Theme['typography'];
export type FontWeight = keyof Theme['fontWeights'];

export const DARK_THEME: Theme = {
  ...SCALES,
  isDark: true,
  colors: DARK_COLORS,
  tints: DARK_TINTS,
  shadows: {
    raised: '0 1px 4px rgba(0, 0, 0, 0.5)',
    lifted: `0 0 0 1px ${DARK_COLORS.border}, 0 4px 14px rgba(0, 0, 0, 0.6)`,
    overlay: `0 0 0 1px ${DARK_COLORS.border}, 0 12px 36px rgba(0, 0, 0, 0.6)`,
    pinned: '4px 0 8px -2px rgba(0, 0, 0, 0.7)',
  },
};
