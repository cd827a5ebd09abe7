import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Colors, type Theme } from '@/constants/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet for each palette once, and returns a hook that selects the current one. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme.colors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
