import type { ConfirmationOptions, Services } from '../../src/services/types';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createSequentialId } from './records';

export interface FakeServices extends Services {
  storage: FakeStorage;
  clock: FakeClock;
  /** The options of every showConfirmation call. */
  readonly confirmations: ConfirmationOptions[];
  /** The value that showConfirmation resolves to. */
  confirmationResult: boolean;
  readonly sharedTexts: string[];
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const services: FakeServices = {
    storage: createFakeStorage(),
    clock: createFakeClock(),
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
    isScreenReaderEnabled: async () => false,
    AdBanner: null,
    ...overrides,
  };
  return services;
}
