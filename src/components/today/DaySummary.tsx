import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RadialChart, sizes, spacing, Text } from '../../design-system';
import { getWeekStart } from '../../domain/dates';
import type { CategoryProgress, DayProgress } from '../../domain/dayProgress';
import { sumBy } from '../../domain/numbers';
import type { LocalDate, Period } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryNamesLine } from './CategoryNamesLine';

const NARROW_WINDOW_WIDTH = 360;

interface DaySummaryProps {
  progress: DayProgress;
  date: LocalDate;
  currentDate: LocalDate;
}

export function DaySummary({ progress, date, currentDate }: DaySummaryProps) {
  const { t } = useTranslation();
  const { getCategoryName, formatServings } = useLocale();
  const windowWidth = useWindowDimensions().width;
  const chartSize = windowWidth < NARROW_WINDOW_WIDTH ? 80 : 100;
  const availableWidth = windowWidth - 2 * sizes.pageMargin - chartSize - spacing[4];
  const { rows, scoredRows, metCount, unmetDailyRows, belowExpectedWeeklyRows } = progress;
  const isCurrentDate = date === currentDate;
  const isCurrentWeek = date >= getWeekStart(currentDate);

  function renderLine(
    period: Period,
    listedRows: readonly CategoryProgress[],
    label: string,
    emptyLabel: string,
  ) {
    const names = listedRows.map((row) => getCategoryName(row.category));
    return (
      scoredRows.some((row) => row.period === period) && (
        <CategoryNamesLine
          label={names.length > 0 ? label : emptyLabel}
          names={names}
          availableWidth={availableWidth}
        />
      )
    );
  }

  return (
    <View style={styles.summary}>
      <RadialChart
        size={chartSize}
        segments={scoredRows.map(({ category, fillRatio }) => ({
          id: category.id,
          color: category.color,
          progress: fillRatio,
        }))}
      />
      {scoredRows.length === 0 ? (
        <View accessible style={styles.texts}>
          <Text variant="heading" scaleRole="control">
            {t(rows.some((row) => row.target > 0) ? 'today.notScored' : 'today.noTargets')}
          </Text>
          <Text variant="caption" color="textSecondary" scaleRole="control" numberOfLines={1}>
            {t('today.dayServings', { servings: formatServings(sumBy(rows, (row) => row.dayServings)) })}
          </Text>
        </View>
      ) : (
        <View style={styles.texts}>
          <Text variant="display" scaleRole="compact" numberOfLines={1} tabular>
            {metCount}
            <Text variant="bodyStrong">{` ${t('today.onTarget', { total: scoredRows.length })}`}</Text>
          </Text>
          {renderLine(
            'daily',
            unmetDailyRows,
            t(isCurrentDate ? 'today.remainingToday' : 'today.remainingThatDay'),
            t('today.dailyMet'),
          )}
          {renderLine(
            'weekly',
            belowExpectedWeeklyRows,
            t(isCurrentWeek ? 'today.belowExpected' : 'today.belowExpectedThatWeek'),
            t(isCurrentWeek ? 'today.weeklyMeetsExpected' : 'today.weeklyMet'),
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    paddingStart: spacing[1],
    paddingBottom: spacing[1],
  },
  texts: { flex: 1 },
});
