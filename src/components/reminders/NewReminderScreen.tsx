import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '../../design-system';
import { canAddReminder, DEFAULT_REMINDER_FIELDS, MAX_REMINDER_COUNT } from '../../domain/reminders';
import { useDiaryStore } from '../../providers/DiaryProvider';
import { BackHeader } from '../common/BackHeader';
import { ReminderForm } from './ReminderForm';

export function NewReminderScreen() {
  const { t } = useTranslation();
  const store = useDiaryStore();
  // Read once, so that saving the last reminder does not replace the form while the page closes.
  const [isBelowLimit] = useState(() => canAddReminder(store.getState().reminders));
  if (isBelowLimit) {
    return <ReminderForm initialFields={DEFAULT_REMINDER_FIELDS} />;
  }

  return (
    <ScrollScreen header={<BackHeader title={t('reminders.editor.newTitle')} />}>
      <EmptyState
        icon="bell"
        title={t('reminders.limit.title', { max: MAX_REMINDER_COUNT })}
        body={t('reminders.limit.body')}
        action={{ label: t('reminders.limit.action'), onPress: () => router.dismissTo('/reminders') }}
      />
    </ScrollScreen>
  );
}
