import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus as SystemPermissionStatus,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationBehavior,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { DAYS_PER_WEEK } from '../domain/dates';
import { getNotificationId, parseTime } from '../domain/reminders';
import type { PermissionStatus } from '../domain/types';
import type { ReminderScheduler } from './types';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR: NotificationBehavior = {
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
    await setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: AndroidImportance.HIGH,
    });
  }
}

async function isChannelBlocked(): Promise<boolean> {
  const channel = Platform.OS === 'android' ? await getNotificationChannelAsync(CHANNEL_ID) : null;
  return channel?.importance === AndroidImportance.NONE;
}

/** Reads `status`, because on Android `granted` can stay true while the app's notifications are off. */
async function toPermissionStatus({ status }: NotificationPermissionsStatus): Promise<PermissionStatus> {
  if (status === SystemPermissionStatus.UNDETERMINED) {
    return 'unknown';
  }
  return status === SystemPermissionStatus.GRANTED && !(await isChannelBlocked()) ? 'granted' : 'denied';
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return toPermissionStatus(await getPermissionsAsync());
}

async function cancelNotifications(notificationIds: readonly string[]): Promise<void> {
  await Promise.all(notificationIds.map((id) => cancelScheduledNotificationAsync(id)));
}

export const deviceReminderScheduler: ReminderScheduler = {
  getPermissionStatus,
  cancel: cancelNotifications,
  cancelAll: () => cancelAllScheduledNotificationsAsync(),
  dismissDeliveredNotifications: () => dismissAllNotificationsAsync(),

  async requestPermission(channelName) {
    // Android 13 shows no prompt until a channel exists.
    await saveChannel(channelName);
    if ((await getPermissionStatus()) === 'granted') {
      return 'granted';
    }
    const response = await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return (await toPermissionStatus(response)) === 'granted' ? 'granted' : 'denied';
  },

  async schedule({ id, time, weekdays }, { title, body, channelName }) {
    const notificationIds = weekdays.map((weekday) => getNotificationId(id, weekday));
    await saveChannel(channelName);
    try {
      for (const weekday of weekdays) {
        await scheduleNotificationAsync({
          identifier: getNotificationId(id, weekday),
          content: { title, body, sound: true },
          trigger: {
            type: SchedulableTriggerInputTypes.WEEKLY,
            channelId: CHANNEL_ID,
            weekday: toTriggerWeekday(weekday),
            ...parseTime(time),
          },
        });
      }
    } catch (error) {
      await cancelNotifications(notificationIds);
      throw error;
    }
    return notificationIds;
  },

  addResponseListener(listener) {
    function handleResponse(): void {
      // The last response is kept until it is cleared, and would reach the next listener again.
      clearLastNotificationResponse();
      listener();
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    if (getLastNotificationResponse()) {
      handleResponse();
    }
    return () => subscription.remove();
  },

  async getExactAlarmStatus() {
    if (Platform.OS !== 'android') {
      return 'unavailable';
    }
    const { granted, canAskAgain } = await getExactAlarmPermissionsAsync();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'denied' : 'unavailable';
  },

  async requestExactAlarmPermission() {
    await requestExactAlarmPermissionsAsync();
  },
};

// A reminder that is due while the app is open is shown too.
setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
