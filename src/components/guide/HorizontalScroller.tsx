import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../design-system';

/** A line of items that scrolls sideways and extends over the page margin. */
export function HorizontalScroller(scrollProps: ComponentProps<typeof ScrollView>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -sizes.pageMargin },
  content: { gap: spacing[2], paddingHorizontal: sizes.pageMargin },
});
