import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/primitives';
import { Icon } from './Icon';
import { RowLayout, type RowContentProps } from './RowLayout';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Defaults to true for a row with `onPress` and no `trailing`. */
  chevron?: boolean;
  /** Controls at the end of the row. They sit beside the row's own button, so a screen reader reaches both. */
  trailing?: ReactNode;
}

export function ListRow({
  onPress,
  trailing,
  chevron = !!onPress && !trailing,
  ...contentProps
}: ListRowProps) {
  const row = (
    <RowLayout
      onPress={onPress}
      indicator={chevron && <Icon name="chevron-right" size={18} color="textSecondary" />}
      {...contentProps}
    />
  );

  if (!trailing) {
    return row;
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>{row}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing[3] },
  row: { flex: 1 },
});
