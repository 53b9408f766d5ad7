import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../design-system';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { countActiveReminders } from '../../store/remindersSlice';

/** Offers Android's exact-alarm permission while a reminder is active. */
export function ExactTimingCard() {
  const { t } = useTranslation();
  const { requestExactAlarmPermission } = useDiaryActions();
  const status = useDiaryState((state) => state.exactAlarmStatus);
  const activeReminderCount = useDiaryState(countActiveReminders);
  if (status === 'unavailable' || activeReminderCount === 0) {
    return null;
  }

  return (
    <ListGroup>
      <ListRow
        icon="alarm-clock"
        title={t('reminders.exactTiming.title')}
        subtitle={t(`reminders.exactTiming.${status}`)}
        onPress={status === 'denied' ? () => void requestExactAlarmPermission() : undefined}
      />
    </ListGroup>
  );
}
