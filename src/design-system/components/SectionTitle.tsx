import { StyleSheet } from 'react-native';

import { spacing } from '../tokens/primitives';
import { Text, type TextProps } from './Text';

export function SectionTitle({ style, ...textProps }: TextProps) {
  return (
    <Text
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      style={[styles.title, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing[1], paddingHorizontal: spacing[1] },
});
