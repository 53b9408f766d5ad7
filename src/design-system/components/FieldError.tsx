import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/primitives';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A validation error under a control. A screen reader speaks `message` when it appears or changes. */
export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <View style={styles.error}>
      <Icon name="circle-alert" size={16} color="error" />
      <Text role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing[2], paddingHorizontal: spacing[4] },
  message: { flex: 1 },
});
