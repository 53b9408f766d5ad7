import { getNameComparisonKey, getNameLength } from './names';
import type { Food } from './types';

export const MAX_FOOD_NAME_LENGTH = 40;

export type FoodNameError =
  { type: 'empty' } | { type: 'tooLong' } | { type: 'duplicate'; existingFood: Food };

/**
 * Checks `name` against `otherFoods`, the other foods of its category, archived ones included.
 * `listNames` returns every name of a food: both translations for a built-in that was not renamed.
 */
export function validateFoodName(
  name: string,
  otherFoods: readonly Food[],
  listNames: (food: Food) => readonly string[],
): FoodNameError | null {
  const nameLength = getNameLength(name);
  if (nameLength === 0) {
    return { type: 'empty' };
  }
  if (nameLength > MAX_FOOD_NAME_LENGTH) {
    return { type: 'tooLong' };
  }
  const comparisonKey = getNameComparisonKey(name);
  const existingFood = otherFoods.find((food) =>
    listNames(food).some((otherName) => getNameComparisonKey(otherName) === comparisonKey),
  );
  return existingFood ? { type: 'duplicate', existingFood } : null;
}
