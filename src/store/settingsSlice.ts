import { defaultTargets } from '../content/presets';
import { tips } from '../content/tips';
import { appendMissingBuiltIns } from '../domain/categories';
import { applyChanges } from '../domain/changes';
import type { Settings } from '../domain/types';
import type { ActionsOf, SliceContext } from './types';

export interface SettingsSlice {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
  /** Records the accepted notice and creates the built-in categories, whose targets start on the current date. */
  completeOnboarding(): void;
  advanceTip(): void;
}

export function createSettingsSlice({
  clock,
  getState,
  commitChanges,
}: SliceContext): ActionsOf<SettingsSlice> {
  function updateSettings(changes: Partial<Settings>): void {
    commitChanges({ settings: applyChanges(getState().settings, changes) });
  }

  return {
    updateSettings,

    completeOnboarding() {
      const { settings, categories, refreshCurrentDate } = getState();
      const creationTime = {
        currentDate: refreshCurrentDate(),
        createdAt: clock.getCurrentTime().toISOString(),
      };
      commitChanges({
        categories: appendMissingBuiltIns(categories, defaultTargets, creationTime),
        settings: { ...settings, onboardingDone: true, disclaimerAccepted: true },
      });
    },

    advanceTip: () => updateSettings({ lastTipIndex: (getState().settings.lastTipIndex + 1) % tips.length }),
  };
}
