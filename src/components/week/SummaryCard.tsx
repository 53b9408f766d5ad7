import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card, spacing, Text } from '../../design-system';
import { joinSummaryText, type SummaryText } from './useWeekText';

interface SummaryCardProps extends Pick<ViewProps, 'aria-expanded' | 'accessibilityHint'> {
  text: SummaryText;
  /** A decorative element in the top corner. */
  indicator?: ReactNode;
  onPress?: () => void;
}

export function SummaryCard({ text, indicator, ...cardProps }: SummaryCardProps) {
  const { value = '–', valueSuffix, label, note } = text;

  return (
    <Card accessible aria-label={joinSummaryText(text)} style={styles.card} {...cardProps}>
      <View style={styles.value}>
        <Text variant="display" scaleRole="compact" tabular>
          {value}
        </Text>
        {valueSuffix && (
          <Text color="textSecondary" scaleRole="compact">
            {valueSuffix}
          </Text>
        )}
      </View>
      <Text variant="caption" scaleRole="control">
        {label}
      </Text>
      {note && (
        <Text variant="caption" color="textSecondary" scaleRole="control">
          {note}
        </Text>
      )}
      {indicator && <View style={styles.indicator}>{indicator}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: spacing[3], paddingEnd: spacing[3] },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing[1] },
  indicator: { position: 'absolute', top: spacing[3], end: spacing[3] },
});
