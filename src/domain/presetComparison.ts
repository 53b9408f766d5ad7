import type { BuiltInTargets } from './categories';
import { isSameTarget } from './targets';
import type { Category, TargetSetting } from './types';

export interface TargetComparison {
  /** Holds the current setting. */
  category: Category;
  presetTarget: TargetSetting;
  isChanged: boolean;
}

/** Compares each built-in with `targets`; custom categories are left out. */
export function compareTargets(categories: readonly Category[], targets: BuiltInTargets): TargetComparison[] {
  return categories.flatMap((category) => {
    const presetTarget = category.nameKey && targets[category.nameKey];
    return presetTarget ? [{ category, presetTarget, isChanged: !isSameTarget(category, presetTarget) }] : [];
  });
}

/** Returns the preset whose targets all equal the current settings. */
export function findCurrentPreset<Preset extends { targets: BuiltInTargets }>(
  categories: readonly Category[],
  presets: readonly Preset[],
): Preset | undefined {
  return presets.find(({ targets }) =>
    compareTargets(categories, targets).every(({ isChanged }) => !isChanged),
  );
}
