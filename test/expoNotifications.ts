const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/**
 * The factory of `jest.mock('expo-notifications')`. The enum values are copied from the library,
 * which cannot be imported under the Android preset: it has no mock of the channel module.
 */
export function createExpoNotificationsMock() {
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
    SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
    getPermissionsAsync: jest.fn(async () => GRANTED),
    requestPermissionsAsync: jest.fn(async () => GRANTED),
    getExactAlarmPermissionsAsync: jest.fn(async () => GRANTED),
    requestExactAlarmPermissionsAsync: jest.fn(async () => GRANTED),
    getNotificationChannelAsync: jest.fn(async () => null),
    setNotificationChannelAsync: jest.fn(async () => null),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
    cancelScheduledNotificationAsync: jest.fn(async () => {}),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}
