import { findReminder, upsertReminder, type ReminderFields } from '../domain/reminders';
import type { Language, Reminder } from '../domain/types';
import type { ExactAlarmStatus } from '../services/types';
import { createReminderScheduling } from './reminderScheduling';
import { createTaskQueue } from './taskQueue';
import type { ActionsOf, DiaryState, SliceContext } from './types';

export interface RemindersSlice {
  /** Ordered by time. */
  reminders: readonly Reminder[];
  /** True when the last check found the notification permission not granted. */
  isPermissionMissing: boolean;
  exactAlarmStatus: ExactAlarmStatus;
  /** `scheduling`: a reminder was disabled. `update`: the schedules may differ from the reminders until a rebuild. */
  reminderFailure: 'scheduling' | 'update' | null;
  /**
   * Rebuilds all schedules at its first call, and later when `language`, the time zone or a
   * permission has changed. Does nothing until the diary has loaded.
   */
  syncReminders(language: Language): Promise<void>;
  /** Stores reminder `id` at once, then schedules it. Enabling requests the permission. Throws for invalid `fields`. */
  saveReminder(id: string, fields: ReminderFields): Promise<void>;
  deleteReminder(id: string): Promise<void>;
  requestExactAlarmPermission(): Promise<void>;
  /** Removes all notifications, then runs `eraseAllData`. When it rejects, the reminders are scheduled again. */
  eraseDataAndNotifications(): Promise<void>;
}

/** An enabled reminder is inactive while the permission is revoked, and resumes when it is granted again. */
export function isReminderActive({ isPermissionMissing }: DiaryState, { enabled }: Reminder): boolean {
  return enabled && !isPermissionMissing;
}

export function countActiveReminders(state: DiaryState): number {
  return state.reminders.filter((reminder) => isReminderActive(state, reminder)).length;
}

/** True after a refused request, and after a revocation that affects a reminder. */
export function areNotificationsBlocked({ isPermissionMissing, settings, reminders }: DiaryState): boolean {
  return (
    isPermissionMissing &&
    (settings.notificationPermission === 'denied' || reminders.some(({ enabled }) => enabled))
  );
}

export function createRemindersSlice(context: SliceContext): ActionsOf<RemindersSlice> {
  const { reminderScheduler, getState, setState, commitChanges } = context;
  const scheduling = createReminderScheduling(context);
  const runTask = createTaskQueue();

  /** Never rejects: a failure is reported in the state, and the next sync rebuilds everything. */
  function runSchedulingTask(task: () => Promise<unknown>): Promise<void> {
    return runTask(async () => {
      if (getState().launchStatus !== 'ready') {
        return;
      }
      try {
        await task();
      } catch {
        scheduling.invalidateSchedules();
        setState({ reminderFailure: 'update' });
      }
    });
  }

  return {
    syncReminders(language) {
      scheduling.setLanguage(language);
      return runSchedulingTask(scheduling.rebuildIfOutdated);
    },

    saveReminder(id, fields) {
      const { reminders, isPermissionMissing } = getState();
      // The reminder stays off while the permission prompt is open.
      const enabled = fields.enabled && !isPermissionMissing;
      commitChanges({ reminders: upsertReminder(reminders, id, { ...fields, enabled }) });
      setState({ reminderFailure: null });
      return runSchedulingTask(() => scheduling.rescheduleReminder(id, fields.enabled));
    },

    deleteReminder: (id) =>
      runSchedulingTask(async () => {
        const { reminders } = getState();
        const deletedReminder = findReminder(reminders, id);
        if (deletedReminder) {
          commitChanges({ reminders: reminders.filter((reminder) => reminder !== deletedReminder) });
          setState({ reminderFailure: null });
          await reminderScheduler.cancel(deletedReminder.notificationIds);
          await scheduling.rebuildIfOutdated();
        }
      }),

    requestExactAlarmPermission: () =>
      runSchedulingTask(async () => {
        await reminderScheduler.requestExactAlarmPermission();
        await scheduling.rebuildIfOutdated();
      }),

    async eraseDataAndNotifications() {
      try {
        // Notifications go first: once the data is erased, no page is left to retry from.
        await runTask(async () => {
          scheduling.invalidateSchedules();
          await reminderScheduler.cancelAll();
          await reminderScheduler.dismissDeliveredNotifications();
          await getState().eraseAllData();
        });
      } catch (error) {
        await runSchedulingTask(scheduling.rebuildIfOutdated);
        throw error;
      }
    },
  };
}
