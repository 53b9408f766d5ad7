import { useState } from 'react';

import { commonFoodIds } from '../../content/foodCatalog';
import { rankFoodsByUsage } from '../../domain/foodUsage';
import type { Category, Food } from '../../domain/types';
import { useDiaryStore } from '../../providers/DiaryProvider';

const FREQUENT_FOOD_COUNT = 6;

/** Ranks the foods once, when the caller mounts, so that chips keep their order while shown. */
export function useFrequentFoods({ id, nameKey }: Category): Food[] {
  const store = useDiaryStore();
  const [frequentFoods] = useState(() => {
    const state = store.getState();
    const fallbackFoodIds = nameKey
      ? commonFoodIds[nameKey]
      : state.userFoods.customFoods.map((food) => food.id);
    return rankFoodsByUsage(state, state.foodsById, id, fallbackFoodIds).slice(0, FREQUENT_FOOD_COUNT);
  });
  return frequentFoods;
}
