import { useMemo } from 'react';

import { listAvailableFoods, listLoggableMatches } from '../../domain/foods';
import { findItemByName } from '../../domain/names';
import type { Food } from '../../domain/types';
import { listFoodNames } from '../../locales/displayNames';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useFoodSearch } from '../../providers/useFoodSearch';

interface FoodChoices {
  foods: readonly Food[];
  isSearching: boolean;
  /** The food of the category that the query identifies: its exact name, or its only match. */
  matchedFood?: Food;
}

/** Returns the foods of `categoryId` by name, or the matches of a non-blank `query` with that category's first. */
export function useFoodChoices(categoryId: string, query: string): FoodChoices {
  const { sortFoodsByName } = useLocale();
  const foodsById = useDiaryState((state) => state.foodsById);
  const categories = useDiaryState((state) => state.categories);
  const matches = useFoodSearch(query);
  const sortedFoods = useMemo(
    () => sortFoodsByName(listAvailableFoods(foodsById, categoryId)),
    [sortFoodsByName, foodsById, categoryId],
  );

  if (!matches) {
    return { foods: sortedFoods, isSearching: false };
  }
  const foods = listLoggableMatches(matches, categories, categoryId);
  const ownFoods = foods.filter((food) => food.categoryId === categoryId);
  const matchedFood = foods.length === 1 ? ownFoods[0] : findItemByName([query], ownFoods, listFoodNames);
  return { foods, isSearching: true, matchedFood };
}
