import { useTranslation } from 'react-i18next';

import { addCalendarDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { PeriodHeader } from '../common/PeriodHeader';

export function DayHeader({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { formatLongDate } = useLocale();
  const { selectDate, selectCurrentDate } = useDiaryActions();
  const isCurrentDate = useDiaryState((state) => state.currentDate === date);

  return (
    <PeriodHeader
      periodText={formatLongDate(date)}
      isCurrentPeriod={isCurrentDate}
      currentTitle={t('common.today')}
      previousAction={{ label: t('today.previousDay'), onPress: () => selectDate(addCalendarDays(date, -1)) }}
      nextAction={{ label: t('today.nextDay'), onPress: () => selectDate(addCalendarDays(date, 1)) }}
      returnAction={{ label: t('today.backToToday'), onPress: selectCurrentDate }}
    />
  );
}
