import { useMemo } from 'react';

import type { Food } from '../domain/types';
import { useDiaryState } from './DiaryProvider';
import { getFoodSearchIndex } from './foodSearchIndex';
import { useLocale } from './LocaleProvider';

/** Returns the foods of every category that match `query`, archived ones included, best first; null for a blank query. */
export function useFoodSearch(query: string): Food[] | null {
  const foodsById = useDiaryState((state) => state.foodsById);
  const locale = useLocale();

  return useMemo(() => {
    if (query.trim() === '') {
      return null;
    }
    return getFoodSearchIndex(foodsById, locale)
      .search(query)
      .flatMap((foodId) => foodsById.get(foodId) ?? []);
  }, [query, foodsById, locale]);
}
