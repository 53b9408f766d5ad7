import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing, usePageContentStyle } from '../../design-system';
import { getWeekRange } from '../../domain/dates';
import { useLocale } from '../../providers/LocaleProvider';
import { MonthGate } from '../common/MonthGate';
import { PeriodHeader } from '../common/PeriodHeader';
import { useSelectedWeek } from './useSelectedWeek';
import { WeekOverview } from './WeekOverview';

/** The variety comparison also reads the week before the selected one. */
const LOADED_WEEK_COUNT = 2;

export function WeekScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useLocale();
  const { weekStart, isCurrentWeek, shiftWeek, selectCurrentWeek } = useSelectedWeek();
  const contentStyle = usePageContentStyle(true);

  return (
    <>
      <PeriodHeader
        periodText={formatDateRange(getWeekRange(weekStart))}
        isCurrentPeriod={isCurrentWeek}
        currentTitle={t('week.title')}
        previousAction={{ label: t('week.previousWeek'), onPress: () => shiftWeek(-1) }}
        nextAction={{ label: t('week.nextWeek'), onPress: () => shiftWeek(1) }}
        returnAction={{ label: t('week.backToCurrentWeek'), onPress: selectCurrentWeek }}
      />
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        <MonthGate range={getWeekRange(weekStart, LOADED_WEEK_COUNT)}>
          <WeekOverview weekStart={weekStart} />
        </MonthGate>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing[2] },
});
