import type { Dish } from '../../content/dishes';
import { resolveDishParts, type ResolvedDishPart } from '../../domain/dishParts';
import { useDiaryState } from '../../providers/DiaryProvider';

export function useDishParts(dish: Dish): ResolvedDishPart[] {
  const categories = useDiaryState((state) => state.categories);
  const foodsById = useDiaryState((state) => state.foodsById);
  return resolveDishParts(dish.parts, categories, foodsById);
}
