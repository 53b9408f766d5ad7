import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../design-system';
import { canAddReminder, DEFAULT_REMINDER_FIELDS, haveEqualFields } from '../../domain/reminders';
import { useDiaryActions, useDiaryState, useDiaryStore } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useServices } from '../../providers/ServicesProvider';
import { isReminderActive } from '../../store/remindersSlice';
import type { DiaryState } from '../../store/types';

function findDefaultReminder({ reminders }: DiaryState) {
  return reminders.find((reminder) =>
    haveEqualFields({ ...reminder, enabled: true }, DEFAULT_REMINDER_FIELDS),
  );
}

/** The opt-in of onboarding: adds or deletes the default reminder. Show `ReminderAlerts` beside it. */
export function DailyReminderRow() {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const { createId } = useServices();
  const store = useDiaryStore();
  const { saveReminder, deleteReminder } = useDiaryActions();
  const reminder = useDiaryState(findDefaultReminder);
  const isActive = useDiaryState((state) => reminder !== undefined && isReminderActive(state, reminder));
  // Reminders outlive damaged settings, so onboarding can start with the limit reached.
  const isBelowLimit = useDiaryState((state) => canAddReminder(state.reminders));

  function handleValueChange(shouldEnable: boolean): void {
    const id = findDefaultReminder(store.getState())?.id ?? createId();
    void (shouldEnable ? saveReminder(id, DEFAULT_REMINDER_FIELDS) : deleteReminder(id));
  }

  return (
    <SwitchRow
      title={t('reminders.optIn.title')}
      subtitle={t('reminders.optIn.subtitle', { time: formatTime(DEFAULT_REMINDER_FIELDS.time) })}
      value={isActive}
      disabled={!reminder && !isBelowLimit}
      onValueChange={handleValueChange}
    />
  );
}
