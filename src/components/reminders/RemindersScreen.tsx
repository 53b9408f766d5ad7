import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScrollScreen, Text } from '../../design-system';
import { canAddReminder, MAX_REMINDER_COUNT } from '../../domain/reminders';
import { useDiaryState } from '../../providers/DiaryProvider';
import { BackHeader } from '../common/BackHeader';
import { ExactTimingCard } from './ExactTimingCard';
import { ReminderAlerts } from './ReminderAlerts';
import { ReminderCard } from './ReminderCard';

export function RemindersScreen() {
  const { t } = useTranslation();
  const reminders = useDiaryState((state) => state.reminders);
  const addAction = { label: t('reminders.add'), onPress: () => router.navigate('/reminders/new') };

  if (reminders.length === 0) {
    return (
      <ScrollScreen header={<BackHeader title={t('reminders.title')} />}>
        <ReminderAlerts />
        <EmptyState
          icon="bell"
          title={t('reminders.empty.title')}
          body={t('reminders.empty.body')}
          action={addAction}
        />
      </ScrollScreen>
    );
  }

  // In the footer, an alert is visible at any scroll position and moves no switch when it appears.
  const footer = (
    <>
      <ReminderAlerts />
      {canAddReminder(reminders) ? (
        <Button icon="plus" {...addAction} />
      ) : (
        <Text variant="caption" color="textSecondary" scaleRole="control" align="center">
          {t('reminders.limit.footer', { max: MAX_REMINDER_COUNT })}
        </Text>
      )}
    </>
  );
  const countText = t('reminders.count', { used: reminders.length, max: MAX_REMINDER_COUNT });

  return (
    <ScrollScreen header={<BackHeader title={t('reminders.title')} subtitle={countText} />} footer={footer}>
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
      <ExactTimingCard />
    </ScrollScreen>
  );
}
