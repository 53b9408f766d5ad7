import { findItemByName, validateNameLength, type NameLengthError } from './names';
import type { Food } from './types';

export const MAX_FOOD_NAME_LENGTH = 40;

export type FoodNameError = NameLengthError | { type: 'duplicate'; existingFood: Food };

/**
 * Checks `name` against `otherFoods`, the other foods of its category, archived ones included.
 * `listNames` returns every name of a food: both translations for a built-in that was not renamed.
 */
export function validateFoodName(
  name: string,
  otherFoods: readonly Food[],
  listNames: (food: Food) => readonly string[],
): FoodNameError | null {
  const existingFood = findItemByName([name], otherFoods, listNames);
  return (
    validateNameLength(name, MAX_FOOD_NAME_LENGTH) ??
    (existingFood ? { type: 'duplicate', existingFood } : null)
  );
}
