import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as baseTheme, type MD3Theme } from 'react-native-paper';

import { fontFamilies, type Theme } from './theme';

/** Both palettes extend `DefaultTheme`: importing `MD3DarkTheme` would bundle all of Paper. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  return {
    ...baseTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: '400' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.mutedSurface,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      inverseSurface: colors.summaryStart,
      inverseOnSurface: colors.summaryText,
      inversePrimary: colors.summaryBlue,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}
