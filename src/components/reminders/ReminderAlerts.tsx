import { useTranslation } from 'react-i18next';

import { Callout } from '../../design-system';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useServices } from '../../providers/ServicesProvider';
import { areNotificationsBlocked } from '../../store/remindersSlice';

/** Explains why reminders do not fire; renders nothing while they do. */
export function ReminderAlerts() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { openSystemSettings } = useServices();
  const { syncReminders } = useDiaryActions();
  const isBlocked = useDiaryState(areNotificationsBlocked);
  const failure = useDiaryState((state) => state.reminderFailure);
  const retryAction = { label: t('common.retry'), onPress: () => void syncReminders(language) };

  return (
    <>
      {isBlocked && (
        <Callout
          tone="error"
          scaleRole="control"
          icon="bell-off"
          message={t('reminders.permissionDenied')}
          action={{ label: t('reminders.openSystemSettings'), onPress: () => void openSystemSettings() }}
          actionPosition="below"
        />
      )}
      {failure && (
        <Callout
          tone="error"
          scaleRole="control"
          message={t(`reminders.failures.${failure}`)}
          action={failure === 'update' ? retryAction : undefined}
        />
      )}
    </>
  );
}
