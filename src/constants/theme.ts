import type { TextStyle, ViewStyle } from 'react-native';

const lightColors = {
  page: '#F2EFE9',
  surface: '#FFFFFF',
  /** Search fields, chips and segmented tracks. */
  control: '#E4E1DE',
  controlSelected: '#FFFFFF',
  text: '#1C1C1E',
  secondaryText: '#636368',
  accent: '#0059CC',
  accentFill: '#0A6CE8',
  accentTint: '#E2EDFC',
  onFill: '#FFFFFF',
  success: '#14743A',
  successTint: '#DFF1E4',
  warning: '#9A4F00',
  warningTint: '#F8E4C8',
  error: '#C5221F',
  errorFill: '#C5221F',
  errorTint: '#FBE4E1',
  favorite: '#C98200',
  border: 'rgba(60,60,67,0.15)',
  glass: 'rgba(250,250,252,0.8)',
  opaqueGlass: 'rgba(250,250,252,0.97)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  page: '#1C1C2E',
  surface: '#252538',
  control: '#303046',
  controlSelected: '#1C1C2E',
  text: '#F2F2F7',
  secondaryText: '#A0A0B8',
  accent: '#5AA9FF',
  accentFill: '#0A6CE8',
  accentTint: '#283655',
  onFill: '#FFFFFF',
  success: '#30D158',
  successTint: '#1E3A32',
  warning: '#FFB340',
  warningTint: '#3F3029',
  error: '#FF7B72',
  errorFill: '#C5221F',
  errorTint: '#432734',
  favorite: '#FFB300',
  border: 'rgba(120,120,140,0.24)',
  glass: 'rgba(30,30,44,0.8)',
  opaqueGlass: 'rgba(30,30,44,0.97)',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export type Tone = 'info' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { content: ColorName; fill: ColorName }> = {
  info: { content: 'accent', fill: 'accentTint' },
  success: { content: 'success', fill: 'successTint' },
  warning: { content: 'warning', fill: 'warningTint' },
  error: { content: 'error', fill: 'errorTint' },
};

/** Backgrounds of the white icons in grouped lists, in both themes. */
export const tileColors = {
  blue: '#0A6CE8',
  indigo: '#5856D6',
  teal: '#00856F',
  orange: '#C25E00',
  grey: '#636368',
  red: '#C5221F',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

function createCorners(borderRadius: number): ViewStyle {
  return { borderRadius, borderCurve: 'continuous' };
}

export const corners = {
  inset: createCorners(10),
  card: createCorners(16),
  panel: createCorners(22),
  sheet: createCorners(28),
  pill: { borderRadius: 999 },
};

function createNumerals(fontSize: number): TextStyle & { fontSize: number } {
  return {
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: fontSize * -0.02,
  };
}

export const typography = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.7 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  subtitle: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19 },
  labelStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  countdownXs: createNumerals(20),
  countdownSm: createNumerals(22),
  countdownMd: createNumerals(34),
  countdownLg: createNumerals(48),
  countdownXl: createNumerals(56),
} satisfies Record<string, TextStyle>;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(0,0,0,0.06)' },
  floating: { boxShadow: '0 3px 14px rgba(0,0,0,0.14)' },
} satisfies Record<string, ViewStyle>;

export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
export const SHEET_SPRING = { damping: 22, stiffness: 220, mass: 1 };
