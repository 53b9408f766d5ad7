import { useMemo } from 'react';

import { catalogFoods, commonFoodIds, getFoodDetails } from '../../../content/foodCatalog';
import { suggestFoods, type FoodSuggestion } from '../../../domain/foodSuggestions';
import { useDiary, useDiaryState } from '../../../providers/DiaryProvider';
import { useLocale } from '../../../providers/LocaleProvider';

/**
 * After the user's history come their custom foods, the common foods and the rest of the catalog.
 * A food with a caution is suggested only if it is common or the user has logged it.
 */
export function useFoodSuggestions(categoryId: string | undefined): FoodSuggestion[] {
  const diary = useDiary();
  const { language } = useLocale();
  const foodsById = useDiaryState((state) => state.foodsById);
  const customFoods = useDiaryState((state) => state.userFoods.customFoods);

  const fallbackFoodIdLists = useMemo(
    () => [
      customFoods.map((food) => food.id),
      Object.values(commonFoodIds).flat(),
      catalogFoods.map((food) => food.id).filter((foodId) => !getFoodDetails(foodId, language)?.caution),
    ],
    [customFoods, language],
  );

  return useMemo(
    () => suggestFoods(diary, foodsById, { fallbackFoodIdLists, categoryId }),
    [diary, foodsById, fallbackFoodIdLists, categoryId],
  );
}
