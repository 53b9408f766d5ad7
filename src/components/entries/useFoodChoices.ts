import { useMemo } from 'react';

import { findCategory } from '../../domain/categories';
import { listAvailableFoods } from '../../domain/foods';
import type { Food } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useFoodSearch } from '../../providers/useFoodSearch';

/** A few matches tell the user where a food counts without burying the option to create one. */
const MAX_OTHER_CATEGORY_RESULTS = 3;

/** Returns the foods of `categoryId` by name, or the matches of a non-blank `query` with that category's first. */
export function useFoodChoices(
  categoryId: string,
  query: string,
  { includesOtherCategories }: { includesOtherCategories: boolean },
): { foods: readonly Food[]; isSearching: boolean } {
  const { sortFoodsByName } = useLocale();
  const foodsById = useDiaryState((state) => state.foodsById);
  const categories = useDiaryState((state) => state.categories);
  const matches = useFoodSearch(query)?.filter((food) => !food.archived);
  const sortedFoods = useMemo(
    () => sortFoodsByName(listAvailableFoods(foodsById, categoryId)),
    [sortFoodsByName, foodsById, categoryId],
  );

  if (!matches) {
    return { foods: sortedFoods, isSearching: false };
  }
  const otherMatches = matches
    .filter(
      (food) =>
        food.categoryId !== categoryId && findCategory(categories, food.categoryId)?.archived === false,
    )
    .slice(0, includesOtherCategories ? MAX_OTHER_CATEGORY_RESULTS : 0);
  return {
    foods: [...matches.filter((food) => food.categoryId === categoryId), ...otherMatches],
    isSearching: true,
  };
}
