import { catalogFoods } from '../content/foodCatalog';
import { mergeFoods } from '../domain/foods';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { UserFoods } from '../domain/types';
import type { DiaryActions, DiaryState } from './types';

export const NO_USER_FOODS: UserFoods = { customFoods: [], builtInOverrides: {} };

/** Returns the state of a diary with nothing stored, as before launch and after an erase. */
export function createEmptyState(): Omit<
  DiaryState,
  | keyof DiaryActions
  | 'launchStatus'
  | 'currentDate'
  | 'timeZone'
  | 'isPermissionMissing'
  | 'exactAlarmStatus'
> {
  return {
    settings: DEFAULT_SETTINGS,
    categories: [],
    userFoods: NO_USER_FOODS,
    foodsById: mergeFoods(catalogFoods, NO_USER_FOODS),
    reminders: [],
    reminderFailure: null,
    entriesByMonth: {},
    unloadedMonths: {},
    hasWriteFailed: false,
    recoveredKeys: [],
    dateSelection: null,
    undoStack: [],
    isUndoTimerPaused: false,
  };
}
