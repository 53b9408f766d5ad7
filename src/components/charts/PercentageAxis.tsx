import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../design-system';
import { AxisText } from './AxisLabels';
import { PLOT_HEIGHT, PLOT_TOP_PADDING } from './chartLayout';

export const PERCENTAGE_LABEL_WIDTH = 40;

const PERCENTAGES = [100, 50, 0];
const TICK_HEIGHT = 20;

/** Draws labels and grid lines behind the plot that follows it in the same parent. */
export function PercentageAxis() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.axis}>
      {PERCENTAGES.map((value) => (
        <View key={value} style={styles.tick}>
          <AxisText style={styles.label}>{t('charts.percentage', { value })}</AxisText>
          <View style={styles.gridLine} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  axis: {
    position: 'absolute',
    start: 0,
    end: 0,
    top: PLOT_TOP_PADDING - TICK_HEIGHT / 2,
    height: PLOT_HEIGHT + TICK_HEIGHT,
    justifyContent: 'space-between',
  },
  tick: { flexDirection: 'row', alignItems: 'center', height: TICK_HEIGHT },
  label: { width: PERCENTAGE_LABEL_WIDTH },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
}));
