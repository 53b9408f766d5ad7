import { useMemo } from 'react';

import { listAvailableFoods, listLoggableMatches } from '../../domain/foods';
import type { Food } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useFoodSearch } from '../../providers/useFoodSearch';

/** Returns the foods of `categoryId` by name, or the matches of a non-blank `query` with that category's first. */
export function useFoodChoices(
  categoryId: string,
  query: string,
): { foods: readonly Food[]; isSearching: boolean } {
  const { sortFoodsByName } = useLocale();
  const foodsById = useDiaryState((state) => state.foodsById);
  const categories = useDiaryState((state) => state.categories);
  const matches = useFoodSearch(query);
  const sortedFoods = useMemo(
    () => sortFoodsByName(listAvailableFoods(foodsById, categoryId)),
    [sortFoodsByName, foodsById, categoryId],
  );

  return matches
    ? { foods: listLoggableMatches(matches, categories, categoryId), isSearching: true }
    : { foods: sortedFoods, isSearching: false };
}
