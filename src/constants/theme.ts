import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#f8fafc',
  surface: '#ffffff',
  mutedSurface: '#f1f5f9',
  border: '#e2e8f0',
  text: '#0f172a',
  textSecondary: '#475569',
  textTertiary: '#5f6f86',
  primary: '#2563eb',
  onPrimary: '#ffffff',
  destructive: '#c81e1e',
  accent: '#1d4ed8',
  accentTint: '#eaf1fe',
  success: '#047857',
  successTint: '#e6f6ef',
  warning: '#a14a06',
  warningTint: '#fef3dd',
  error: '#c81e1e',
  errorTint: '#fdecec',
  progress: '#6d28d9',
  progressTint: '#f1ebfd',
  neutral: '#475569',
  neutralTint: '#f1f5f9',
  incomeBar: '#10b981',
  expenseBar: '#94a3b8',
  inactiveMarker: '#6b7280',
  summaryStart: '#1e293b',
  summaryEnd: '#0f172a',
  summaryText: '#ffffff',
  summaryLabel: '#a9b7cc',
  summaryTrack: 'rgba(255, 255, 255, 0.14)',
  summaryGreen: '#34d399',
  summaryBlue: '#60a5fa',
  summaryViolet: '#c4b0fd',
  summaryAmber: '#fbbf24',
  summaryRose: '#fb8a8a',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  pressed: 'rgba(100, 116, 139, 0.16)',
  shadow: 'rgba(15, 23, 42, 0.12)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0a0f1a',
  surface: '#131b2b',
  mutedSurface: '#1c2638',
  border: '#253148',
  text: '#f1f5f9',
  textSecondary: '#b6c2d4',
  textTertiary: '#94a3b8',
  accent: '#8ab4ff',
  accentTint: '#16264a',
  success: '#4ade9f',
  successTint: '#0f2e27',
  warning: '#fbbf24',
  warningTint: '#33280d',
  error: '#fb8a8a',
  errorTint: '#3a1a1f',
  progress: '#c4b0fd',
  progressTint: '#271e48',
  neutral: '#b6c2d4',
  neutralTint: '#1c2638',
  expenseBar: '#64748b',
  summaryStart: '#1d3160',
  summaryEnd: '#16213a',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** A tone is a foreground colour with a matching `<tone>Tint` background. */
export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'progress' | 'neutral';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { input: 12, button: 18, card: 24, pill: 999 } as const;
export const sizes = { touchTarget: 44, input: 52, button: 56 } as const;

/** One family per weight: Android ignores `fontWeight` for fonts loaded at runtime. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;

/** The print engine cannot load the app's font assets, so PDFs use the system's sans-serif. */
export const printFontFamily = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

export const typography = {
  display: {
    fontFamily: fontFamilies.extrabold,
    fontSize: 36,
    lineHeight: 44,
    letterSpacing: -0.8,
  },
  title: { fontFamily: fontFamilies.extrabold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
