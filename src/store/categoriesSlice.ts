import type { Preset } from '../content/presets';
import {
  appendCategory,
  applyBuiltInTargets,
  applyCategoryChanges,
  findCategory,
  reorderCategories,
  type CategoryChanges,
  type CategoryFields,
} from '../domain/categories';
import type { Category } from '../domain/types';
import { countCategoryContents, deleteCategory, type CategoryContents } from './categoryDeletion';
import type { ActionsOf, SliceContext } from './types';
import type { CategoriesUndoRecord } from './undoSlice';

/** An undo record restores the whole list, so every change that has no record clears the undo stack. */
export interface CategoriesSlice {
  /** Ordered by `sortOrder`; empty until onboarding ends. */
  categories: readonly Category[];
  /** Returns the id of the new category. */
  createCategory(fields: CategoryFields): string;
  /** Edits, hides, archives, restores or resets a category, with Undo. Ignores a missing category. */
  updateCategory(categoryId: string, changes: CategoryChanges): void;
  applyPreset(preset: Preset): void;
  /** Moves `categoryId` to the index of `destinationId`. */
  moveCategory(categoryId: string, destinationId: string): void;
  /** Counts across every stored month. Rejects when a month cannot be read. */
  countCategoryContents(categoryId: string): Promise<CategoryContents>;
  /**
   * Deletes a custom category with its entries and foods. When a read fails it rejects and deletes
   * nothing; when a write fails it rejects and keeps the category, which may already be empty.
   */
  deleteCategory(categoryId: string): Promise<void>;
}

export function createCategoriesSlice(context: SliceContext): ActionsOf<CategoriesSlice> {
  const { clock, createId, getState, commitChanges, runStorageTask } = context;

  function commitWithUndo(
    type: CategoriesUndoRecord['type'],
    subjectId: string,
    categories: Category[],
  ): void {
    const { categories: previousCategories, undoStack } = getState();
    commitChanges({ categories, undoStack: [...undoStack, { type, subjectId, previousCategories }] });
  }

  return {
    createCategory(fields) {
      const { categories, refreshCurrentDate } = getState();
      const id = createId();
      const creationTime = {
        currentDate: refreshCurrentDate(),
        createdAt: clock.getCurrentTime().toISOString(),
      };
      commitChanges({ categories: appendCategory(categories, id, fields, creationTime), undoStack: [] });
      return id;
    },

    updateCategory(categoryId, changes) {
      if (!findCategory(getState().categories, categoryId)) {
        return;
      }
      const currentDate = getState().refreshCurrentDate();
      const categories = getState().categories.map((category) =>
        category.id === categoryId ? applyCategoryChanges(category, changes, currentDate) : category,
      );
      commitWithUndo('categoryUpdated', categoryId, categories);
    },

    applyPreset({ id, targets }) {
      const { categories, refreshCurrentDate } = getState();
      commitWithUndo('presetApplied', id, applyBuiltInTargets(categories, targets, refreshCurrentDate()));
    },

    moveCategory(categoryId, destinationId) {
      commitChanges({
        categories: reorderCategories(getState().categories, categoryId, destinationId),
        undoStack: [],
      });
    },

    countCategoryContents: (categoryId) => runStorageTask(() => countCategoryContents(context, categoryId)),

    deleteCategory: (categoryId) => runStorageTask(() => deleteCategory(context, categoryId)),
  };
}
