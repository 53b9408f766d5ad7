import { findCategory } from './categories';
import { applyChanges } from './changes';
import type { Category, Entry, Food, FoodChanges, FoodsById, UserFoods } from './types';

/** The catalog has no creation time, so built-in foods carry the epoch. */
const BUILT_IN_CREATED_AT = new Date(0).toISOString();

export function mergeFoods(
  catalog: readonly Pick<Food, 'id' | 'categoryId'>[],
  { customFoods, builtInOverrides }: UserFoods,
): FoodsById {
  const builtInFoods = catalog.map(({ id, categoryId }): Food => ({
    id,
    categoryId,
    nameKey: id,
    name: '',
    servingNote: null,
    builtIn: true,
    archived: false,
    createdAt: BUILT_IN_CREATED_AT,
    ...builtInOverrides[id],
  }));
  return new Map([...builtInFoods, ...customFoods].map((food) => [food.id, food]));
}

/** Returns every food of `categoryId`, archived ones included. */
export function listCategoryFoods(foodsById: FoodsById, categoryId: string): Food[] {
  return [...foodsById.values()].filter((food) => food.categoryId === categoryId);
}

/** Returns the foods of `categoryId` that can be logged. */
export function listAvailableFoods(foodsById: FoodsById, categoryId: string): Food[] {
  return listCategoryFoods(foodsById, categoryId).filter((food) => !food.archived);
}

/** A few matches tell the user where a food counts without burying the option to create one. */
const MAX_OTHER_CATEGORY_MATCHES = 3;

/** Returns the search `matches` that can be logged: those of `categoryId`, then the best of other categories. */
export function listLoggableMatches(
  matches: readonly Food[],
  categories: readonly Category[],
  categoryId: string,
): Food[] {
  const availableFoods = matches.filter((food) => !food.archived);
  const otherFoods = availableFoods.filter(
    (food) => food.categoryId !== categoryId && findCategory(categories, food.categoryId)?.archived === false,
  );
  return [
    ...availableFoods.filter((food) => food.categoryId === categoryId),
    ...otherFoods.slice(0, MAX_OTHER_CATEGORY_MATCHES),
  ];
}

/** An archived built-in is shown to the user as hidden. */
export function getArchivedStatus({ builtIn }: Food): 'hidden' | 'archived' {
  return builtIn ? 'hidden' : 'archived';
}

export function applyFoodChanges(userFoods: UserFoods, food: Food, changes: FoodChanges): UserFoods {
  const { customFoods, builtInOverrides } = userFoods;
  if (food.builtIn) {
    const override = applyChanges(builtInOverrides[food.id] ?? {}, changes);
    return { customFoods, builtInOverrides: { ...builtInOverrides, [food.id]: override } };
  }
  return {
    customFoods: customFoods.map((other) => (other.id === food.id ? applyChanges(other, changes) : other)),
    builtInOverrides,
  };
}

/**
 * Removes the foods of a deleted category. A built-in returns to its catalog category. A custom
 * food that `remainingEntries` still names is archived in the last such entry's category, to keep its name.
 */
export function removeFoodsOfCategory(
  { customFoods, builtInOverrides }: UserFoods,
  deletedCategoryId: string,
  remainingEntries: readonly Entry[],
): UserFoods {
  const categoryIdsByFoodId = new Map(remainingEntries.map((entry) => [entry.foodId, entry.categoryId]));
  return {
    customFoods: customFoods.flatMap((food) => {
      if (food.categoryId !== deletedCategoryId) {
        return [food];
      }
      const categoryId = categoryIdsByFoodId.get(food.id);
      return categoryId ? [{ ...food, categoryId, archived: true }] : [];
    }),
    builtInOverrides: Object.fromEntries(
      Object.entries(builtInOverrides).map(([foodId, override]) => {
        const { categoryId, ...otherChanges } = override;
        return [foodId, categoryId === deletedCategoryId ? otherChanges : override];
      }),
    ),
  };
}
