import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { createThemedStyles, useTheme } from '../../design-system';
import type { ScorePoint } from '../../domain/chartData';
import { BASE_CHART_PROPS, PLOT_HEIGHT } from './chartLayout';

const MARKER_SIZE = 11;
const LINE_THICKNESS = 2.5;

/** The chart clips at the bottom of its axis, so the axis starts this far below 0%. */
const BOTTOM_MARGIN_PERCENTAGE = 5;
const AXIS_SPAN_PERCENTAGE = 100 + BOTTOM_MARGIN_PERCENTAGE;

/** Filled for a completed week and hollow for the current one. */
export function ScoreMarker({ isCompleted, testID }: { isCompleted: boolean; testID?: string }) {
  const styles = useStyles();
  return <View testID={testID} style={[styles.marker, isCompleted && styles.filled]} />;
}

/** A week without a score has no marker and breaks the line. */
export function ScoreLine({ points, columnWidth }: { points: readonly ScorePoint[]; columnWidth: number }) {
  const { colors } = useTheme();

  return (
    <LineChart
      {...BASE_CHART_PROPS}
      data={points.map(({ metPercentage, isCompleted }) => ({
        value: metPercentage ?? undefined,
        customDataPoint: () => <ScoreMarker testID="score-marker" isCompleted={isCompleted} />,
      }))}
      interpolateMissingValues={false}
      yAxisOffset={-BOTTOM_MARGIN_PERCENTAGE}
      maxValue={AXIS_SPAN_PERCENTAGE}
      height={(PLOT_HEIGHT * AXIS_SPAN_PERCENTAGE) / 100}
      width={columnWidth * points.length}
      spacing={columnWidth}
      initialSpacing={columnWidth / 2}
      color={colors.primary}
      thickness={LINE_THICKNESS}
      dataPointsWidth={MARKER_SIZE}
      dataPointsHeight={MARKER_SIZE}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: LINE_THICKNESS,
    borderRadius: radii.pill,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: colors.primary },
}));
