import { useTranslation } from 'react-i18next';

import { IconButton, PageHeader, PressableSurface, ScrollScreen, spacing, Text } from '../../design-system';
import { getWeekRange } from '../../domain/dates';
import { useLocale } from '../../providers/LocaleProvider';
import { MonthGate } from '../common/MonthGate';
import { useSelectedWeek } from './useSelectedWeek';
import { WeekOverview } from './WeekOverview';

/** The variety comparison also reads the week before the selected one. */
const LOADED_WEEK_COUNT = 2;

export function WeekScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useLocale();
  const { weekStart, isCurrentWeek, shiftWeek, selectCurrentWeek } = useSelectedWeek();
  const rangeText = formatDateRange(getWeekRange(weekStart));

  const currentWeekButton = (
    <PressableSurface hitSlop={spacing[4]} onPress={selectCurrentWeek}>
      <Text variant="captionBold" color="primary" scaleRole="control" align="center">
        {t('week.backToCurrentWeek')}
      </Text>
    </PressableSurface>
  );

  return (
    <ScrollScreen
      hasTabBar
      header={
        <PageHeader
          title={isCurrentWeek ? t('week.title') : rangeText}
          subtitle={isCurrentWeek ? rangeText : currentWeekButton}
          leadingAction={{ label: t('week.previousWeek'), onPress: () => shiftWeek(-1) }}
          trailing={
            <IconButton
              icon="chevron-right"
              label={t('week.nextWeek')}
              disabled={isCurrentWeek}
              onPress={() => shiftWeek(1)}
            />
          }
        />
      }
    >
      <MonthGate range={getWeekRange(weekStart, LOADED_WEEK_COUNT)}>
        <WeekOverview weekStart={weekStart} />
      </MonthGate>
    </ScrollScreen>
  );
}
