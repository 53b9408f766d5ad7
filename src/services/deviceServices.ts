import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo, Alert, Linking, Share } from 'react-native';

import { createClock } from './clock';
import { deviceReminderScheduler } from './deviceReminderScheduler';
import { DeviceTimePicker } from './DeviceTimePicker';
import type { ConfirmationOptions, Services } from './types';

function showConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
}: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const deviceServices: Services = {
  storage: AsyncStorage,
  clock: createClock(
    () => new Date(),
    () => getCalendars()[0].timeZone ?? 'UTC',
  ),
  reminderScheduler: deviceReminderScheduler,
  createId: randomUUID,
  showConfirmation,
  async shareText(text) {
    await Share.share({ message: text });
  },
  openSystemSettings: () => Linking.openSettings(),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  TimePicker: DeviceTimePicker,
  AdBanner: null,
};
