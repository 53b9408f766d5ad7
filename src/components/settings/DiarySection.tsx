import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../design-system';
import { isCategoryVisible } from '../../domain/targets';
import { useDiaryState } from '../../providers/DiaryProvider';
import { areNotificationsBlocked, countActiveReminders } from '../../store/remindersSlice';

function useReminderSummary(): string {
  const { t } = useTranslation();
  const count = useDiaryState(countActiveReminders);
  const isBlocked = useDiaryState(areNotificationsBlocked);
  if (isBlocked) {
    return t('settings.notificationsOff');
  }
  return count === 0 ? t('settings.noActiveReminders') : t('settings.activeReminders', { count });
}

export function DiarySection() {
  const { t } = useTranslation();
  const reminderSummary = useReminderSummary();
  const activeCategoryCount = useDiaryState(({ categories }) => categories.filter(isCategoryVisible).length);

  return (
    <ListGroup title={t('settings.diary')}>
      <ListRow
        icon="target"
        title={t('settings.manageCategories')}
        value={String(activeCategoryCount)}
        onPress={() => router.navigate('/categories')}
      />
      <ListRow icon="apple" title={t('settings.manageFoods')} onPress={() => router.navigate('/foods')} />
      <ListRow
        icon="bell"
        title={t('reminders.title')}
        value={reminderSummary}
        onPress={() => router.navigate('/reminders')}
      />
    </ListGroup>
  );
}
