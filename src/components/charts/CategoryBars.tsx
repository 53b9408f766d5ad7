import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { getSwatchColors, radii, spacing, Text, useTheme } from '../../design-system';
import type { CategoryValue } from '../../domain/chartData';
import { sumBy } from '../../domain/numbers';
import { useLocale } from '../../providers/LocaleProvider';
import { BASE_CHART_PROPS, PLOT_HEIGHT } from './chartLayout';

interface CategoryBarsProps {
  /** The segments of each bar, lowest first; null leaves the column blank. */
  bars: readonly (readonly CategoryValue[] | null)[];
  columnWidth: number;
}

const MAX_BAR_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.66;
const VALUE_LABEL_WIDTH = 48;

/** The gap between two segments is left out when one unit is lower than this, in points. */
const MIN_SEPARATED_UNIT_HEIGHT = 2.5;

/** The chart library throws on a bar without segments. */
const EMPTY_STACKS = [{ value: 0, color: 'transparent' }];

/** Draws bars in the colors of their categories, each under its total. */
export function CategoryBars({ bars, columnWidth }: CategoryBarsProps) {
  const theme = useTheme();
  const { formatNumber } = useLocale();
  const sumSegments = (segments: readonly CategoryValue[] | null) =>
    sumBy(segments ?? [], ({ value }) => value);
  const maxValue = Math.max(...bars.map(sumSegments));
  const segmentGap = PLOT_HEIGHT / maxValue >= MIN_SEPARATED_UNIT_HEIGHT ? 1 : 0;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const barGap = columnWidth - barWidth;

  const stackData = bars.map((segments) => ({
    stacks: segments?.length
      ? segments.map(({ category, value }, index) => ({
          value,
          color: getSwatchColors(theme, category.color).solid,
          marginBottom: index > 0 ? segmentGap : 0,
        }))
      : EMPTY_STACKS,
    topLabelContainerStyle: styles.valueContainer,
    topLabelComponent: () =>
      segments && (
        <View style={styles.value}>
          <Text variant="microStrong" scaleRole="compact" align="center">
            {formatNumber(sumSegments(segments))}
          </Text>
        </View>
      ),
  }));

  return (
    <View style={{ paddingStart: barGap / 2 }}>
      <BarChart
        {...BASE_CHART_PROPS}
        stackData={stackData}
        maxValue={maxValue}
        width={columnWidth * bars.length}
        barWidth={barWidth}
        spacing={barGap}
        initialSpacing={0}
        stackBorderRadius={Math.min(radii.small, barWidth / 4)}
        disablePress
      />
    </View>
  );
}

const styles = StyleSheet.create({
  valueContainer: { justifyContent: 'flex-end' },
  value: { position: 'absolute', bottom: spacing[0.5], width: VALUE_LABEL_WIDTH },
});
