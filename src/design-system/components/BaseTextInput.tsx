import type { ComponentProps } from 'react';
import { TextInput } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { fontScaleCaps, type TextVariant } from '../tokens/typography';

export type InputProps = ComponentProps<typeof TextInput>;

/** A themed input without a frame. It sets no line height, which misplaces one-line text on iOS. */
export function BaseTextInput({ variant, style, ...inputProps }: InputProps & { variant: TextVariant }) {
  const styles = useStyles();
  const { colors, colorScheme, typography } = useTheme();
  const { fontFamily, fontSize } = typography[variant];

  return (
    <TextInput
      maxFontSizeMultiplier={fontScaleCaps.control}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  // The enclosing field draws the focus indicator.
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
  },
}));
