import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, Text } from '../../design-system';
import { WEEKDAYS } from '../../domain/dates';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { GRID_CELL_HEIGHT, GridCell } from '../common/GridCell';
import { DEMO_CATEGORIES } from './demoCategories';
import { OnboardingSlide } from './OnboardingSlide';

const SHORT_WINDOW_HEIGHT = 700;

/** Fill ratios from Monday to Friday, one row per demo category. */
const FILL_RATIOS = [
  [1, 1, 0.67, 1, 1],
  [1, 0.5, 1, 1, 0.5],
  [1, 0.7, 1, 0.7, 1],
  [1, 1, 1, 0.67, 1],
  [0, 1, 0, 1, 0.8],
  [1, 1, 0.5, 1, 1],
  [1, 0, 0, 1, 0],
];

export function WeekSlide() {
  const { t } = useTranslation();
  const { formatWeekday } = useLocale();
  const rowCount = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 5 : FILL_RATIOS.length;

  const grid = (
    <View accessible role="img" aria-label={t('onboarding.week.artwork')} style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.rowHeading} />
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="captionStrong"
            color="textSecondary"
            scaleRole="compact"
            align="center"
            style={styles.column}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {DEMO_CATEGORIES.slice(0, rowCount).map((category, rowIndex) => (
        <View key={category.id} style={styles.row}>
          <View style={styles.rowHeading}>
            <CategoryBadge category={category} size={GRID_CELL_HEIGHT} />
          </View>
          {WEEKDAYS.map((weekday) => {
            const fillRatio = FILL_RATIOS[rowIndex]?.[weekday - 1];
            return (
              <View key={weekday} style={styles.column}>
                <GridCell
                  color={category.color}
                  fillRatio={fillRatio}
                  hasCheck={fillRatio === 1 && category.period === 'daily'}
                  isDisabled={fillRatio === undefined}
                />
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );

  return (
    <OnboardingSlide artwork={grid} title={t('onboarding.week.title')} body={t('onboarding.week.body')} />
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing[2] },
  row: { flexDirection: 'row', gap: spacing[1] },
  rowHeading: { width: GRID_CELL_HEIGHT + spacing[2] },
  column: { flex: 1 },
});
