import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../tokens/primitives';

/**
 * Returns the `contentContainerStyle` of a scrolling page: the page margin and the gap between cards.
 * `hasBottomBar` is true when a footer or the tab bar already covers the bottom safe area.
 */
export function usePageContentStyle(hasBottomBar: boolean): ViewStyle {
  const insets = useSafeAreaInsets();

  return {
    flexGrow: 1,
    gap: spacing[3],
    paddingHorizontal: sizes.pageMargin,
    paddingBottom: spacing[6] + (hasBottomBar ? 0 : insets.bottom),
  };
}
