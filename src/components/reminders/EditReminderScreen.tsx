import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findReminder } from '../../domain/reminders';
import { useDiaryStore } from '../../providers/DiaryProvider';
import { isReminderActive } from '../../store/remindersSlice';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { ReminderForm } from './ReminderForm';

export function EditReminderScreen() {
  const { t } = useTranslation();
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  const store = useDiaryStore();
  // Not subscribed, so that deleting the reminder does not replace the form while the page closes.
  const initialFields = useMemo(() => {
    const state = store.getState();
    const reminder = findReminder(state.reminders, reminderId);
    return reminder && { ...reminder, enabled: isReminderActive(state, reminder) };
  }, [store, reminderId]);

  return initialFields ? (
    <ReminderForm key={reminderId} reminderId={reminderId} initialFields={initialFields} />
  ) : (
    <NotFoundScreen title={t('reminders.notFound')} />
  );
}
