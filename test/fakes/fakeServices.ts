import type { ConfirmationOptions, Services } from '../../src/services/types';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './fakeReminderScheduler';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { FakeTimePicker } from './FakeTimePicker';
import { createSequentialId } from './records';

export interface FakeServices extends Services {
  storage: FakeStorage;
  clock: FakeClock;
  reminderScheduler: FakeReminderScheduler;
  /** The options of every showConfirmation call. */
  readonly confirmations: ConfirmationOptions[];
  /** The value that showConfirmation resolves to. */
  confirmationResult: boolean;
  readonly sharedTexts: string[];
  systemSettingsOpenCount: number;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const services: FakeServices = {
    storage: createFakeStorage(),
    clock: createFakeClock(),
    reminderScheduler: createFakeReminderScheduler(),
    createId: createSequentialId,
    confirmations: [],
    confirmationResult: true,
    async showConfirmation(options) {
      services.confirmations.push(options);
      return services.confirmationResult;
    },
    sharedTexts: [],
    async shareText(text) {
      services.sharedTexts.push(text);
    },
    systemSettingsOpenCount: 0,
    async openSystemSettings() {
      services.systemSettingsOpenCount += 1;
    },
    isScreenReaderEnabled: async () => false,
    TimePicker: FakeTimePicker,
    AdBanner: null,
    ...overrides,
  };
  return services;
}
