import type { ColorToken } from '../tokens/colors';
import { SWATCHES } from '../tokens/swatches';
import { parseChannels } from './mixColors';
import { getSwatchColors } from './swatchColors';
import { themes } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_SHAPE_CONTRAST = 3;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hex: string): number {
  const [red, green, blue] = parseChannels(hex)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstHex: string, secondHex: string): number {
  const luminances = [getLuminance(firstHex), getLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type TokenPair = [foreground: ColorToken, background: ColorToken];

function createPairs(foregrounds: ColorToken[], backgrounds: ColorToken[]): TokenPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): TokenPair => [foreground, background]),
  );
}

const TEXT_PAIRS: TokenPair[] = [
  ...createPairs(
    ['textPrimary', 'textSecondary', 'primary', 'error'],
    ['background', 'surface', 'surfaceVariant', 'surfacePressed', 'primaryContainer'],
  ),
  ...createPairs(['onSnackbar'], ['snackbar', 'snackbarChip']),
  ['snackbarAction', 'snackbar'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['onInfoContainer', 'infoContainer'],
];

const SHAPE_PAIRS = createPairs(['outline'], ['background', 'surface', 'switchThumb']);

it('measures a contrast ratio of 21 between black and white', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([themes.light, themes.dark])('$colorScheme theme', (theme) => {
  const { colors } = theme;

  it.each(TEXT_PAIRS)('has text contrast for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(SHAPE_PAIRS)('has shape contrast for %s against %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_SHAPE_CONTRAST,
    );
  });

  describe.each(SWATCHES)('$name swatch', ({ hex }) => {
    const { solid, track, onSolid } = getSwatchColors(theme, hex);

    it.each([
      ['the page', colors.background],
      ['a card', colors.surface],
      ['its track', track],
      ['its icon', onSolid],
    ])('has shape contrast against %s', (_name, adjacentColor) => {
      expect(getContrastRatio(solid, adjacentColor)).toBeGreaterThanOrEqual(MIN_SHAPE_CONTRAST);
    });

    it.each(['textPrimary', 'primary'] as const)('has text contrast for %s on its track', (token) => {
      expect(getContrastRatio(colors[token], track)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });
});

describe('getSwatchColors', () => {
  it('maps a stored hex to its dark color', () => {
    expect(getSwatchColors(themes.dark, '#468C40').solid).toBe('#7CC070');
  });

  it('ignores the case of the stored hex', () => {
    expect(getSwatchColors(themes.light, '#468c40').solid).toBe('#468C40');
  });

  it('returns slate for an unknown hex', () => {
    expect(getSwatchColors(themes.light, '#123456').solid).toBe('#657581');
  });
});
