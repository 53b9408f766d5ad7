import type { CategoryChanges } from './categories';
import type { Category } from './types';

export type CategoryStatus = 'active' | 'hidden' | 'archived';

/** Makes a hidden or an archived category active. */
export const RESTORE_CATEGORY_CHANGES: CategoryChanges = { active: true, archived: false };

export function getCategoryStatus({ active, archived }: Category): CategoryStatus {
  if (archived) {
    return 'archived';
  }
  return active ? 'active' : 'hidden';
}
