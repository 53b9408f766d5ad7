import { getNotificationId } from '../../src/domain/reminders';
import type { PermissionStatus } from '../../src/domain/types';
import type { ExactAlarmStatus, NotificationTexts, ReminderScheduler } from '../../src/services/types';

export interface ScheduledNotification extends NotificationTexts {
  id: string;
  time: string;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
}

type AsyncMethod = Exclude<keyof ReminderScheduler, 'addResponseListener'>;

interface FakeSchedulerSettings {
  permissionStatus: PermissionStatus;
  /** The user's answer to the prompt, which is shown only while `permissionStatus` is unknown. */
  promptResult: 'granted' | 'denied';
  exactAlarmStatus: ExactAlarmStatus;
  /** These methods reject without any effect. */
  failingMethods: AsyncMethod[];
  /** Runs before each call takes effect; the call waits for it. */
  interceptCall?: (method: AsyncMethod) => void | Promise<void>;
}

export interface FakeReminderScheduler extends ReminderScheduler, FakeSchedulerSettings {
  /** Keeps duplicates, so that a missing cancellation shows. */
  scheduledNotifications: ScheduledNotification[];
  deliveredNotifications: ScheduledNotification[];
  readonly calls: AsyncMethod[];
  /** Without a listener the tap waits for the next one, as the tap that launches the app does. */
  tapNotification(): void;
}

export function createFakeReminderScheduler(
  settings: Partial<FakeSchedulerSettings> = {},
): FakeReminderScheduler {
  const responseListeners = new Set<() => void>();
  let hasPendingResponse = false;

  async function beginCall(method: AsyncMethod): Promise<void> {
    scheduler.calls.push(method);
    await scheduler.interceptCall?.(method);
    if (scheduler.failingMethods.includes(method)) {
      throw new Error(`injected failure of ${method}`);
    }
  }

  const scheduler: FakeReminderScheduler = {
    permissionStatus: 'unknown',
    promptResult: 'granted',
    exactAlarmStatus: 'unavailable',
    failingMethods: [],
    scheduledNotifications: [],
    deliveredNotifications: [],
    calls: [],
    ...settings,

    async getPermissionStatus() {
      await beginCall('getPermissionStatus');
      return scheduler.permissionStatus;
    },

    async requestPermission() {
      await beginCall('requestPermission');
      if (scheduler.permissionStatus === 'unknown') {
        scheduler.permissionStatus = scheduler.promptResult;
      }
      return scheduler.permissionStatus;
    },

    async schedule({ id, time, weekdays }, texts) {
      await beginCall('schedule');
      const notifications = weekdays.map((weekday) => ({
        id: getNotificationId(id, weekday),
        time,
        weekday,
        ...texts,
      }));
      scheduler.scheduledNotifications.push(...notifications);
      return notifications.map((notification) => notification.id);
    },

    async cancel(notificationIds) {
      await beginCall('cancel');
      scheduler.scheduledNotifications = scheduler.scheduledNotifications.filter(
        ({ id }) => !notificationIds.includes(id),
      );
    },

    async cancelAll() {
      await beginCall('cancelAll');
      scheduler.scheduledNotifications = [];
    },

    async dismissDeliveredNotifications() {
      await beginCall('dismissDeliveredNotifications');
      scheduler.deliveredNotifications = [];
    },

    async getExactAlarmStatus() {
      await beginCall('getExactAlarmStatus');
      return scheduler.exactAlarmStatus;
    },

    async requestExactAlarmPermission() {
      await beginCall('requestExactAlarmPermission');
      scheduler.exactAlarmStatus = scheduler.promptResult;
    },

    addResponseListener(listener) {
      responseListeners.add(listener);
      if (hasPendingResponse) {
        scheduler.tapNotification();
      }
      return () => responseListeners.delete(listener);
    },

    tapNotification() {
      hasPendingResponse = responseListeners.size === 0;
      responseListeners.forEach((listener) => listener());
    },
  };
  return scheduler;
}
