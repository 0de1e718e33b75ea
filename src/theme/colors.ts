/** A fill and the text colour that is legible on it. */
export interface Tint {
  fill: string;
  text: string;
}

export const LIGHT_COLORS = {
  background: '#FFFFFF',
  groupedBackground: '#F1F5F9',
  card: '#FFFFFF',
  bar: '#F8FAFC',
  input: '#F1F5F9',
  border: '#E1E7EF',
  /** Switch tracks, sheet handles and column separators. */
  track: '#CBD5E1',
  thumb: '#FFFFFF',
  text: '#1D283A',
  secondary: '#344256',
  muted: '#5C6B7F',
  accent: '#2463EB',
  onAccent: '#FFFFFF',
  accentTint: '#EAF1FE',
  /** `accentTint` on white, but translucent so that it also shows on `groupedBackground`. */
  accentFill: 'rgba(36, 99, 235, 0.095)',
  onAccentTint: '#1D4FD7',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#C81E1E',
  dangerTint: '#FEE9E9',
  onDanger: '#FFFFFF',
  /** The background of a search match. */
  highlight: '#FDE68A',
  hover: 'rgba(29, 40, 58, 0.04)',
  pressed: 'rgba(29, 40, 58, 0.09)',
  scrim: 'rgba(17, 20, 29, 0.4)',
  /** The toast and other surfaces that contrast with the screen. */
  inverse: '#1D283A',
  onInverse: '#FFFFFF',
  inverseAccent: '#93C5FD',
  /** Label previews show paper, which is white in both themes. */
  paper: '#FFFFFF',
  ink: '#1D283A',
  paperBorder: '#E1E7EF',
  paperShade: '#F1F5F9',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#11141D',
  groupedBackground: '#11141D',
  card: '#1B212D',
  bar: '#171C26',
  input: '#232833',
  border: '#2F3541',
  track: '#465062',
  text: '#E7EBEF',
  secondary: '#CBD5E1',
  muted: '#95A1B2',
  accent: '#61A6FA',
  onAccent: '#0B1220',
  accentTint: '#182742',
  accentFill: '#182742',
  onAccentTint: '#93C5FD',
  success: '#4ADE80',
  successTint: '#14301F',
  warning: '#F6A823',
  warningTint: '#35290F',
  danger: '#F87171',
  dangerTint: '#3A1A1E',
  onDanger: '#0B1220',
  highlight: '#5C4712',
  hover: 'rgba(231, 235, 239, 0.05)',
  pressed: 'rgba(231, 235, 239, 0.11)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  inverse: '#2F3848',
};

export const LIGHT_TINTS: Tint[] = [
  { fill: '#DBEAFE', text: '#1E40AF' },
  { fill: '#DCFCE7', text: '#166534' },
  { fill: '#FEF3C7', text: '#92400E' },
  { fill: '#FCE7F3', text: '#9D174D' },
  { fill: '#EDE9FE', text: '#5B21B6' },
  { fill: '#CCFBF1', text: '#115E59' },
  { fill: '#FFEDD5', text: '#9A3412' },
  { fill: '#E2E8F0', text: '#334155' },
];

export const DARK_TINTS: Tint[] = [
  { fill: '#1E3358', text: '#BFDBFE' },
  { fill: '#173B28', text: '#BBF7D0' },
  { fill: '#43330F', text: '#FDE68A' },
  { fill: '#4A1D35', text: '#FBCFE8' },
  { fill: '#33265C', text: '#DDD6FE' },
  { fill: '#133D3A', text: '#99F6E4' },
  { fill: '#4A2812', text: '#FED7AA' },
  { fill: '#2F3848', text: '#E2E8F0' },
];
