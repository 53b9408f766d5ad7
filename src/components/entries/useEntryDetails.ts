import { useTranslation } from 'react-i18next';

import { getLocalDateTime } from '../../domain/timeZones';
import type { Entry } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';

/** Returns the meal of `entry`, and its time when it was logged on its own date. */
export function useEntryDetails({ meal, createdAt, date }: Entry): string[] {
  const { t } = useTranslation();
  const { formatTime, timeZone } = useLocale();
  const created = getLocalDateTime(new Date(createdAt), timeZone);
  return [
    ...(meal ? [t(`common.meals.${meal}`)] : []),
    ...(created.date === date ? [formatTime(created.time)] : []),
  ];
}
