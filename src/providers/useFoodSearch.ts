import { useMemo } from 'react';

import { normalizeName } from '../domain/names';
import type { Food } from '../domain/types';
import { useDiaryState } from './DiaryProvider';
import { getFoodSearchIndex } from './foodSearchIndex';
import { useLocale } from './LocaleProvider';

/** Returns the foods of every category that match `query`, archived ones included, best first; null for a blank query. */
export function useFoodSearch(query: string): Food[] | null {
  const foodsById = useDiaryState((state) => state.foodsById);
  const locale = useLocale();

  return useMemo(() => {
    const name = normalizeName(query);
    if (name === '') {
      return null;
    }
    const matchIds = getFoodSearchIndex(foodsById, locale).search(query);
    // The index holds only letters and digits, so a name such as "🥑" is compared whole.
    return matchIds.length > 0
      ? matchIds.flatMap((foodId) => foodsById.get(foodId) ?? [])
      : [...foodsById.values()].filter((food) => food.name === name);
  }, [query, foodsById, locale]);
}
