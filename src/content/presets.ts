import type { BuiltInCategoryId, Language, TargetSetting } from '../domain/types';
import presetRecords from './data/presets.json';

const PRESET_IDS = ['balanced', 'mediterranean', 'plant-based', 'gentle-start'] as const;
export type PresetId = (typeof PRESET_IDS)[number];

export interface Preset {
  id: PresetId;
  targets: Record<BuiltInCategoryId, TargetSetting>;
}

export interface PresetText {
  name: string;
  /** One short line. */
  summary: string;
  /** Two or three sentences on the sources of the targets. */
  basis: string;
}

function getPresetTargets(presetId: PresetId): Preset['targets'] {
  return presetRecords[presetId].targets as Preset['targets'];
}

export const presets: readonly Preset[] = PRESET_IDS.map((id) => ({ id, targets: getPresetTargets(id) }));

export const defaultTargets = getPresetTargets('balanced');

export function getPresetText(presetId: PresetId, language: Language): PresetText {
  return presetRecords[presetId][language];
}
