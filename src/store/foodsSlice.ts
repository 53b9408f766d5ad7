import { findCategory } from '../domain/categories';
import { listAllEntries } from '../domain/entries';
import { applyFoodChanges } from '../domain/foods';
import { normalizeName } from '../domain/names';
import type { Food, FoodChanges, FoodsById, UserFoods } from '../domain/types';
import { loadAllMonths } from './monthLoading';
import type { ActionsOf, SliceContext } from './types';

export interface FoodsSlice {
  userFoods: UserFoods;
  /** The catalog merged with `userFoods`, archived foods included. */
  foodsById: FoodsById;
  createFood(fields: Pick<Food, 'categoryId' | 'name' | 'servingNote'>): Food;
  updateFood(foodId: string, changes: FoodChanges): void;
  /**
   * Deletes a custom food that no entry names, and archives any other food.
   * Rejects, changing nothing, when a month cannot be read.
   */
  removeFood(foodId: string): Promise<'deleted' | 'archived'>;
}

export function createFoodsSlice(context: SliceContext): ActionsOf<FoodsSlice> {
  const { clock, createId, getState, commitChanges, writeQueue, runStorageTask } = context;

  function getFood(foodId: string): Food {
    const food = getState().foodsById.get(foodId);
    if (!food) {
      throw new RangeError(`foodId ${foodId} does not exist`);
    }
    return food;
  }

  function assertCategoryExists(categoryId: string): void {
    if (!findCategory(getState().categories, categoryId)) {
      throw new RangeError(`categoryId ${categoryId} does not exist`);
    }
  }

  function updateFood(foodId: string, changes: FoodChanges): void {
    if (changes.categoryId !== undefined) {
      assertCategoryExists(changes.categoryId);
    }
    commitChanges({ userFoods: applyFoodChanges(getState().userFoods, getFood(foodId), changes) });
  }

  return {
    createFood({ categoryId, name, servingNote }) {
      assertCategoryExists(categoryId);
      const food: Food = {
        id: createId(),
        categoryId,
        nameKey: null,
        name: normalizeName(name),
        servingNote,
        builtIn: false,
        archived: false,
        createdAt: clock.getCurrentTime().toISOString(),
      };
      const { userFoods } = getState();
      commitChanges({ userFoods: { ...userFoods, customFoods: [...userFoods.customFoods, food] } });
      return food;
    },

    updateFood,

    removeFood: (foodId) =>
      runStorageTask(async () => {
        const { builtIn } = getFood(foodId);
        if (!builtIn) {
          await loadAllMonths(context);
        }
        // While a month write is pending, the stored month can still name the food.
        const areMonthsSaved = await writeQueue.flushKeys();
        const { userFoods, entriesByMonth } = getState();
        if (
          builtIn ||
          !areMonthsSaved ||
          listAllEntries(entriesByMonth).some((entry) => entry.foodId === foodId)
        ) {
          updateFood(foodId, { archived: true });
          return 'archived';
        }
        const customFoods = userFoods.customFoods.filter((food) => food.id !== foodId);
        commitChanges({ userFoods: { ...userFoods, customFoods }, undoStack: [] });
        return 'deleted';
      }),
  };
}
