import type { Services } from '../src/services/types';

/** Stand-ins for the system functions that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    showConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    shareText: async (text) => window.alert(text),
    // React Native for Web always reports a screen reader.
    isScreenReaderEnabled: async () => false,
  };
}
