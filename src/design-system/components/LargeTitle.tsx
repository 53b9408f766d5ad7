import { StyleSheet } from 'react-native';

import { spacing } from '../tokens/primitives';
import { Text, type TextProps } from './Text';

/** The title of a tab, as the first child of content that has the page margin. */
export function LargeTitle({ style, ...textProps }: TextProps) {
  return (
    <Text role="heading" variant="title" scaleRole="control" style={[styles.title, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing[2], paddingHorizontal: spacing[0.5] },
});
