import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken } from '../tokens/colors';
import { fontScaleCaps, typography, type FontScaleRole, type TextVariant } from '../tokens/typography';

export interface TextProps extends NativeTextProps {
  /** Defaults to `body`. */
  variant?: TextVariant;
  /** Defaults to `textPrimary`. */
  color?: ColorToken;
  /** Selects the font-scale cap. Defaults to `reading`. */
  scaleRole?: FontScaleRole;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that a changing count does not move its neighbors. */
  tabular?: boolean;
}

const ROOT_DEFAULTS = { variant: 'body', color: 'textPrimary', scaleRole: 'reading' } as const;

/** The line height of the enclosing `Text`, or 0 outside one. */
const ParentLineHeightContext = createContext(0);

/** A nested `Text` inherits each prop that it omits. Make the largest variant of a line the outer one. */
export function Text(props: TextProps) {
  const { colors } = useTheme();
  const parentLineHeight = use(ParentLineHeightContext);
  const defaults = parentLineHeight === 0 ? ROOT_DEFAULTS : undefined;
  const {
    variant = defaults?.variant,
    color = defaults?.color,
    scaleRole = defaults?.scaleRole,
    align,
    tabular,
    style,
    children,
    ...nativeProps
  } = props;
  // On a phone, a smaller line height on a nested span clips the larger text of the same line.
  const lineHeight = Math.max(parentLineHeight, variant ? typography[variant].lineHeight : 0);

  return (
    <NativeText
      maxFontSizeMultiplier={scaleRole && fontScaleCaps[scaleRole]}
      style={[
        variant && [styles.defaultSpacing, typography[variant], { lineHeight }],
        color && { color: colors[color] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...nativeProps}
    >
      <ParentLineHeightContext value={lineHeight}>{children}</ParentLineHeightContext>
    </NativeText>
  );
}

const styles = StyleSheet.create({
  defaultSpacing: { letterSpacing: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
