import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { defaultTargets } from '../../content/presets';
import { getBuiltInDefaults, type CategoryChanges } from '../../domain/categories';
import { RESTORE_CATEGORY_CHANGES } from '../../domain/categoryStatus';
import {
  toCategoryFields,
  validateCategoryDraft,
  type CategoryDraft,
  type CategoryDraftContext,
} from '../../domain/categoryValidation';
import type { Category } from '../../domain/types';
import { listCategoryNames } from '../../locales/displayNames';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale, type Locale } from '../../providers/LocaleProvider';
import { useEditorDraft } from '../common/useEditorDraft';
import { getUnusedAppearance, listIconOptions } from './appearanceOptions';

const BLANK_DRAFT = { name: '', portion: '', period: 'daily', targetText: '1', active: true } as const;

function createDraft(category: Category, locale: Locale): CategoryDraft {
  const { color, icon, period, active } = category;
  return {
    color,
    icon,
    period,
    active,
    name: locale.getCategoryName(category),
    targetText: locale.formatNumber(category.target),
    portion: locale.getDefaultPortion(category) ?? '',
  };
}

/** Returns a built-in with its default fields, or undefined for any other `category`. */
function getOriginalCategory(category?: Category): Category | undefined {
  return category?.nameKey
    ? { ...category, ...getBuiltInDefaults(category.nameKey, defaultTargets) }
    : undefined;
}

export type CategoryForm = ReturnType<typeof useCategoryForm>;

/** The state and actions of the category editor; without `category` it creates one. */
export function useCategoryForm(category?: Category) {
  const locale = useLocale();
  const categories = useDiaryState((state) => state.categories);
  const { createCategory, updateCategory } = useDiaryActions();
  // Computed once, so that the tiles keep their positions when the store changes.
  const [iconOptions] = useState(() => listIconOptions(categories, category));
  const [blankDraft] = useState(() => ({ ...BLANK_DRAFT, ...getUnusedAppearance(categories) }));

  const originalCategory = getOriginalCategory(category);
  const originalDraft = originalCategory && createDraft(originalCategory, locale);
  const context: CategoryDraftContext = {
    otherCategories: categories.filter(({ id }) => id !== category?.id),
    listNames: listCategoryNames,
    builtInTexts: originalDraft && { ...originalDraft, names: listCategoryNames(originalCategory) },
  };
  const savedDraft: CategoryDraft = category ? createDraft(category, locale) : blankDraft;
  const editor = useEditorDraft(savedDraft, (draft) => validateCategoryDraft(draft, context));
  const fields = toCategoryFields(editor.draft, context);

  /** A reset leaves the visibility as it is. */
  const isOriginal = (draft: CategoryDraft) => shallow(draft, { ...originalDraft, active: draft.active });

  return {
    ...editor,
    fields,
    iconOptions,
    builtInPortion: originalDraft?.portion,
    canReset: !isOriginal(editor.draft),
    isResetPending: isOriginal(editor.draft) && !isOriginal(savedDraft),
    resetDraft: () => editor.updateDraft({ ...originalDraft, active: editor.draft.active }),

    /** Saves the draft, together with `statusChanges` when archiving or restoring. */
    saveCategory(statusChanges?: CategoryChanges): void {
      editor.submitDraft(() => {
        if (!category) {
          createCategory(fields);
        } else if (editor.hasChanges || statusChanges) {
          updateCategory(category.id, { ...fields, ...statusChanges });
        }
      });
    },

    /** Restoring replaces the creation of a category; an existing category's editor stays open. */
    restoreDuplicate(duplicateId: string): void {
      const commitRestore = () => updateCategory(duplicateId, RESTORE_CATEGORY_CHANGES);
      if (category) {
        commitRestore();
      } else {
        editor.closeEditor({ commit: commitRestore });
      }
    },
  };
}
