import { SWATCHES } from '../tokens/swatches';
import { useTheme } from './ThemeProvider';
import type { SwatchColors, Theme } from './themes';

/** Returns the opaque colors of the swatch stored as `storedHex`; an unknown value gives slate. */
export function getSwatchColors(theme: Theme, storedHex: string): SwatchColors {
  const normalizedHex = storedHex.toUpperCase();
  const swatch = SWATCHES.find(({ hex }) => hex === normalizedHex);
  return theme.swatches[swatch?.name ?? 'slate'];
}

/** Returns the colors of the swatch stored as `storedHex`, or the primary colors when it is omitted. */
export function useSwatchColors(storedHex?: string): SwatchColors {
  const theme = useTheme();
  if (storedHex !== undefined) {
    return getSwatchColors(theme, storedHex);
  }
  const { primary, primaryContainer, onPrimary, textPrimary } = theme.colors;
  return { solid: primary, track: primaryContainer, onSolid: onPrimary, strong: textPrimary };
}
