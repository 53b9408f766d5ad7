const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** The factory of `jest.mock('expo-notifications')`: the library's own enums, and a mock of each function in use. */
export function createExpoNotificationsMock() {
  const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes } =
    jest.requireActual('expo-notifications');
  return {
    AndroidImportance,
    PermissionStatus,
    SchedulableTriggerInputTypes,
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
