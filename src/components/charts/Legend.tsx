import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text } from '../../design-system';

interface LegendItem {
  id: string;
  symbol: ReactNode;
  label: string;
  valueText?: string;
}

export function Legend({ items }: { items: readonly LegendItem[] }) {
  return (
    <View accessible style={styles.legend}>
      {items.map(({ id, symbol, label, valueText }) => (
        <View key={id} style={styles.item}>
          <View>{symbol}</View>
          <Text variant="caption" color="textSecondary" scaleRole="control" style={styles.label}>
            {label}
            {valueText && <Text variant="captionBold" color="textPrimary">{` ${valueText}`}</Text>}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing[3], rowGap: spacing[1] },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing[1], maxWidth: '100%' },
  label: { flexShrink: 1 },
});
