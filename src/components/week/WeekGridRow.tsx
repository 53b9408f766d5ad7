import { StyleSheet, View } from 'react-native';

import { Icon, spacing, Text, useSwatchColors } from '../../design-system';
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
  const { solid } = useSwatchColors(row.category.color);
  const isInline = labelWidth > 0;

  return (
    <View accessible aria-label={description} style={isInline ? styles.inlineRow : styles.stackedRow}>
      <View style={isInline ? [styles.inlineLabel, { width: labelWidth }] : styles.stackedLabel}>
        <Text variant="captionStrong" scaleRole="compact" style={styles.text}>
          {getCategoryName(row.category)}
        </Text>
        <View style={styles.total}>
          <Text variant="caption" color="textSecondary" scaleRole="compact" style={styles.text}>
            {totalText}
          </Text>
          {row.progressStatus === 'met' && <Icon name="circle-check" size={13} tintColor={solid} />}
        </View>
      </View>
      <View style={[styles.cells, isInline && styles.inlineCells]}>
        {row.days.map(({ date, servings, fillRatio, isMet, isScored }) => (
          <View key={date} style={styles.cell}>
            <GridCell
              color={row.category.color}
              fillRatio={fillRatio}
              hasCheck={isMet}
              countText={!isScored && servings > 0 ? formatNumber(servings) : undefined}
              isDisabled={!isScored && servings === 0}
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
  text: { flexShrink: 1 },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing[1] },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, paddingHorizontal: spacing[0.5] },
});
