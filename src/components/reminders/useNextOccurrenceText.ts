import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, DAYS_PER_WEEK, getWeekday } from '../../domain/dates';
import { getNextOccurrenceDate, type ReminderFields } from '../../domain/reminders';
import { getLocalDateTime } from '../../domain/timeZones';
import { useLocale } from '../../providers/LocaleProvider';
import { useServices } from '../../providers/ServicesProvider';

const REFRESH_INTERVAL_MS = 10_000;

/** Returns "Next: tomorrow" and follows the clock; returns "Off" for a reminder that will not fire. */
export function useNextOccurrenceText(fields: ReminderFields): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { timeZone, formatWeekday } = useLocale();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(clock.getCurrentTime()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock]);

  const now = getLocalDateTime(currentTime, timeZone);
  const nextDate = fields.enabled ? getNextOccurrenceDate(fields, now) : undefined;
  if (nextDate === undefined) {
    return t('reminders.off');
  }
  switch (countDaysBetween(now.date, nextDate)) {
    case 0:
      return t('reminders.next.today');
    case 1:
      return t('reminders.next.tomorrow');
    case DAYS_PER_WEEK:
      return t('reminders.next.inOneWeek');
    default:
      return t('reminders.next.weekday', { weekday: formatWeekday(getWeekday(nextDate), 'long') });
  }
}
