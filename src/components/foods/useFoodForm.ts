import { shallow } from 'zustand/shallow';

import { catalogFoods, getCatalogFoodName } from '../../content/foodCatalog';
import {
  toFoodFields,
  validateFoodDraft,
  type FoodDraft,
  type FoodDraftContext,
} from '../../domain/foodDraft';
import type { Food, FoodChanges, Language } from '../../domain/types';
import { listFoodNames } from '../../locales/displayNames';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useEditorDraft } from '../common/useEditorDraft';

/** Returns the catalog values of a built-in, or undefined for any other `food`. */
function getOriginalDraft(food: Food | undefined, language: Language): FoodDraft | undefined {
  const catalogFood = catalogFoods.find(({ id }) => id === food?.id);
  return (
    catalogFood && {
      name: getCatalogFoodName(catalogFood.id, language) ?? '',
      categoryId: catalogFood.categoryId,
      servingNote: '',
    }
  );
}

export type FoodForm = ReturnType<typeof useFoodForm>;

/** The state and actions of the food editor; without `food` it creates one. */
export function useFoodForm(initialDraft: FoodDraft, food?: Food) {
  const { language } = useLocale();
  const foodsById = useDiaryState((state) => state.foodsById);
  const { createFood, updateFood } = useDiaryActions();
  const originalDraft = getOriginalDraft(food, language);
  const context: FoodDraftContext = {
    foodsById,
    food,
    listNames: listFoodNames,
    builtInName: originalDraft?.name,
  };
  const editor = useEditorDraft(initialDraft, (draft) => validateFoodDraft(draft, context));
  const isOriginal = shallow(editor.draft, originalDraft);

  return {
    ...editor,
    canReset: !!originalDraft && !isOriginal,
    isResetPending: isOriginal && editor.hasChanges,
    resetDraft: () => editor.updateDraft({ ...originalDraft }),

    /** Saves the draft, together with `statusChanges` when hiding or restoring. */
    saveFood(statusChanges?: FoodChanges): void {
      const fields = toFoodFields(editor.draft, context);
      editor.submitDraft(() => {
        if (!food) {
          createFood(fields);
        } else if (editor.hasChanges || statusChanges) {
          updateFood(food.id, { ...(editor.hasChanges && fields), ...statusChanges });
        }
      });
    },

    /** Restoring replaces the creation of a food; an existing food's editor stays open. */
    restoreDuplicate(duplicateId: string): void {
      const commitRestore = () => updateFood(duplicateId, { archived: false });
      if (food) {
        commitRestore();
      } else {
        editor.closeEditor({ commit: commitRestore });
      }
    },
  };
}
