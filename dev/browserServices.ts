import type { Services } from '../src/services/types';
import { createFakeReminderScheduler } from '../test/fakes/fakeReminderScheduler';
import { BrowserTimePicker } from './BrowserTimePicker';

/** Fakes of the system functions that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    reminderScheduler: createFakeReminderScheduler({ permissionStatus: 'granted' }),
    TimePicker: BrowserTimePicker,
    openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
    showConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    shareText: async (text) => window.alert(text),
    // React Native for Web always reports a screen reader.
    isScreenReaderEnabled: async () => false,
  };
}
