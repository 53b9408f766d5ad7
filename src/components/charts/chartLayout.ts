import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../design-system';

/** The height of the largest value. */
export const PLOT_HEIGHT = 120;

/** The space above the largest value, which holds its label. */
export const PLOT_TOP_PADDING = 20;

export const AXIS_LABEL_HEIGHT = 28;

export const CARD_PADDING = spacing[4];

/** Makes a chart draw its marks only; ChartPlot supplies labels, scrolling, touch and accessibility. */
export const BASE_CHART_PROPS = {
  height: PLOT_HEIGHT,
  yAxisExtraHeight: PLOT_TOP_PADDING,
  noOfSections: 2,
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  endSpacing: 0,
  disableScroll: true,
};

/** Returns the width inside the padding of a chart's card. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (sizes.pageMargin + CARD_PADDING);
}
