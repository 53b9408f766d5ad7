import { findReminder } from '../domain/reminders';
import type { Language, Reminder } from '../domain/types';
import { translationsByLanguage } from '../locales/i18n';
import type { SliceContext } from './types';

/** Keeps the system's schedules equal to the stored reminders. Its async functions must run one at a time. */
export function createReminderScheduling({
  reminderScheduler,
  clock,
  getState,
  setState,
  commitChanges,
}: SliceContext) {
  let language: Language = 'en';
  /** The serialized device conditions of the last rebuild; null when the schedules must be rebuilt. */
  let scheduledConditions: string | null = null;

  /** Writes only a real change, so that a rebuild at launch normally writes nothing. */
  function updateReminder(id: string, changes: Partial<Reminder>): void {
    const { reminders } = getState();
    const updatedReminders = reminders.map((reminder) =>
      reminder.id === id ? { ...reminder, ...changes } : reminder,
    );
    if (JSON.stringify(updatedReminders) !== JSON.stringify(reminders)) {
      commitChanges({ reminders: updatedReminders });
    }
  }

  /** Expects no pending notification of reminder `id`. A reminder that cannot be scheduled is disabled. */
  async function scheduleReminder(id: string): Promise<void> {
    const reminder = findReminder(getState().reminders, id);
    if (!reminder?.enabled || getState().isPermissionMissing) {
      updateReminder(id, { notificationIds: [] });
      return;
    }
    const { defaultLabel, notification } = translationsByLanguage[language].reminders;
    try {
      const texts = { ...notification, title: reminder.label || defaultLabel };
      updateReminder(id, { notificationIds: await reminderScheduler.schedule(reminder, texts) });
    } catch {
      updateReminder(id, { enabled: false, notificationIds: [] });
      setState({ reminderFailure: 'scheduling' });
    }
  }

  /** Reads the permissions into the state, and returns everything that scheduled notifications depend on. */
  async function readConditions(): Promise<string> {
    const isPermissionMissing = (await reminderScheduler.getPermissionStatus()) !== 'granted';
    const exactAlarmStatus = await reminderScheduler.getExactAlarmStatus();
    setState({ isPermissionMissing, exactAlarmStatus });
    // A check can clear a stored refusal but never stores one: Android reports `denied` before any prompt.
    if (!isPermissionMissing && getState().settings.notificationPermission === 'denied') {
      getState().updateSettings({ notificationPermission: 'granted' });
    }
    return JSON.stringify([language, clock.getTimeZone(), isPermissionMissing, exactAlarmStatus]);
  }

  /** Resolves to true when it rebuilt. A needless rebuild could drop an alarm that Android has delayed. */
  async function rebuildIfOutdated(): Promise<boolean> {
    const conditions = await readConditions();
    if (conditions === scheduledConditions) {
      return false;
    }
    await reminderScheduler.cancelAll();
    if (getState().reminderFailure === 'update') {
      setState({ reminderFailure: null });
    }
    for (const { id } of getState().reminders) {
      await scheduleReminder(id);
    }
    scheduledConditions = conditions;
    return true;
  }

  /** Resolves to true when notifications may be shown. */
  async function requestPermission(): Promise<boolean> {
    try {
      const { channelName } = translationsByLanguage[language].reminders.notification;
      const notificationPermission = await reminderScheduler.requestPermission(channelName);
      setState({ isPermissionMissing: notificationPermission !== 'granted' });
      getState().updateSettings({ notificationPermission });
      return notificationPermission === 'granted';
    } catch {
      setState({ reminderFailure: 'scheduling' });
      return false;
    }
  }

  return {
    rebuildIfOutdated,

    /** Sets the language of the notifications that are scheduled from now on. */
    setLanguage(nextLanguage: Language): void {
      language = nextLanguage;
    },

    invalidateSchedules(): void {
      scheduledConditions = null;
    },

    /** Replaces the notifications of reminder `id`, which is enabled only if `shouldEnable` and permitted. */
    async rescheduleReminder(id: string, shouldEnable: boolean): Promise<void> {
      const reminder = findReminder(getState().reminders, id);
      if (!reminder) {
        return;
      }
      updateReminder(id, { enabled: shouldEnable && (await requestPermission()) });
      const hasRebuilt = await rebuildIfOutdated();
      if (!hasRebuilt) {
        await reminderScheduler.cancel(reminder.notificationIds);
        await scheduleReminder(id);
      }
    },
  };
}
