import { findCategory } from './categories';
import type { Category, Entry, Food, FoodsById } from './types';

export interface ResolvedDishPart {
  category: Category;
  /** Null when the dish names no food for this part, or the user has hidden it. */
  food: Food | null;
  servings: number;
}

/**
 * Applies the user's food list to the bundled `parts` of a dish. A moved food takes its part to its
 * new category. A food that is hidden, or whose category is archived, leaves an unnamed part in the
 * bundled category.
 */
export function resolveDishParts(
  parts: readonly Pick<Entry, 'categoryId' | 'foodId' | 'servings'>[],
  categories: readonly Category[],
  foodsById: FoodsById,
): ResolvedDishPart[] {
  return parts.flatMap(({ categoryId, foodId, servings }): ResolvedDishPart[] => {
    const food = foodId === null ? undefined : foodsById.get(foodId);
    const foodCategory = findCategory(categories, food?.categoryId);
    if (food && foodCategory && !food.archived && !foodCategory.archived) {
      return [{ category: foodCategory, food, servings }];
    }
    const category = findCategory(categories, categoryId);
    return category ? [{ category, food: null, servings }] : [];
  });
}
