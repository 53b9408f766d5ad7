import { findCategory } from '../domain/categories';
import { listAllEntries, spliceEntries } from '../domain/entries';
import { removeFoodsOfCategory } from '../domain/foods';
import { loadAllMonths } from './monthLoading';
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

/** Saves the months, then the foods, then the categories, so no stored record refers to a deleted one. */
export async function deleteCategory(context: SliceContext, categoryId: string): Promise<void> {
  const { getState, commitChanges, writeQueue } = context;
  if (findCategory(getState().categories, categoryId)?.builtIn !== false) {
    throw new RangeError(`categoryId ${categoryId} is not a custom category`);
  }

  async function waitForWrites(): Promise<void> {
    if (!(await writeQueue.flushKeys())) {
      throw new Error(`a write failed while deleting category ${categoryId}`);
    }
  }

  await loadAllMonths(context);
  await waitForWrites();

  const { deletedEntries } = planDeletion(getState(), categoryId);
  commitChanges({
    entriesByMonth: spliceEntries(getState().entriesByMonth, deletedEntries, []),
    undoStack: [],
  });
  await waitForWrites();

  commitChanges({ userFoods: planDeletion(getState(), categoryId).remainingFoods });
  await waitForWrites();

  const categories = getState().categories.filter((category) => category.id !== categoryId);
  commitChanges({ categories, undoStack: [] });
}
