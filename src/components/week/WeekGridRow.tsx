import { StyleSheet, View } from 'react-native';

import { spacing, Text } from '../../design-system';
import { type CategoryWeek } from '../../domain/categoryWeek';
import { useLocale } from '../../providers/LocaleProvider';
import { GridCell } from '../common/GridCell';

interface WeekGridRowProps {
  row: CategoryWeek;
  totalText: string;
  /** The text equivalent of the row. */
  description: string;
  /** The width of the label beside the cells; 0 places the label above them. */
  labelWidth: number;
}

export function WeekGridRow({ row, totalText, description, labelWidth }: WeekGridRowProps) {
  const { formatNumber, getCategoryName } = useLocale();
  const isInline = labelWidth > 0;

  return (
    <View accessible aria-label={description} style={isInline ? styles.inlineRow : styles.stackedRow}>
      <View style={isInline ? [styles.inlineLabel, { width: labelWidth }] : styles.stackedLabel}>
        <Text variant="captionStrong" scaleRole="compact" style={styles.name}>
          {getCategoryName(row.category)}
        </Text>
        <Text variant="caption" color="textSecondary" scaleRole="compact">
          {totalText}
        </Text>
      </View>
      <View style={[styles.cells, isInline && styles.inlineCells]}>
        {row.days.map(({ date, servings, fillRatio, isMet, isCounted, isScored }) => (
          <View key={date} style={styles.cell}>
            <GridCell
              color={row.category.color}
              fillRatio={fillRatio}
              hasCheck={isMet}
              countText={!isScored && servings > 0 ? formatNumber(servings) : undefined}
              isDisabled={!isCounted}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inlineRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing[1] + spacing[0.5] },
  inlineLabel: { paddingHorizontal: spacing[0.5] },
  inlineCells: { flex: 1 },
  stackedRow: { gap: spacing[1], paddingVertical: spacing[1] + spacing[0.5] },
  stackedLabel: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing[2],
    paddingHorizontal: spacing[0.5],
  },
  name: { flexShrink: 1 },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, paddingHorizontal: spacing[0.5] },
});
