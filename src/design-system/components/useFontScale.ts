import { useWindowDimensions } from 'react-native';

import { fontScaleCaps, type FontScaleRole } from '../tokens/typography';

/** Returns the factor by which the system enlarges text of `scaleRole`. */
export function useFontScale(scaleRole: FontScaleRole): number {
  return Math.min(useWindowDimensions().fontScale, fontScaleCaps[scaleRole]);
}
