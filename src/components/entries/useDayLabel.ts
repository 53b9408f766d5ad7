import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';

/** Returns "Today" for the current date, and the long date for any other. */
export function useDayLabel(date: LocalDate): string {
  const { t } = useTranslation();
  const { formatLongDate } = useLocale();
  const isCurrentDate = useDiaryState((state) => state.currentDate === date);
  return isCurrentDate ? t('common.today') : formatLongDate(date);
}
