import type { Food } from '../../domain/types';

export type FoodFilter = { type: 'all' | 'archived' } | { type: 'category'; categoryId: string };

export interface FoodSection {
  key: 'custom' | 'builtIn' | 'archived' | 'results';
  data: Food[];
}

export function filterFoods(foods: readonly Food[], filter: FoodFilter): Food[] {
  return foods.filter((food) =>
    filter.type === 'category'
      ? food.categoryId === filter.categoryId
      : filter.type === 'all' || food.archived,
  );
}

/** Returns the sections that have foods. Search results form one section, which keeps their ranking. */
export function groupFoods(foods: Food[], isSearching: boolean): FoodSection[] {
  const sections: FoodSection[] = isSearching
    ? [{ key: 'results', data: foods }]
    : [
        { key: 'custom', data: foods.filter(({ builtIn, archived }) => !builtIn && !archived) },
        { key: 'builtIn', data: foods.filter(({ builtIn, archived }) => builtIn && !archived) },
        { key: 'archived', data: foods.filter(({ archived }) => archived) },
      ];
  return sections.filter(({ data }) => data.length > 0);
}
