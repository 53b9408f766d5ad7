import { findCategory } from '../../domain/categories';
import type { Entry } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';

/** Returns a function that names an entry by its food, or by its category when it has none. */
export function useEntryName(): (entry: Pick<Entry, 'foodId' | 'categoryId'>) => string {
  const { getFoodName, getCategoryName } = useLocale();
  const foodsById = useDiaryState((state) => state.foodsById);
  const categories = useDiaryState((state) => state.categories);

  return function getEntryName({ foodId, categoryId }) {
    const food = foodId === null ? undefined : foodsById.get(foodId);
    const category = findCategory(categories, categoryId);
    return (food && getFoodName(food)) ?? (category && getCategoryName(category)) ?? '';
  };
}
