import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../tokens/primitives';

/** Chips that wrap onto further lines. For one line, use a HorizontalScroller. */
export function ChipGroup({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing[2], rowGap: spacing[0.5] },
});
