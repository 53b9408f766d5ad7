import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '../tokens/primitives';

/** A line of items that scrolls sideways and extends over the page margin on both sides. */
export function HorizontalScroller({ style, ...scrollProps }: ComponentProps<typeof ScrollView>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.pageMargin },
  content: { gap: spacing[2], paddingHorizontal: sizes.pageMargin },
});
