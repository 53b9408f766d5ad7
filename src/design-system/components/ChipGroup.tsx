import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { sizes, spacing } from '../tokens/primitives';

interface ChipGroupProps extends Pick<ViewProps, 'children' | 'style' | 'role' | 'aria-label' | 'testID'> {
  /** `scroll` keeps one line, which extends over the page margin on both sides. */
  layout?: 'wrap' | 'scroll';
}

export function ChipGroup({ layout = 'wrap', style, ...viewProps }: ChipGroupProps) {
  if (layout === 'wrap') {
    return <View style={[styles.wrap, style]} {...viewProps} />;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.scrollContent}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing[2], rowGap: spacing[0.5] },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.pageMargin },
  scrollContent: { gap: spacing[2], paddingHorizontal: sizes.pageMargin },
});
