import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminder } from '../../test/fakes/reminderRecords';
import { deviceReminderScheduler as scheduler } from './deviceReminderScheduler';

jest.mock('expo-notifications', () => require('../../test/expoNotifications').createExpoNotificationsMock());

const TEXTS = { title: 'After lunch', body: 'Tap to open.', channelName: 'Recordatorios' };
const FRESH_ANDROID_RESPONSE = { status: 'denied', granted: false, canAskAgain: true };
const isAndroid = Platform.OS === 'android';
const [[notificationHandler]] = setNotificationHandler.mock.calls;

function getRequests() {
  return scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

beforeEach(() => jest.clearAllMocks());

describe('schedule', () => {
  it.each([
    ['Monday', 1, 2],
    ['Tuesday', 2, 3],
    ['Wednesday', 3, 4],
    ['Thursday', 4, 5],
    ['Friday', 5, 6],
    ['Saturday', 6, 7],
    ['Sunday', 7, 1],
  ])('passes %s, stored as %i, as weekday %i', async (_name, storedWeekday, expectedWeekday) => {
    await scheduler.schedule(
      createReminder({ id: 'lunch', time: '13:05', weekdays: [storedWeekday] }),
      TEXTS,
    );

    expect(getRequests()).toEqual([
      {
        identifier: `lunch:${storedWeekday}`,
        content: { title: 'After lunch', body: 'Tap to open.', sound: true },
        trigger: { type: 'weekly', channelId: 'reminders', weekday: expectedWeekday, hour: 13, minute: 5 },
      },
    ]);
  });

  it('passes Saturday and Sunday as weekdays 7 and 1', async () => {
    await scheduler.schedule(createReminder({ weekdays: [6, 7] }), TEXTS);

    expect(getRequests().map(({ trigger }) => trigger.weekday)).toEqual([7, 1]);
  });

  it('returns one id per weekday', async () => {
    const notificationIds = await scheduler.schedule(
      createReminder({ id: 'lunch', weekdays: [6, 7] }),
      TEXTS,
    );

    expect(notificationIds).toEqual(['lunch:6', 'lunch:7']);
  });

  it('cancels the earlier weekdays when a later one fails', async () => {
    scheduleNotificationAsync.mockResolvedValueOnce('lunch:1').mockRejectedValueOnce(new Error('refused'));

    await expect(scheduler.schedule(createReminder({ id: 'lunch' }), TEXTS)).rejects.toThrow('refused');

    expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith('lunch:1');
  });

  it('names the channel on Android only', async () => {
    await scheduler.schedule(createReminder(), TEXTS);

    const channel = { name: 'Recordatorios', importance: AndroidImportance.HIGH };
    expect(setNotificationChannelAsync.mock.calls).toEqual(isAndroid ? [['reminders', channel]] : []);
  });
});

describe('requestPermission', () => {
  it('prompts on a fresh install that reports denied with canAskAgain', async () => {
    getPermissionsAsync.mockResolvedValueOnce(FRESH_ANDROID_RESPONSE);

    expect(await scheduler.requestPermission('Reminders')).toBe('granted');
    expect(requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('has created the Android channel when it prompts', async () => {
    getPermissionsAsync.mockResolvedValueOnce(FRESH_ANDROID_RESPONSE);

    await scheduler.requestPermission('Reminders');

    const [promptOrder] = requestPermissionsAsync.mock.invocationCallOrder;
    const channelOrders = setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelOrders.filter((order) => order < promptOrder)).toHaveLength(isAndroid ? 1 : 0);
  });

  it('does not prompt when the permission is granted', async () => {
    await scheduler.requestPermission('Reminders');

    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each(['denied', 'undetermined'])('treats the answer %s as denied', async (status) => {
    getPermissionsAsync.mockResolvedValueOnce(FRESH_ANDROID_RESPONSE);
    requestPermissionsAsync.mockResolvedValueOnce({ status, granted: false });

    expect(await scheduler.requestPermission('Reminders')).toBe('denied');
  });
});

describe('getPermissionStatus', () => {
  it.each([
    [{ status: 'undetermined', granted: false }, 'unknown'],
    [{ status: 'granted', granted: true }, 'granted'],
    [{ status: 'denied', granted: true }, 'denied'],
  ])('maps %j to %s', async (response, expectedStatus) => {
    getPermissionsAsync.mockResolvedValueOnce(response);

    expect(await scheduler.getPermissionStatus()).toBe(expectedStatus);
  });

  it('treats a blocked channel as denied on Android only', async () => {
    getNotificationChannelAsync.mockResolvedValueOnce({
      importance: AndroidImportance.NONE,
    });

    expect(await scheduler.getPermissionStatus()).toBe(isAndroid ? 'denied' : 'granted');
  });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'unavailable'],
])('maps the exact-alarm response %j to %s on Android only', async (response, expectedStatus) => {
  getExactAlarmPermissionsAsync.mockResolvedValue(response);

  expect(await scheduler.getExactAlarmStatus()).toBe(isAndroid ? expectedStatus : 'unavailable');
});

it.each([
  ['cancelAll', 'cancelAllScheduledNotificationsAsync'],
  ['dismissDeliveredNotifications', 'dismissAllNotificationsAsync'],
  ['requestExactAlarmPermission', 'requestExactAlarmPermissionsAsync'],
])('implements %s with %s', async (methodName, libraryFunctionName) => {
  await scheduler[methodName]();

  expect(jest.requireMock('expo-notifications')[libraryFunctionName]).toHaveBeenCalledTimes(1);
});

describe('addResponseListener', () => {
  it('reports and clears the tap that launched the app', () => {
    getLastNotificationResponse.mockReturnValueOnce({ notification: {} });
    const listener = jest.fn();

    scheduler.addResponseListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a later tap', () => {
    const listener = jest.fn();
    scheduler.addResponseListener(listener);
    const [[emitResponse]] = addNotificationResponseReceivedListener.mock.calls;

    emitResponse({ notification: {} });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

it('shows a notification that arrives in the foreground', async () => {
  expect(await notificationHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});
