import { useTranslation } from 'react-i18next';

import { findWeekdayPreset, type ReminderFields } from '../../domain/reminders';
import { useLocale } from '../../providers/LocaleProvider';

/** Returns the texts that describe a reminder. An empty label reads as the default one. */
export function useReminderText({ time, weekdays, label }: ReminderFields) {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useLocale();
  const labelText = label || t('reminders.defaultLabel');
  const timeText = formatTime(time);
  const preset = findWeekdayPreset(weekdays);

  return {
    labelText,
    timeText,
    name: t('reminders.name', { label: labelText, time: timeText }),
    weekdaysText: preset
      ? t(`reminders.presets.${preset.id}`)
      : weekdays.map((weekday) => formatWeekday(weekday, 'long')).join(', '),
  };
}
