import type { Settings } from './types';

export const DEFAULT_SETTINGS: Settings = {
  onboardingDone: false,
  disclaimerAccepted: false,
  theme: 'system',
  // The first advance selects index 0.
  lastTipIndex: -1,
  notificationPermission: 'unknown',
  longPressHintShown: false,
};
