import { darkColors, lightColors, type Colors, type ColorScheme } from '../tokens/colors';
import { motion, opacities, radii, sizes, spacing } from '../tokens/primitives';
import { SWATCHES, type SwatchName } from '../tokens/swatches';
import { typography } from '../tokens/typography';
import { mixColors } from './mixColors';

export interface SwatchColors {
  solid: string;
  /** The tint behind `solid`: tracks and badges. */
  track: string;
  /** An icon drawn on `solid`. */
  onSolid: string;
  /** A tone of `solid` with more contrast against the page. */
  strong: string;
}

const TRACK_OPACITY = 0.19;
const STRONG_TONE_OPACITY = 0.6;

function createSwatchColors(solid: string, colors: Colors): SwatchColors {
  return {
    solid,
    track: mixColors(solid, colors.surface, TRACK_OPACITY),
    onSolid: colors.surface,
    strong: mixColors(solid, colors.textPrimary, STRONG_TONE_OPACITY),
  };
}

function createTheme(colorScheme: ColorScheme, colors: Colors) {
  const swatches = Object.fromEntries(
    SWATCHES.map(({ name, hex, darkHex }) => [
      name,
      createSwatchColors(colorScheme === 'dark' ? darkHex : hex, colors),
    ]),
  ) as Record<SwatchName, SwatchColors>;
  const shadows = { floating: `0 6px 20px ${colors.shadow}` };

  return { colorScheme, colors, swatches, shadows, spacing, radii, sizes, opacities, typography, motion };
}

export type Theme = ReturnType<typeof createTheme>;

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};
