import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import type { ColorScheme } from '../tokens/colors';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Returns a `useStyles` hook. `createStyles` runs once per theme, on first use. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.colorScheme] ??= StyleSheet.create(createStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
