import { findCategory } from '../domain/categories';
import { listAllEntries, spliceEntries } from '../domain/entries';
import { listCategoryFoods, removeFoodsOfCategory } from '../domain/foods';
import { loadAllMonths } from './monthLoading';
import type { DiaryChanges } from './persistence';
import type { DiaryState, SliceContext } from './types';

export interface CategoryContents {
  entryCount: number;
  foodCount: number;
}

function planDeletion({ entriesByMonth, userFoods }: DiaryState, categoryId: string) {
  const entries = listAllEntries(entriesByMonth);
  const remainingEntries = entries.filter((entry) => entry.categoryId !== categoryId);
  return {
    deletedEntries: entries.filter((entry) => entry.categoryId === categoryId),
    remainingFoods: removeFoodsOfCategory(userFoods, categoryId, remainingEntries),
  };
}

export async function countCategoryContents(
  context: SliceContext,
  categoryId: string,
): Promise<CategoryContents> {
  await loadAllMonths(context);
  const state = context.getState();
  const { deletedEntries, remainingFoods } = planDeletion(state, categoryId);
  return {
    entryCount: deletedEntries.length,
    foodCount: state.userFoods.customFoods.length - remainingFoods.customFoods.length,
  };
}

/** Returns the next changes that the deletion needs: the entries, then the foods, then the category. */
function getNextChanges(state: DiaryState, categoryId: string): DiaryChanges {
  const { deletedEntries, remainingFoods } = planDeletion(state, categoryId);
  if (deletedEntries.length > 0) {
    return { entriesByMonth: spliceEntries(state.entriesByMonth, deletedEntries, []) };
  }
  if (listCategoryFoods(state.foodsById, categoryId).length > 0) {
    return { userFoods: remainingFoods };
  }
  return { categories: state.categories.filter((category) => category.id !== categoryId) };
}

/**
 * Saves each step before the next, so no stored record refers to a deleted one. Each step is derived
 * from the current state, because the user can add to the category while a write is in flight.
 */
export async function deleteCategory(context: SliceContext, categoryId: string): Promise<void> {
  const { getState, commitChanges, writeQueue } = context;
  if (findCategory(getState().categories, categoryId)?.builtIn !== false) {
    throw new RangeError(`categoryId ${categoryId} is not a custom category`);
  }

  await loadAllMonths(context);
  while (findCategory(getState().categories, categoryId)) {
    if (!(await writeQueue.flushKeys())) {
      throw new Error(`a write failed while deleting category ${categoryId}`);
    }
    commitChanges({ ...getNextChanges(getState(), categoryId), undoStack: [] });
  }
}
