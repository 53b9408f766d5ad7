import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { DAYS_PER_WEEK } from '../domain/dates';
import { getNotificationId, parseTime } from '../domain/reminders';
import type { PermissionStatus } from '../domain/types';
import type { ReminderScheduler } from './types';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Converts 1 = Monday to the trigger's 1 = Sunday. */
function toTriggerWeekday(weekday: number): number {
  return (weekday % DAYS_PER_WEEK) + 1;
}

/** Creates the Android channel, or renames it. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function isChannelBlocked(): Promise<boolean> {
  const channel =
    Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Reads `status`, because on Android `granted` can stay true while the app's notifications are off. */
async function toPermissionStatus({
  status,
}: Notifications.NotificationPermissionsStatus): Promise<PermissionStatus> {
  if (status === Notifications.PermissionStatus.UNDETERMINED) {
    return 'unknown';
  }
  return status === Notifications.PermissionStatus.GRANTED && !(await isChannelBlocked())
    ? 'granted'
    : 'denied';
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

async function cancel(notificationIds: readonly string[]): Promise<void> {
  await Promise.all(notificationIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
}

export const deviceReminderScheduler: ReminderScheduler = {
  getPermissionStatus,
  cancel,
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
  dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),

  async requestPermission(channelName) {
    // Android 13 shows no prompt until a channel exists.
    await saveChannel(channelName);
    if ((await getPermissionStatus()) === 'granted') {
      return 'granted';
    }
    const response = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return (await toPermissionStatus(response)) === 'granted' ? 'granted' : 'denied';
  },

  async schedule({ id, time, weekdays }, { title, body, channelName }) {
    const notificationIds = weekdays.map((weekday) => getNotificationId(id, weekday));
    await saveChannel(channelName);
    try {
      for (const weekday of weekdays) {
        await Notifications.scheduleNotificationAsync({
          identifier: getNotificationId(id, weekday),
          content: { title, body, sound: true },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
            channelId: CHANNEL_ID,
            weekday: toTriggerWeekday(weekday),
            ...parseTime(time),
          },
        });
      }
    } catch (error) {
      await cancel(notificationIds);
      throw error;
    }
    return notificationIds;
  },

  addResponseListener(listener) {
    function handleResponse(): void {
      // The last response is kept until it is cleared, and would reach the next listener again.
      Notifications.clearLastNotificationResponse();
      listener();
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    if (Notifications.getLastNotificationResponse()) {
      handleResponse();
    }
    return () => subscription.remove();
  },

  async getExactAlarmStatus() {
    if (Platform.OS !== 'android') {
      return 'unavailable';
    }
    const { granted, canAskAgain } = await Notifications.getExactAlarmPermissionsAsync();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'denied' : 'unavailable';
  },

  async requestExactAlarmPermission() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },
};

// A reminder that is due while the app is open is shown too.
Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
