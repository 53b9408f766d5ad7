import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, IconButton, Text, useAnnouncement } from '../../design-system';
import type { ChartColumn } from './ChartPlot';

interface SelectedValueProps {
  chartTitle: string;
  columns: readonly ChartColumn[];
  selectedId: string | null;
  onSelect: (id: string) => void;
}

/** Shows the exact values of the selected column. The arrows reach columns that are too narrow to tap. */
export function SelectedValue({ chartTitle, columns, selectedId, onSelect }: SelectedValueProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const enabledColumns = columns.filter((column) => !column.disabled);
  const selectedIndex = enabledColumns.findIndex((column) => column.id === selectedId);
  const selectedColumn = enabledColumns[selectedIndex];
  useAnnouncement(selectedColumn && `${selectedColumn.title}: ${selectedColumn.valueText}`);

  if (!selectedColumn) {
    return null;
  }

  function getArrowProps(column: ChartColumn | undefined) {
    return { disabled: !column, onPress: column && (() => onSelect(column.id)) };
  }

  return (
    <View style={styles.container}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t('charts.previousValue', { chart: chartTitle })}
        {...getArrowProps(enabledColumns[selectedIndex - 1])}
      />
      <View accessible style={styles.texts}>
        <Text variant="captionBold" scaleRole="control" align="center">
          {selectedColumn.title}
        </Text>
        <Text variant="caption" scaleRole="control" align="center">
          {selectedColumn.valueText}
        </Text>
      </View>
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t('charts.nextValue', { chart: chartTitle })}
        {...getArrowProps(enabledColumns[selectedIndex + 1])}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.large,
    backgroundColor: colors.surfacePressed,
  },
  texts: { flex: 1, paddingVertical: spacing[2] },
}));
