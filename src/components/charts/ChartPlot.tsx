import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, PressableSurface } from '../../design-system';
import { AXIS_LABEL_HEIGHT, PLOT_HEIGHT, PLOT_TOP_PADDING } from './chartLayout';

/** One bar or point. */
export interface ChartColumn {
  id: string;
  title: string;
  valueText: string;
  /** Follows `valueText` for screen readers only. */
  breakdownText?: string;
  axisLabel: ReactNode;
  disabled?: boolean;
}

interface ChartPlotProps {
  columns: readonly ChartColumn[];
  columnWidth: number;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  /** The chart, with one mark at the center of each column. */
  children: ReactNode;
}

/** Wider than a narrow column, so that a date is not wrapped. */
const AXIS_LABEL_WIDTH = 80;

/**
 * Places one button over each mark. The chart library has no accessibility support, so the
 * names of these buttons are the chart's text equivalent.
 */
export function ChartPlot({ columns, columnWidth, selectedId, onSelect, children }: ChartPlotProps) {
  const styles = useStyles();
  const selectedIndex = columns.findIndex((column) => column.id === selectedId);

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} persistentScrollbar>
      <View style={styles.columns}>
        {selectedIndex >= 0 && (
          <View style={[styles.highlight, { start: selectedIndex * columnWidth, width: columnWidth }]} />
        )}
        <View aria-hidden style={styles.marks}>
          {children}
        </View>
        {columns.map(({ id, title, valueText, breakdownText, axisLabel, disabled }) => (
          <PressableSurface
            key={id}
            aria-label={[`${title}: ${valueText}`, breakdownText].filter(Boolean).join('. ')}
            aria-selected={id === selectedId}
            disabled={disabled}
            onPress={() => onSelect(id === selectedId ? null : id)}
            style={[styles.column, { width: columnWidth }]}
          >
            <View style={styles.axisLabel}>{axisLabel}</View>
          </PressableSurface>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  columns: { flexDirection: 'row', overflow: 'hidden' },
  column: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: PLOT_TOP_PADDING + PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
  },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.small,
    backgroundColor: colors.surfacePressed,
  },
  axisLabel: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AXIS_LABEL_WIDTH,
    height: AXIS_LABEL_HEIGHT,
    pointerEvents: 'none',
  },
  marks: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
}));
